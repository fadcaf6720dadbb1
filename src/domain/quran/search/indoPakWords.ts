import type {VerseId} from '../../../types/quran';
import {citationOf} from '../structure';

/** The index of the Uthmani word that the IndoPak text writes as two. */
const SPLIT_WORDS: Record<string, number | undefined> = {
  '3:53': 0,
  '4:91': 7,
  '15:7': 0,
  '23:44': 4,
  '27:20': 3,
  '30:28': 7,
  '36:22': 0,
  '40:31': 9,
  '41:51': 5,
  '45:33': 0,
  '63:10': 1,
  '72:16': 0,
};

/** The index of the first of two Uthmani words that the IndoPak text writes as one. */
const JOINED_WORDS: Record<string, number | undefined> = {'37:130': 2};

/** Converts indexes of a verse's Uthmani words to those of the same IndoPak words. */
export function toIndoPakWordIndexes(
  verseId: VerseId,
  wordIndexes: ReadonlySet<number>,
): Set<number> {
  const citation = citationOf(verseId);
  const splitIndex = SPLIT_WORDS[citation] ?? Infinity;
  const joinIndex = JOINED_WORDS[citation] ?? Infinity;
  return new Set(
    Array.from(wordIndexes).flatMap(index => {
      if (index >= splitIndex) {
        return index === splitIndex ? [index, index + 1] : index + 1;
      }
      return index > joinIndex ? index - 1 : index;
    }),
  );
}

/** An IndoPak verse without its last word, which holds its number and signs. */
export const removeVerseEnding = (indoPakText: string): string =>
  indoPakText.slice(0, indoPakText.lastIndexOf(' '));
