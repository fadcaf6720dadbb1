import {listShownEditionIds} from '../../domain/quran/editions/registry';
import type {VerseId} from '../../types/quran';
import type {Core} from '../core';
import {openEditions, type Editions} from './editions';
import {createSendVerse, type SendVerse} from './sharing';

export interface TextServices {
  editions: Editions;
  sendVerse: SendVerse;
  /** Loads the shown editions around `verseId`. Never rejects: the reader reports a failure when it loads them again. */
  prepareReader(verseId: VerseId): Promise<unknown>;
}

export function openTextServices(core: Core): TextServices {
  const editions = openEditions(core);
  return {
    editions,
    sendVerse: createSendVerse(core, editions),
    prepareReader: verseId =>
      Promise.allSettled(
        listShownEditionIds(core.settings.get()).map(editionId =>
          editions.loadAround(editionId, verseId),
        ),
      ),
  };
}
