import Fuse from 'fuse.js';
import type {Surah} from '../../../types/quran';
import {SURAHS} from '../structure';
import {
  foldArabic,
  foldEnglish,
  hasArabic,
  soundOf,
  withoutAccents,
} from './fold';
import {SURAH_ALIASES} from './surahAliases';

const ARTICLE = /^(?:(?:the|[aeu](?:l|n|r|z|[std]h?)) |ال)/;
const MIN_PREFIX = 2;
const MIN_FUZZY = 4;
const MAX_FUZZY = 16;
const FUZZY_RESULTS = 3;

const folded = (name: string): string =>
  (hasArabic(name)
    ? foldArabic(name)
    : foldEnglish(withoutAccents(name))
  ).trim();

/** A name without its article, then with it. */
const formsOf = (name: string): string[] => [name.replace(ARTICLE, ''), name];

interface Entry {
  surah: Surah;
  spellings: string[];
  sounds: string[];
  soundsWithoutArticle: string[];
  meaning: string;
}

const ENTRIES: Entry[] = SURAHS.map(surah => {
  const names = [
    surah.nameEn,
    surah.nameAr,
    ...(SURAH_ALIASES[surah.number] ?? []),
  ]
    .map(folded)
    .flatMap(formsOf);
  const meaning = folded(surah.meaning);
  return {
    surah,
    spellings: [...names, ...formsOf(meaning)],
    sounds: names.map(soundOf),
    soundsWithoutArticle: names
      .filter(name => !ARTICLE.test(name))
      .map(soundOf),
    meaning: ` ${meaning}`,
  };
});

const typos = new Fuse(
  ENTRIES.map(({sounds}) => sounds[0]),
  {threshold: 0.3, distance: 10},
);

export interface SurahMatches {
  /** Best first. */
  surahs: Surah[];
  /** How many of the first match the whole query. */
  exact: number;
}

/** Finds surahs by name, in Arabic or any romanisation, or by meaning. */
export function findSurahs(query: string): SurahMatches {
  const text = folded(query);
  const forms = [...formsOf(text), text.replace(/^[ae]l(?=\w{3})/, '')];
  const heard = forms.map(soundOf);
  const prefixes = heard.filter(sound => sound.length >= MIN_PREFIX);

  const exact = new Set([
    ...ENTRIES.filter(({spellings}) =>
      forms.some(form => spellings.includes(form)),
    ),
    ...ENTRIES.filter(({sounds}) =>
      heard.some(sound => sounds.includes(sound)),
    ),
  ]);
  const partial = ENTRIES.filter(
    ({spellings, soundsWithoutArticle, meaning}) =>
      prefixes.some(prefix =>
        soundsWithoutArticle.some(sound => sound.startsWith(prefix)),
      ) ||
      (text.length > MIN_PREFIX &&
        spellings.some(name => name.startsWith(text))) ||
      (forms[0].length > MIN_PREFIX && meaning.includes(` ${forms[0]}`)),
  );
  const found = [...new Set([...exact, ...partial])].map(({surah}) => surah);

  const [sound] = heard;
  const mayBeTypo =
    found.length === 0 &&
    /^[a-z]+$/.test(sound) &&
    sound.length >= MIN_FUZZY &&
    sound.length <= MAX_FUZZY;
  return {
    surahs: mayBeTypo
      ? typos
          .search(sound, {limit: FUZZY_RESULTS})
          .map(({refIndex}) => SURAHS[refIndex])
      : found,
    exact: exact.size,
  };
}
