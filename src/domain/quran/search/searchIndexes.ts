import type {SearchFolding} from '../../../types/edition';
import {FOLDINGS} from './foldings';
import type {IndexBuilder} from './matches';
import {ARABIC_SYNTAX} from './patterns/arabicSpellings';
import {buildPatternIndex, type PatternIndex} from './patterns/patternIndex';
import {SOUND_SYNTAX} from './patterns/sounds';
import {buildWordIndex, type WordIndex} from './words/wordIndex';

export interface SearchIndexes {
  quran: {words: WordIndex; spellings: PatternIndex};
  translation: WordIndex;
  transliteration: PatternIndex;
}

export type SearchSource = keyof SearchIndexes;

/** Moves two spaces (20:94, 72:16) so that word indexes in `plainText` equal those in the Uthmani text. */
const alignWordIndexes = (plainText: string): string =>
  plainText
    .replace('ابن أم لا\u00a0', 'ابن\u00a0أم لا ')
    .replace('وأن لو\u00a0', 'وأن\u00a0لو ');

export function* buildQuranIndex(
  plainTexts: readonly string[],
): IndexBuilder<SearchIndexes['quran']> {
  const texts = plainTexts.map(alignWordIndexes);
  return {
    words: yield* buildWordIndex(texts, FOLDINGS.arabic),
    spellings: yield* buildPatternIndex(texts, ARABIC_SYNTAX),
  };
}

export const buildTranslationIndex = (
  texts: readonly string[],
  folding: SearchFolding,
): IndexBuilder<WordIndex> => buildWordIndex(texts, FOLDINGS[folding]);

export const buildTransliterationIndex = (
  texts: readonly string[],
): IndexBuilder<PatternIndex> => buildPatternIndex(texts, SOUND_SYNTAX);
