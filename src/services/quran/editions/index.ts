import {
  getEditionPath,
  getNotesPath,
  parseSearchTexts,
  SAMPLES_PATH,
} from '../../../domain/quran/editions/files';
import {
  isTranslationId,
  type EditionId,
  type TranslationId,
} from '../../../domain/quran/editions/registry';
import type {EditionVerse} from '../../../types/edition';
import type {VerseId} from '../../../types/quran';
import type {ContentCore} from '../../db/contentReader';
import {openVerseCache, VERSES_PER_BLOCK, type VerseCache} from './verseCache';

/** The chosen translation, and the previous one, which stays on screen while the new one loads. */
const MAX_CACHED_TRANSLATIONS = 2;

export interface Editions {
  /** Undefined until loaded, and again after a translation has been evicted. */
  get(editionId: EditionId, verseId: VerseId): EditionVerse | undefined;
  /** The range may extend past the Quran's ends. */
  load(
    editionId: EditionId,
    firstVerseId: VerseId,
    lastVerseId: VerseId,
  ): Promise<void>;
  /** Loads what reading from `verseId`, in either direction, will soon need. */
  loadAround(editionId: EditionId, verseId: VerseId): Promise<void>;
  readVerse(editionId: EditionId, verseId: VerseId): Promise<EditionVerse>;
  /** See `parseSearchTexts`. The result is not cached. */
  readSearchTexts(editionId: EditionId): Promise<string[]>;
  /** A verse's footnotes, as published, or an empty string. */
  readNotes(editionId: EditionId, verseId: VerseId): Promise<string>;
  /** One verse in every translation, without reading any edition. */
  readSamples(): Promise<Record<TranslationId, string>>;
}

export function openEditions(core: ContentCore): Editions {
  const {device} = core;
  /** Least recently loaded first. */
  const caches = new Map<EditionId, VerseCache>();
  core.onClose(() => caches.forEach(cache => cache.close()));

  function evictTranslations(): void {
    const translationIds = [...caches.keys()].filter(isTranslationId);
    for (const editionId of translationIds.slice(0, -MAX_CACHED_TRANSLATIONS)) {
      caches.get(editionId)?.close();
      caches.delete(editionId);
    }
  }

  function acquireCache(editionId: EditionId): VerseCache {
    const cache = caches.get(editionId) ?? openVerseCache(core, editionId);
    caches.delete(editionId);
    caches.set(editionId, cache);
    evictTranslations();
    return cache;
  }

  return {
    get: (editionId, verseId) => caches.get(editionId)?.get(verseId),
    load: (editionId, firstVerseId, lastVerseId) =>
      acquireCache(editionId).load(firstVerseId, lastVerseId),
    loadAround: (editionId, verseId) =>
      acquireCache(editionId).load(
        verseId - VERSES_PER_BLOCK / 2,
        verseId + VERSES_PER_BLOCK,
      ),
    async readVerse(editionId, verseId) {
      const cache = acquireCache(editionId);
      await cache.load(verseId, verseId);
      const verse = cache.get(verseId);
      if (!verse) {
        throw new RangeError(`verseId ${verseId} is out of range`);
      }
      return verse;
    },
    async readSearchTexts(editionId) {
      const fileText = await device.readAsset(getEditionPath(editionId));
      return parseSearchTexts(editionId, fileText);
    },
    async readNotes(editionId, verseId) {
      const fileText = await device.readAsset(getNotesPath(editionId, verseId));
      const notesByVerseId: Record<VerseId, string> = JSON.parse(fileText);
      return notesByVerseId[verseId] ?? '';
    },
    readSamples: async () => JSON.parse(await device.readAsset(SAMPLES_PATH)),
  };
}
