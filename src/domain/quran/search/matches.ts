import type {VerseId} from '../../../types/quran';

/** How closely a verse, or one of its words, matches a query. Lower is closer, and 0 is no match. */
export const RANK = {
  exact: 1,
  /** The last typed word is the start of a longer one. */
  prefix: 2,
  /** Another spelling, spacing or inflection. */
  similar: 3,
  /** In the middle of a longer word. */
  infix: 4,
  /** Every word, but not as a phrase. */
  apart: 5,
} as const;

/** This many words identify a pasted passage, and more would only cost time. */
export const MAX_WORD_COUNT = 24;

/** The verses of one edition that match a query with one rank. */
export interface RankedMatches {
  rank: number;
  /** In Quran order. */
  verseIds: VerseId[];
  /** The indexes, in `splitWords` of the verse's text, of the words that match. */
  findWordIndexes(verseId: VerseId): Set<number>;
}

export const isWholeWords = ({rank}: RankedMatches): boolean =>
  rank === RANK.exact || rank === RANK.similar;

export const countVerses = (groups: RankedMatches[]): number =>
  groups.reduce((sum, {verseIds}) => sum + verseIds.length, 0);

/** Builds an index in short steps, between which the caller can let other work run. */
export type IndexBuilder<Index> = Generator<void, Index, void>;

/** Splits at one-character separators. Highlighting whole words leaves Arabic joining intact. */
export const splitWords = (text: string): string[] =>
  text.replace(/[—\n]/g, ' ').split(' ');
