import {FIRST_VERSE} from '../../domain/quran/structure';
import type {Core} from '../core';
import {openBookmarks, type Bookmarks} from './bookmarks';
import {openReadingPlaces, type ReadingPlaces} from './readingPlaces';
import {createSearch, type SearchQuran} from './search';
import {createSendVerse, type SendVerse} from './sharing';
import {openVerses, type Verses} from './verses';

export interface QuranServices {
  verses: Verses;
  bookmarks: Bookmarks;
  readingPlaces: ReadingPlaces;
  searchQuran: SearchQuran;
  sendVerse: SendVerse;
  /** Seeds the text if need be and loads the current place. The reader meets, and shows, any failure again. */
  prepareReader(): Promise<unknown>;
}

export function openQuranServices(core: Core): QuranServices {
  const verses = openVerses(core);
  const bookmarks = openBookmarks(core);
  const readingPlaces = openReadingPlaces(core);
  return {
    verses,
    bookmarks,
    readingPlaces,
    searchQuran: createSearch(),
    sendVerse: createSendVerse(core),
    prepareReader: () =>
      Promise.allSettled([
        verses.loadAround(readingPlaces.get()[0]?.verse ?? FIRST_VERSE),
        bookmarks.load(),
      ]),
  };
}
