import type {VerseId} from '../../../../types/quran';
import {MAX_WORD_COUNT, RANK, type RankedMatches} from '../matches';
import {
  findPhraseWordIndexes,
  rankVersesByPhrase,
  type Phrase,
  type VerseRanks,
} from './phrases';
import {listOtherSpacings} from './spacings';
import {matchTerms, type TermMatches, type TermOptions} from './termMatches';
import {listTerms, type WordIndex} from './wordIndex';
import {findNearestWordIndexes, findVersesWithAllWords} from './wordsApart';

/** Other spacings multiply the work by the query's length. */
const MAX_RESPACED_WORD_COUNT = 8;

/** Among words apart, a shorter one such as "the" begins too many unrelated words. */
const MIN_PREFIX_LENGTH = {known: 4, unknown: 3};

/** Matches each word once for each set of options, since a query's readings share most words. */
function createWordMatcher(
  index: WordIndex,
): (word: string, options: TermOptions) => TermMatches {
  const {getSubstitute, hasProclitics} = index.vocabulary.folding;
  const cache = new Map<string, TermMatches>();
  return (word, options) => {
    const key = `${word} ${options.matchesPrefixes} ${hasProclitics && options.followsWord}`;
    let matches = cache.get(key);
    if (!matches) {
      matches = matchTerms(index, word, options);
      if (matches.occurrenceCount === 0) {
        matches = matchTerms(index, getSubstitute?.(word) ?? word, {
          ...options,
          matchesInfixes: true,
        });
      }
      cache.set(key, matches);
    }
    return matches;
  };
}

type WordMatcher = ReturnType<typeof createWordMatcher>;

/** `words` as typed, of which the last may be unfinished, and then with other spacings. */
function listPhrases(
  {vocabulary}: WordIndex,
  words: string[],
  matchWord: WordMatcher,
): Phrase[] {
  const matchWords = (spacing: string[]): TermMatches[] =>
    spacing.map((word, wordIndex) =>
      matchWord(word, {
        followsWord: wordIndex > 0,
        matchesPrefixes: spacing === words && wordIndex === words.length - 1,
        matchesInfixes: spacing === words && words.length === 1,
      }),
    );
  const spacings =
    words.length <= MAX_RESPACED_WORD_COUNT
      ? listOtherSpacings(vocabulary, words)
      : [];
  return [
    {words: matchWords(words), minRank: RANK.exact},
    ...spacings.map(spacing => ({
      words: matchWords(spacing),
      minRank: RANK.similar,
    })),
  ];
}

/** The verses of a single term arrive in order, and those are the longest lists. */
function sortVerseIds(verseIds: VerseId[]): VerseId[] {
  const isSorted = verseIds.every(
    (verseId, index) => index === 0 || verseIds[index - 1] < verseId,
  );
  return isSorted ? verseIds : Array.from(new Uint16Array(verseIds).sort());
}

function groupByRank({verseIds, ranks}: VerseRanks): VerseId[][] {
  const verseIdsByRank: VerseId[][] = [];
  verseIds.forEach(verseId => {
    (verseIdsByRank[ranks[verseId]] ??= []).push(verseId);
  });
  return verseIdsByRank;
}

/** Finds `query` as a phrase, then its words apart. Returns the ranks that have verses, closest first. */
export function searchWords(index: WordIndex, query: string): RankedMatches[] {
  const {folding, termIds} = index.vocabulary;
  const words = listTerms(query.toLowerCase(), folding).slice(
    0,
    MAX_WORD_COUNT,
  );
  if (words.length === 0) {
    return [];
  }
  const matchWord = createWordMatcher(index);
  const phrases = listPhrases(index, words, matchWord);
  const verseRanks = rankVersesByPhrase(index, phrases);
  const matches = groupByRank(verseRanks).flatMap(
    (verseIds, rank): RankedMatches => ({
      rank,
      verseIds: sortVerseIds(verseIds),
      findWordIndexes: verseId =>
        findPhraseWordIndexes(index, phrases, verseId, rank),
    }),
  );

  const distinctWords = Array.from(new Set(words));
  if (distinctWords.length > 1) {
    const apartWords = distinctWords.map((word, wordIndex) =>
      matchWord(word, {
        followsWord: wordIndex > 0,
        matchesPrefixes:
          word.length >=
          MIN_PREFIX_LENGTH[termIds.has(word) ? 'known' : 'unknown'],
        matchesInfixes: false,
      }),
    );
    matches.push({
      rank: RANK.apart,
      verseIds: sortVerseIds(
        findVersesWithAllWords(index, apartWords).filter(
          verseId => verseRanks.ranks[verseId] === 0,
        ),
      ),
      findWordIndexes: verseId =>
        findNearestWordIndexes(index, apartWords, verseId),
    });
  }
  return matches.filter(({verseIds}) => verseIds.length > 0);
}
