import {splitIntoWords} from '../../src/domain/quran/mushaf/words';
import {citationOf} from '../../src/domain/quran/structure';
import type {VerseId} from '../../src/types/quran';

export interface Word {
  verseId: VerseId;
  text: string;
}

/** By "surah:ayah:word": words that the source layout counts as two. */
const TWO_SLOT_WORDS = ['15:7:1', '27:20:4', '36:22:1'];
/** A word that the source layout counts as part of the one before it. */
const SHARED_SLOT_WORD = '37:130:4';

/**
 * Returns the words in each slot, the unit in which the source layout counts.
 * The second slot of a two-slot word is empty.
 */
export function assignSlots(verseTexts: string[]): Word[][] {
  const slots: Word[][] = [];
  verseTexts.forEach((verseText, verseIndex) => {
    const verseId = verseIndex + 1;
    splitIntoWords(verseId, verseText).forEach((text, wordIndex) => {
      const key = `${citationOf(verseId)}:${wordIndex + 1}`;
      if (key === SHARED_SLOT_WORD) {
        slots[slots.length - 1].push({verseId, text});
      } else {
        slots.push([{verseId, text}]);
      }
      if (TWO_SLOT_WORDS.includes(key)) {
        slots.push([]);
      }
    });
  });
  return slots;
}
