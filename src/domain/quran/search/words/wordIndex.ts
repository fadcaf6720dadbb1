import {splitAtPunctuation} from '../fold';
import type {Folding} from '../foldings/folding';
import {splitWords, type IndexBuilder} from '../matches';
import {buildVocabulary, type Vocabulary} from './vocabulary';

/**
 * A positional inverted index. A position counts the terms of the whole edition, in which a
 * separator that no query matches stands before and after each verse.
 */
export interface WordIndex {
  vocabulary: Vocabulary;
  termIdAt: Uint16Array;
  verseIdAt: Uint16Array;
  /** The index, in `splitWords` of its verse, of the word that holds each position's term. */
  wordIndexAt: Uint16Array;
  /** Verse `id` has the positions from `verseEnds[id - 1]` up to `verseEnds[id]`. */
  verseEnds: Uint32Array;
  /** Term `id` has the positions in `postings` from `postingStarts[id]` up to the next start. */
  postings: Uint32Array;
  postingStarts: Uint32Array;
}

const SEPARATOR_ID = 0;
const MAX_TERM_COUNT = 2 ** 16;
const POSITIONS_PER_STEP = 8192;

export const listTerms = (text: string, folding: Folding): string[] =>
  splitAtPunctuation(folding.foldLetters(text));

/** Groups the positions by term with a counting sort. */
function* buildPostings(
  termIdAt: Uint16Array,
  termCounts: number[],
): IndexBuilder<Pick<WordIndex, 'postings' | 'postingStarts'>> {
  const postingStarts = new Uint32Array(termCounts.length + 1);
  termCounts.forEach((count, termId) => {
    postingStarts[termId + 1] = postingStarts[termId] + count;
  });
  const nextPostings = postingStarts.slice();
  const postings = new Uint32Array(postingStarts[termCounts.length]);
  for (let start = 0; start < termIdAt.length; start += POSITIONS_PER_STEP) {
    const end = Math.min(start + POSITIONS_PER_STEP, termIdAt.length);
    for (let position = start; position < end; position += 1) {
      const termId = termIdAt[position];
      if (termId !== SEPARATOR_ID) {
        postings[nextPostings[termId]] = position;
        nextPostings[termId] += 1;
      }
    }
    yield;
  }
  return {postings, postingStarts};
}

export function* buildWordIndex(
  verseTexts: readonly string[],
  folding: Folding,
): IndexBuilder<WordIndex> {
  const termIds = new Map([['', SEPARATOR_ID]]);
  const termCounts = [0];
  // Folding each distinct word once is several times faster than folding the text.
  const termIdsByWord = new Map<string, number[]>();

  // A term has at least one character.
  const capacity = verseTexts.reduce((sum, text) => sum + text.length + 1, 1);
  const termIdAt = new Uint16Array(capacity);
  const verseIdAt = new Uint16Array(capacity);
  const wordIndexAt = new Uint16Array(capacity);
  const verseEnds = new Uint32Array(verseTexts.length + 1);
  let position = 1;

  function registerTerm(term: string): number {
    const termId = termIds.get(term) ?? termCounts.push(0) - 1;
    termIds.set(term, termId);
    return termId;
  }

  function registerWord(word: string): number[] {
    const wordTermIds = listTerms(word, folding).map(registerTerm);
    termIdsByWord.set(word, wordTermIds);
    return wordTermIds;
  }

  function addVerse(verseId: number): void {
    const start = position;
    splitWords(verseTexts[verseId - 1]).forEach((word, wordIndex) => {
      const wordTermIds = termIdsByWord.get(word) ?? registerWord(word);
      for (let index = 0; index < wordTermIds.length; index += 1) {
        termCounts[wordTermIds[index]] += 1;
        termIdAt[position] = wordTermIds[index];
        wordIndexAt[position] = wordIndex;
        position += 1;
      }
    });
    verseIdAt.fill(verseId, start, position);
    verseEnds[verseId] = position;
    position += 1;
  }

  for (let verseId = 1; verseId <= verseTexts.length; verseId += 1) {
    addVerse(verseId);
    yield;
  }
  if (termIds.size > MAX_TERM_COUNT) {
    throw new RangeError(
      `verseTexts has ${termIds.size} distinct terms; the maximum is ${MAX_TERM_COUNT}`,
    );
  }
  const usedTermIdAt = termIdAt.slice(0, position);
  return {
    termIdAt: usedTermIdAt,
    verseIdAt: verseIdAt.slice(0, position),
    wordIndexAt: wordIndexAt.slice(0, position),
    verseEnds,
    vocabulary: yield* buildVocabulary(termIds, folding),
    ...(yield* buildPostings(usedTermIdAt, termCounts)),
  };
}
