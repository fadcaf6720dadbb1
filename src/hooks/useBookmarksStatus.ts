import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useStorePart} from './useStore';

interface BookmarksStatus {
  status: 'loading' | 'ready' | 'unavailable';
  retry(): void;
}

/** Loads the bookmarks. An unreadable table is a status, so that the rest of the screen keeps working. */
export function useBookmarksStatus(): BookmarksStatus {
  const {bookmarks} = useServices();
  const isLoaded = useStorePart(bookmarks, items => items !== undefined);
  const [hasFailed, setHasFailed] = useState(false);
  const loadBookmarks = useCallback(() => {
    setHasFailed(false);
    // The collection logs the cause.
    bookmarks.load().catch(() => setHasFailed(true));
  }, [bookmarks]);
  useEffect(loadBookmarks, [loadBookmarks]);
  const unloadedStatus = hasFailed ? 'unavailable' : 'loading';
  return {status: isLoaded ? 'ready' : unloadedStatus, retry: loadBookmarks};
}
