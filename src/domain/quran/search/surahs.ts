import Fuse from 'fuse.js';
import type {Surah} from '../../../types/quran';
import {SURAHS} from '../structure';
import {foldText, hasArabic, isAscii} from './fold';
import {SURAH_ALIASES} from './names/aliases';
import {OTHER_MEANINGS} from './names/meanings';
import {
  countVowelDifferences,
  getConsonants,
  listSounds,
  simplifySpelling,
} from './names/nameSounds';
import {romanize} from './names/romanize';
import {createSurahIndex} from './names/surahIndex';

/** As a word, or attached as in "alkahf" and "annisa". */
const ARTICLE =
  /^(?:(?:the|[aeu](?:[lnrz]|[std][hsyz]?|ch)) |[ae]l(?=\w{3})|a(s[hy]|[dt]h|[nrstdz])(?=\1)|ال ?)/;

const MAX_NAME_LENGTH = 32;
const MIN_MEANING_PREFIX_LENGTH = 3;
/** With fewer consonants, a change of vowel gives an unrelated word. */
const MIN_NEAR_CONSONANT_COUNT = 3;
const FUZZY_LENGTH = {min: 5, max: 12};
const MAX_FUZZY_RESULTS = 3;

/** Words of a meaning that say nothing about its surah. */
const STOP_WORD =
  /^(?:the|of|and|for|in|is|to|be|up|out|he|she|that|those|who|one|most|more|forth)$/;

function foldName(name: string): string {
  const text = foldText(name);
  if (hasArabic(text)) {
    return text.replace(/ء/g, '').replace(/ے/g, 'ي').replace(/ت$/, 'ه');
  }
  return isAscii(text) ? text : romanize(text);
}

/** A name without its article, then with it. */
const listForms = (name: string): string[] =>
  ARTICLE.test(name) ? [name.replace(ARTICLE, ''), name] : [name];

const ENTRIES = SURAHS.map(({number, nameEn, nameAr, meaning}) => {
  const names = [nameEn, nameAr, ...(SURAH_ALIASES[number] ?? [])].map(
    foldName,
  );
  const latinNames = names
    .filter(isAscii)
    .map(name => name.replace(/^a[lnrzstd]h? /, ''));
  return {
    names,
    meanings: [meaning, ...(OTHER_MEANINGS[number] ?? [])].map(foldText),
    spellings: latinNames.map(simplifySpelling),
    sounds: latinNames.flatMap(listSounds),
  };
});

const getEntry = ({number}: Surah): (typeof ENTRIES)[number] =>
  ENTRIES[number - 1];

/** `meaning` from each of its main words onwards, with a space after the last. */
function listMeaningSuffixes(meaning: string): string[] {
  const words = meaning.split(' ');
  return words.flatMap((word, index) =>
    STOP_WORD.test(word) ? [] : `${words.slice(index).join(' ')} `,
  );
}

const NAME_INDEX = createSurahIndex(surah =>
  getEntry(surah).names.flatMap(listForms),
);
const MEANING_INDEX = createSurahIndex(surah =>
  listForms(getEntry(surah).meanings[0]),
);
const OTHER_MEANING_INDEX = createSurahIndex(surah =>
  getEntry(surah).meanings.slice(1).flatMap(listForms),
);
const MEANING_WORD_INDEX = createSurahIndex(surah =>
  listMeaningSuffixes(getEntry(surah).meanings[0]),
);
const SPELLING_INDEX = createSurahIndex(surah => getEntry(surah).spellings);
const SOUND_INDEX = createSurahIndex(surah => getEntry(surah).sounds);
const CONSONANT_INDEX = createSurahIndex(surah =>
  getEntry(surah).sounds.map(getConsonants),
);
const FUZZY_INDEX = new Fuse(
  ENTRIES.map(({sounds}) => sounds[0]),
  {threshold: 0.25, distance: 10},
);

