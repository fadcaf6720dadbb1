import type {Core} from '../core';
import {openBookmarks, type Bookmarks} from './bookmarks';
import {openReadingPlaces, type ReadingPlaces} from './readingPlaces';

/** What the user stores while reading. */
export interface ReadingServices {
  bookmarks: Bookmarks;
  readingPlaces: ReadingPlaces;
}

export function openReadingServices(core: Core): ReadingServices {
  return {
    bookmarks: openBookmarks(core),
    readingPlaces: openReadingPlaces(core),
  };
}
