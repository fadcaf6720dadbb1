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
import {createSurahIndex} from './surahIndex';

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

const NAME_FORMS = SURAHS.map(({number, nameEn, nameAr}) =>
  [nameEn, nameAr, ...(SURAH_ALIASES[number] ?? [])]
    .map(folded)
    .flatMap(formsOf),
);

const getNameForms = ({number}: Surah): string[] => NAME_FORMS[number - 1];

const getSpellings = (surah: Surah): string[] => [
  ...getNameForms(surah),
  ...formsOf(folded(surah.meaning)),
];

/** Returns the meaning from each of its words onwards, so that a prefix can start at any word. */
function getMeaningSuffixes({meaning}: Surah): string[] {
  const words = folded(meaning).split(' ');
  return words.map((_, index) => words.slice(index).join(' '));
}

const SPELLING_INDEX = createSurahIndex(getSpellings);
const MEANING_INDEX = createSurahIndex(getMeaningSuffixes);
const SOUND_INDEX = createSurahIndex(surah => getNameForms(surah).map(soundOf));
const SOUND_WITHOUT_ARTICLE_INDEX = createSurahIndex(surah =>
  getNameForms(surah)
    .filter(name => !ARTICLE.test(name))
    .map(soundOf),
);
const FUZZY_INDEX = new Fuse(
  SURAHS.map(surah => soundOf(getNameForms(surah)[0])),
  {threshold: 0.3, distance: 10},
);

export interface SurahMatches {
  /** Best first. */
  surahs: Surah[];
  /** How many of the first match the whole query. */
  exact: number;
}

function findFuzzyMatches(sound: string): Surah[] {
  if (
    !/^[a-z]+$/.test(sound) ||
    sound.length < MIN_FUZZY ||
    sound.length > MAX_FUZZY
  ) {
    return [];
  }
  return FUZZY_INDEX.search(sound, {limit: FUZZY_RESULTS}).map(
    ({refIndex}) => SURAHS[refIndex],
  );
}

/** Matches `query` against names, in any script, and meanings. `allowTypos` adds a fuzzy fallback. */
export function findSurahs(query: string, allowTypos: boolean): SurahMatches {
  const text = folded(query);
  const forms = [...formsOf(text), text.replace(/^[ae]l(?=\w{3})/, '')];
  const [textWithoutArticle] = forms;
  const sounds = forms.map(soundOf);

  const exactMatches = new Set([
    ...forms.flatMap(SPELLING_INDEX.findExact),
    ...sounds.flatMap(SOUND_INDEX.findExact),
  ]);
  const prefixMatches = [
    ...sounds
      .filter(sound => sound.length >= MIN_PREFIX)
      .flatMap(SOUND_WITHOUT_ARTICLE_INDEX.findByPrefix),
    ...(text.length > MIN_PREFIX ? SPELLING_INDEX.findByPrefix(text) : []),
    ...(textWithoutArticle.length > MIN_PREFIX
      ? MEANING_INDEX.findByPrefix(textWithoutArticle)
      : []),
  ].sort((a, b) => a.number - b.number);

  const surahs = [...new Set([...exactMatches, ...prefixMatches])];
  if (surahs.length === 0 && allowTypos) {
    return {surahs: findFuzzyMatches(sounds[0]), exact: 0};
  }
  return {surahs, exact: exactMatches.size};
}