function findBySound(sound: string, maxVowelDifferences: number): Surah[] {
  const consonants = getConsonants(sound);
  return CONSONANT_INDEX.findExact(consonants).filter(surah =>
    getEntry(surah).sounds.some(
      nameSound =>
        getConsonants(nameSound) === consonants &&
        countVowelDifferences(sound, nameSound) <= maxVowelDifferences,
    ),
  );
}

/** Allows one wrong syllable, or two in a long name. */
function findByNearSound(sound: string): Surah[] {
  const spareCount = getConsonants(sound).length - MIN_NEAR_CONSONANT_COUNT;
  return [1, 2]
    .slice(0, Math.max(0, spareCount + 1))
    .flatMap(differenceCount => findBySound(sound, differenceCount));
}

/** Fuse matches parts of names too, so a result must also start alike and be about as long. */
function findByTypo(sound: string): Surah[] {
  if (sound.length < FUZZY_LENGTH.min || sound.length > FUZZY_LENGTH.max) {
    return [];
  }
  return FUZZY_INDEX.search(sound)
    .filter(
      ({item}) =>
        item[0] === sound[0] && Math.abs(item.length - sound.length) <= 1,
    )
    .slice(0, MAX_FUZZY_RESULTS)
    .map(({refIndex}) => SURAHS[refIndex]);
}

export interface SurahMatches {
  /** Best first. */
  surahs: Surah[];
  /** How many of the first have the whole query as a name or meaning. */
  exactCount: number;
}

/**
 * `spelling` finds whole names and whole words of meanings. Each later level adds to the one before:
 * other languages' spellings, then unfinished names and other vowels, then a fuzzy fallback.
 */
export type NameTolerance = 'spelling' | 'sound' | 'partial' | 'typos';

export function matchSurahs(
  query: string,
  tolerance: NameTolerance,
): SurahMatches {
  if (query.length > MAX_NAME_LENGTH) {
    return {surahs: [], exactCount: 0};
  }
  const text = foldName(query);
  const forms = listForms(text);
  const latinForms = isAscii(text) ? forms : [];
  const sounds = tolerance === 'spelling' ? [] : latinForms.flatMap(listSounds);
  const meaning = text.replace(/^the /, '');

  const surahs = new Set<Surah>();
  const addSurahs = (keys: string[], find: (key: string) => Surah[]): void =>
    keys.forEach(key => find(key).forEach(surah => surahs.add(surah)));

  addSurahs(forms, NAME_INDEX.findExact);
  addSurahs([meaning], MEANING_INDEX.findExact);
  addSurahs([meaning], OTHER_MEANING_INDEX.findExact);
  addSurahs(latinForms.map(simplifySpelling), SPELLING_INDEX.findExact);
  addSurahs(sounds, SOUND_INDEX.findExact);
  addSurahs(sounds, sound => findBySound(sound, 0));
  const exactCount = surahs.size;
  addSurahs([`${meaning} `], MEANING_WORD_INDEX.findByPrefix);
  if (tolerance === 'partial' || tolerance === 'typos') {
    addSurahs(forms, NAME_INDEX.findByPrefix);
    if (meaning.length >= MIN_MEANING_PREFIX_LENGTH) {
      addSurahs([meaning], MEANING_WORD_INDEX.findByPrefix);
      addSurahs([meaning], MEANING_INDEX.findByPrefix);
      addSurahs([meaning], OTHER_MEANING_INDEX.findByPrefix);
    }
    if (exactCount === 0) {
      addSurahs(sounds, findByNearSound);
      addSurahs(sounds, SOUND_INDEX.findByPrefix);
    }
  }
  if (tolerance === 'typos' && surahs.size === 0) {
    addSurahs(sounds.slice(0, 1), findByTypo);
  }
  return {surahs: Array.from(surahs), exactCount};
}

/** Matches `query` against names, in any script, and meanings. `allowTypos` adds a fuzzy fallback. */
export const findSurahs = (query: string, allowTypos: boolean): SurahMatches =>
  matchSurahs(query, allowTypos ? 'typos' : 'partial');
