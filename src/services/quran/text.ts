import type {VerseId} from '../../types/quran';
import type {Core} from '../core';
import {createSendVerse, type SendVerse} from './sharing';
import {openVerses, type Verses} from './verses';

export interface TextServices {
  verses: Verses;
  sendVerse: SendVerse;
  /** Loads the text around `verseId`. Never rejects: the reader meets, and shows, any failure again. */
  prepareReader(verseId: VerseId): Promise<unknown>;
}

export function openTextServices(core: Core): TextServices {
  const verses = openVerses(core);
  return {
    verses,
    sendVerse: createSendVerse(core),
    prepareReader: verseId => Promise.allSettled([verses.loadAround(verseId)]),
  };
}
