/** How search compares the words of one language. All but `foldLetters` take one folded word. */
export interface Folding {
  /** Removes the differences that never matter, such as case and vowel marks. */
  foldLetters(text: string): string;
  /** Other exact ways to type the edition's `term`, such as without an attached article. */
  getAliases?(term: string): string[];
  /** An alias omits attached words, so it is exact only at the start of a phrase. */
  hasProclitics?: boolean;
  /** Two words are similar if they share a key: a stem, in one standard spelling. */
  getSimilarKeys(word: string): string[];
  /** Replaces `getSimilarKeys` for typed words, where similarity holds in one direction only. */
  getQueryKeys?(word: string): string[];
  /** The word to search for when `word` matches nothing. */
  getSubstitute?(word: string): string;
  /** A word of at least this length also matches in the middle of a term. */
  minInfixLength?: number;
  /** Writers differ on where the spaces go, so a known word may also appear as two. */
  hasVariableSpacing?: boolean;
}
