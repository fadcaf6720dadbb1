import {RANK} from '../matches';
import {BUCKET_KEY_LENGTH, type Bucket, type Vocabulary} from './vocabulary';
import type {WordIndex} from './wordIndex';

/** The terms that one typed word matches. */
export interface TermMatches {
  termIds: number[];
  /** Each term's rank, by its id. */
  ranks: Uint8Array;
  occurrenceCount: number;
}

export interface TermOptions {
  matchesPrefixes: boolean;
  matchesInfixes: boolean;
  followsWord: boolean;
}

function listBuckets(
  {buckets, bucketKeysByInitial}: Vocabulary,
  word: string,
  matchesPrefixes: boolean,
): Bucket[] {
  const keys =
    matchesPrefixes && word.length < BUCKET_KEY_LENGTH
      ? (bucketKeysByInitial.get(word[0]) ?? []).filter(key =>
          key.startsWith(word),
        )
      : [word.slice(0, BUCKET_KEY_LENGTH)];
  return keys.flatMap(key => buckets.get(key) ?? []);
}

function findSimilarTermIds(
  {folding, termIds, termIdsBySimilarKey}: Vocabulary,
  word: string,
): number[] {
  const keys = folding.getQueryKeys?.(word) ?? folding.getSimilarKeys(word);
  return keys
    .filter(key => key !== '')
    .flatMap(key =>
      (termIdsBySimilarKey.get(key) ?? []).concat(termIds.get(key) ?? []),
    );
}

function findContainingTermIds(
  {joinedTerms, termIds}: Vocabulary,
  word: string,
): number[] {
  const terms: string[] = [];
  let offset = joinedTerms.indexOf(word);
  while (offset >= 0) {
    const start = joinedTerms.lastIndexOf('\n', offset) + 1;
    const end = joinedTerms.indexOf('\n', offset);
    terms.push(joinedTerms.slice(start, end));
    offset = joinedTerms.indexOf(word, end);
  }
  return terms.flatMap(term => termIds.get(term) ?? []);
}

/** `word` must be folded and not empty. */
export function matchTerms(
  {vocabulary, postingStarts}: WordIndex,
  word: string,
  {matchesPrefixes, matchesInfixes, followsWord}: TermOptions,
): TermMatches {
  const ranks = new Uint8Array(vocabulary.termIds.size);
  const matches: TermMatches = {termIds: [], ranks, occurrenceCount: 0};

  function addTerm(termId: number, rank: number): void {
    if (ranks[termId] === 0) {
      matches.termIds.push(termId);
      matches.occurrenceCount +=
        postingStarts[termId + 1] - postingStarts[termId];
    }
    ranks[termId] = Math.min(ranks[termId] || rank, rank);
  }

  const ownTermId = vocabulary.termIds.get(word);
  const aliasRank =
    followsWord && vocabulary.folding.hasProclitics ? RANK.similar : RANK.exact;
  for (const {spellings, termIds} of listBuckets(
    vocabulary,
    word,
    matchesPrefixes,
  )) {
    for (let index = 0; index < spellings.length; index += 1) {
      if (spellings[index] === word) {
        const termId = termIds[index];
        addTerm(termId, termId === ownTermId ? RANK.exact : aliasRank);
      } else if (matchesPrefixes && spellings[index].startsWith(word)) {
        addTerm(termIds[index], RANK.prefix);
      }
    }
  }
  for (const termId of findSimilarTermIds(vocabulary, word)) {
    // The typed word with an ending, as "fasting" is for "fast", counts as that word.
    addTerm(termId, ranks[termId] === RANK.prefix ? RANK.exact : RANK.similar);
  }
  const {minInfixLength = Infinity} = vocabulary.folding;
  if (matchesInfixes && word.length >= minInfixLength) {
    for (const termId of findContainingTermIds(vocabulary, word)) {
      addTerm(termId, RANK.infix);
    }
  }
  return matches;
}
