import type {VerseId} from '../../../types/quran';
import {referenceOf} from '../structure';
import {formatVerseNumber} from '../verseText';

/** The quarter sign ۞ stays with the word that follows it. */
const WORD_SEPARATOR = /(?<!۞)[ \u00a0]/;

/** Splits a verse's Uthmani `text` into the units that a line holds. The verse's number is its last word. */
export function splitIntoWords(verseId: VerseId, text: string): string[] {
  return [
    ...text.split(WORD_SEPARATOR),
    formatVerseNumber(referenceOf(verseId).ayah),
  ];
}
