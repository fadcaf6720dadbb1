import {toLatinDigits} from '../../digits';
import {isWholeWords} from './matches';
import {MAX_REFERENCE_LENGTH, resolveReference} from './references';
import {
  reject,
  type Destination,
  type Resolution,
} from './references/destinations';
import {hasKind, tokenize} from './references/tokens';
import {getName} from './references/verseReference';
import {matchSurahs, type NameTolerance} from './surahs';
import {searchVerses, type SearchScope, type VerseResults} from './verses';

/** Holds the longest verse as the app copies it, with a transliteration and a translation. */
export const MAX_QUERY_LENGTH = 5000;

export interface SearchResult extends Resolution, VerseResults {}

export interface SearchOptions extends SearchScope {
  /** The surah being read, whose verses a bare number then means. */
  openSurah?: number;
}

/** Honorific ligatures and emoji. */
const DECORATIONS = /[ﷺﷻ\u2600-\u27bf\ud800-\udfff]|\ufe0f/g;

function normalizeInput(input: string): string {
  // NFKC would join the digits of "5½".
  return toLatinDigits(input)
    .replace(/[¼½¾]/g, ' $& ')
    .replace(DECORATIONS, ' ')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Arabic words, after any "God says" and up to a verse's number, a bracket or a translation. */
const ARABIC_QUOTATION =
  /(?:قال (?:الله )?تعال[ىي][^\u0621-\u06d3]+)?([\u0621-\u06d3][^\da-z[{}﴾﴿*\u06dd]*)/i;

/** Quoted Arabic comes with ornaments, a source or further verses, and no match spans two verses. */
const getFirstVerse = (text: string): string =>
  ARABIC_QUOTATION.exec(text)?.[1] ?? text;

/** One letter is in nearly every verse. */
const isOneLetter = (text: string): boolean =>
  /^[a-zа-я\u0621-\u064a\u0671-\u06d3][\u064b-\u0653]*$/i.test(text);

/** These languages' own words for people and things, such as "Meryem", are also surahs' names. */
const FOREIGN_SPELLING = /^(?:turkish|russian|hindi|bengali)$/;

/** An Arabic word in more verses than this, such as "Allah", is not the start of a name. */
const COMMON_WORD_VERSE_COUNT = 200;

/** A query that is a word of the text is unlikely to be a misspelt or unfinished name. */
function getNameTolerance(
  {groups, missingSource}: VerseResults,
  {translation}: SearchScope,
): NameTolerance {
  const isWord = groups.some(group =>
    group.source === 'transliteration'
      ? group.verseIds.length > COMMON_WORD_VERSE_COUNT
      : isWholeWords(group),
  );
  if (isWord || missingSource) {
    return FOREIGN_SPELLING.test(translation?.folding ?? '')
      ? 'sound'
      : 'spelling';
  }
  return groups.length > 0 ? 'partial' : 'typos';
}

function findSurahDestinations(
  text: string,
  tolerance: NameTolerance,
): Destination[] {
  const tokens = tokenize(text);
  const {surahs} = matchSurahs(
    getName(tokens),
    hasKind(tokens, 'surah') ? 'typos' : tolerance,
  );
  return surahs.map(surah => ({kind: 'surah', surah}));
}

/** Interprets the search box's `input` as a reference, or else as a surah's name and as words. */
export function searchQuran(
  input: string,
  options: SearchOptions,
): SearchResult {
  if (input.length > MAX_QUERY_LENGTH) {
    return {...reject({kind: 'tooLong', max: MAX_QUERY_LENGTH}), groups: []};
  }
  const {openSurah} = options;
  const text = normalizeInput(input);
  const reference = resolveReference(text, {openSurah, tolerance: 'partial'});
  if (reference) {
    return {...reference, groups: []};
  }
  if (isOneLetter(text)) {
    const destinations = findSurahDestinations(text, 'spelling');
    return destinations.length > 0
      ? {destinations, groups: []}
      : {...reject({kind: 'tooShort'}), groups: []};
  }
  const verses = searchVerses(getFirstVerse(text), options);
  const tolerance = getNameTolerance(verses, options);
  if (text.length > MAX_REFERENCE_LENGTH) {
    return {...verses, destinations: []};
  }
  return /\d/.test(text)
    ? {...verses, destinations: [], ...resolveReference(text, {tolerance})}
    : {...verses, destinations: findSurahDestinations(text, tolerance)};
}
