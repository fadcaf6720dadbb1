import {
  getOpeningVerse,
  mergeRecents,
  removeEntry,
} from '../../domain/quran/reading/recents';
import {surahOf} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {ReadingProgress, RecentEntry} from '../../types/reading';
import type {Store, StoredRecord} from '../../types/store';
import type {Core} from '../core';
import {
  createSitting,
  type Sitting,
  type SittingOptions,
} from './readingSitting';

export interface ReadingHistory extends Store<ReadingProgress> {
  createSitting(options: SittingOptions): Sitting;
  /** Offers Undo. */
  removeRecent(entry: RecentEntry): void;
}

export function createReadingHistory(
  {notices, device}: Core,
  record: StoredRecord<ReadingProgress>,
): ReadingHistory {
  function removeRecent(entry: RecentEntry): void {
    const {recents} = record.get();
    const removed = {
      readings: recents.readings.filter(other => other === entry),
      lookups: recents.lookups.filter(other => other === entry),
    };
    record.update({recents: removeEntry(recents, entry)});
    const name = surahOf(getOpeningVerse(entry)).nameEn;
    notices.showRemoval(i18n.t('quran.recent.removed', {name}), () =>
      record.update({recents: mergeRecents(record.get().recents, removed)}),
    );
  }

  return {
    get: record.get,
    subscribe: record.subscribe,
    createSitting: options => createSitting(record, device.clock, options),
    removeRecent,
  };
}
