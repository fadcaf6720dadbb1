import {citationOf} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {VerseId} from '../../types/quran';
import type {VerseBookmark} from '../../types/reading';
import type {Core} from '../core';
import {reportFailure} from '../failures';
import {mergeItem, type PersistedCollection} from '../storage/collection';
import {bookmarkCollection} from './bookmarkCollection';

export interface Bookmarks extends PersistedCollection<VerseId, VerseBookmark> {
  /** Resolves to whether the bookmarks are loaded. If their table is unreadable, shows a notice. */
  ensureLoaded(): Promise<boolean>;
  /** Adds or removes the bookmark of `verseId`, and offers Undo. */
  toggle(verseId: VerseId): Promise<void>;
  /** Adds the bookmark if there is none and `text` is not blank. The bookmarks must be loaded. */
  setNote(verseId: VerseId, text: string): void;
  /** Discards the user database's unreadable tables, and reports the outcome in a notice. */
  repair(): Promise<void>;
}

export function openBookmarks({storage, notices, device}: Core): Bookmarks {
  const collection = storage.openCollection(bookmarkCollection);

  async function ensureLoaded(): Promise<boolean> {
    try {
      await collection.load();
      return true;
    } catch {
      // The collection has logged the cause.
      notices.show({text: i18n.t('quran.bookmarks.unavailable'), sticky: true});
      return false;
    }
  }

  function addBookmark(verseId: VerseId): Promise<boolean> {
    notices.show({
      text: i18n.t('quran.bookmarks.added', {citation: citationOf(verseId)}),
      action: {
        label: i18n.t('common.undo'),
        // A note written since the tap must not be lost with it.
        run: () =>
          collection.get()?.get(verseId)?.note ||
          collection.removeItem(verseId),
      },
    });
    return collection.putItem({
      verseId,
      createdAt: device.clock.now(),
      note: '',
    });
  }

  function removeBookmark(bookmark: VerseBookmark): Promise<boolean> {
    const citation = citationOf(bookmark.verseId);
    notices.showRemoval(i18n.t('quran.bookmarks.removed', {citation}), () => {
      // Writing a note since the removal has added the bookmark again.
      const current = collection.get()?.get(bookmark.verseId);
      return collection.putItem(
        mergeItem(bookmarkCollection, current, bookmark),
      );
    });
    return collection.removeItem(bookmark.verseId);
  }

  async function toggle(verseId: VerseId): Promise<void> {
    if (await ensureLoaded()) {
      const bookmark = collection.get()?.get(verseId);
      await (bookmark ? removeBookmark(bookmark) : addBookmark(verseId));
    }
  }

  function setNote(verseId: VerseId, text: string): void {
    const bookmark = collection.get()?.get(verseId);
    const note = text.trim();
    if (note !== (bookmark?.note ?? '')) {
      const createdAt = bookmark?.createdAt ?? device.clock.now();
      collection.putItem({verseId, createdAt, note});
    }
  }

  async function repair(): Promise<void> {
    try {
      await storage.repairDatabase();
      notices.show({text: i18n.t('quran.bookmarks.repair.done')});
    } catch (error) {
      reportFailure(
        {device, notices},
        {
          operation: 'Repairing the user database',
          error,
          text: i18n.t('quran.bookmarks.repair.failed'),
        },
      );
    }
  }

  return {...collection, ensureLoaded, toggle, setNote, repair};
}
