import type {Core} from '../core';
import {openBookmarks, type Bookmarks} from './bookmarks';
import {createKhatmService, type KhatmService} from './khatm';
import {createReadingHistory, type ReadingHistory} from './readingHistory';
import {defineReadingRecord} from './readingRecord';

/** What the user stores while reading. */
export interface ReadingServices {
  bookmarks: Bookmarks;
  readingHistory: ReadingHistory;
  khatm: KhatmService;
}

export function openReadingServices(core: Core): ReadingServices {
  const record = core.storage.openRecord(
    defineReadingRecord(core.device.clock),
  );
  return {
    bookmarks: openBookmarks(core),
    readingHistory: createReadingHistory(core, record),
    khatm: createKhatmService(core, record),
  };
}
