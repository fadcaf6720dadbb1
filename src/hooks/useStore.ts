import {useSyncExternalStore} from 'react';
import type {Store} from '../types/store';

export function useStore<T>(store: Store<T>): T {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** Re-renders only when the picked part changes, so `pick` must not build a new object. */
export function useStorePart<T, Part>(
  store: Store<T>,
  pick: (value: T) => Part,
): Part {
  return useSyncExternalStore(store.subscribe, () => pick(store.get()));
}
