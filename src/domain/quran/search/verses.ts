import type {VerseId} from '../../../types/quran';
import type {Edition} from '../editions/registry';
import {LAST_VERSE} from '../structure';
import {hasArabic} from './fold';
import {
  countVerses,
  isWholeWords,
  MAX_WORD_COUNT,
  RANK,
  type RankedMatches,
} from './matches';
import {searchArabicSpellings} from './patterns/arabicSpellings';
import {parseSoundQuery} from './patterns/soundQuery';
import {searchSounds} from './patterns/soundSearch';
import type {SearchIndexes, SearchSource} from './searchIndexes';
import {searchWords} from './words/wordSearch';

export interface MatchGroup extends RankedMatches {
  source: SearchSource;
}

export interface VerseResults {
  /** Closest first. A verse is in one group only. */
  groups: MatchGroup[];
  /** The results are incomplete until this source's index is built. */
  missingSource?: SearchSource;
}

export interface SearchScope {
  indexes: Partial<SearchIndexes>;
  /** Null to search no translation. */
  translation: Edition | null;
}

/** Bounds the work for text that has few spaces. */
const MAX_SEARCHED_LENGTH = 320;

/** A translation may keep an Arabic word, such as "kursi", in a few of the verses that have it. */
const MAX_LOANWORD_VERSE_COUNT = 5;
const MIN_LOANWORD_CONSONANT_COUNT = 3;

const URDU_ENDING = /[ےں]/;

const tagSource = (
  source: SearchSource,
  matches: RankedMatches[],
): MatchGroup[] => matches.map(match => ({...match, source}));

function removeRepeatedVerses(groups: MatchGroup[]): MatchGroup[] {
  const isListed = new Uint8Array(LAST_VERSE + 1);
  const claimVerse = (verseId: VerseId): boolean => {
    const isNew = isListed[verseId] === 0;
    isListed[verseId] = 1;
    return isNew;
  };
  return groups
    .map(group => ({...group, verseIds: group.verseIds.filter(claimVerse)}))
    .filter(({verseIds}) => verseIds.length > 0);
}

const sortByRank = (groups: MatchGroup[]): MatchGroup[] =>
  Object.values(RANK).flatMap(rank =>
    groups.filter(group => group.rank === rank),
  );

function searchQuranText(
  {words, spellings}: SearchIndexes['quran'],
  query: string,
): MatchGroup[] {
  const matches = searchWords(words, query);
  // Without its superscript alef, a pasted word can equal a different one.
  const otherSpellings =
    matches.some(isWholeWords) && !query.includes('\u0670')
      ? []
      : searchArabicSpellings(spellings, query);
  return sortByRank(tagSource('quran', [...matches, ...otherSpellings]));
}

function searchArabicScript(
  query: string,
  {indexes, translation}: SearchScope,
): VerseResults {
  if (!indexes.quran) {
    return {groups: [], missingSource: 'quran'};
  }
  const quranGroups = searchQuranText(indexes.quran, query);
  if (translation?.direction !== 'rtl') {
    return {groups: quranGroups};
  }
  if (!indexes.translation) {
    return {groups: [], missingSource: 'translation'};
  }
  const translationGroups = tagSource(
    'translation',
    searchWords(indexes.translation, query),
  );
  if (translation.folding === 'arabic') {
    return {groups: [...quranGroups, ...translationGroups]};
  }
  // A word of Urdu or Persian matches the Quran only as a whole loanword.
  const relatedGroups = translationGroups.some(isWholeWords)
    ? quranGroups.filter(
        group => isWholeWords(group) && !URDU_ENDING.test(query),
      )
    : quranGroups;
  return {groups: sortByRank([...relatedGroups, ...translationGroups])};
}

function searchOtherScript(
  query: string,
  {indexes, translation}: SearchScope,
): VerseResults {
  let groups: MatchGroup[] = [];
  if (translation?.direction === 'ltr') {
    if (!indexes.translation) {
      return {groups, missingSource: 'translation'};
    }
    groups = tagSource('translation', searchWords(indexes.translation, query));
  }
  const wordVerseCount = countVerses(groups.filter(isWholeWords));
  const isTranslatedText = query.includes(' ')
    ? groups.some(({rank}) => rank !== RANK.apart)
    : wordVerseCount > MAX_LOANWORD_VERSE_COUNT;
  if (isTranslatedText) {
    return {groups};
  }
  const soundQuery = parseSoundQuery(query);
  const minConsonantCount =
    wordVerseCount > 0 ? MIN_LOANWORD_CONSONANT_COUNT : 1;
  if (!soundQuery || soundQuery.consonants.length < minConsonantCount) {
    return {groups};
  }
  if (!indexes.transliteration) {
    return {groups, missingSource: 'transliteration'};
  }
  const soundGroups = tagSource(
    'transliteration',
    searchSounds(indexes.transliteration, soundQuery, groups.length === 0),
  );
  return {groups: sortByRank([...groups, ...soundGroups])};
}

/** Searches the texts that are written in the script of `text`, whose whitespace is single spaces. */
export function searchVerses(text: string, scope: SearchScope): VerseResults {
  const query = text
    .slice(0, MAX_SEARCHED_LENGTH)
    .split(' ', MAX_WORD_COUNT)
    .join(' ');
  const results = hasArabic(query)
    ? searchArabicScript(query, scope)
    : searchOtherScript(query, scope);
  return results.groups.length > 1
    ? {...results, groups: removeRepeatedVerses(results.groups)}
    : results;
}
