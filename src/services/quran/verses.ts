import {TRANSLATION_IDS, type Verse, type VerseId} from '../../types/quran';
import {bundledText} from './bundledText';

/** @deprecated Use `Editions`. */
export interface Verses {
  get(verseId: VerseId): Verse | undefined;
  load(first: VerseId, last: VerseId): Promise<unknown>;
  loadAround(verseId: VerseId): Promise<unknown>;
}

export function openVerses(): Verses {
  return {
    get: id =>
      ({
        ...Object.fromEntries(
          TRANSLATION_IDS.map(key => [key, bundledText.itani()[id - 1]]),
        ),
        id,
        arabic: bundledText.arabic()[id - 1],
        pickthall: bundledText.pickthall()[id - 1],
      }) as Verse,
    load: async () => {},
    loadAround: async () => {},
  };
}
