import {useCallback, useEffect, useState} from 'react';
import type {Store} from '../types/store';
import {useStorePart} from './useStore';

interface LoadStatus {
  status: 'loading' | 'ready' | 'unavailable';
  retry(): void;
}

/** Loads `collection`. An unreadable table is a status, so that the rest of the screen keeps working. */
export function useLoadStatus(
  collection: Store<unknown> & {load(): Promise<unknown>},
): LoadStatus {
  const isLoaded = useStorePart(collection, items => items !== undefined);
  const [hasFailed, setHasFailed] = useState(false);
  const loadItems = useCallback(() => {
    setHasFailed(false);
    // The collection logs the cause.
    collection.load().catch(() => setHasFailed(true));
  }, [collection]);
  useEffect(loadItems, [loadItems]);
  const unloadedStatus = hasFailed ? 'unavailable' : 'loading';
  return {status: isLoaded ? 'ready' : unloadedStatus, retry: loadItems};
}
