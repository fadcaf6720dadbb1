import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import type {Store, Unsubscribe} from '../types/store';

const ignoreChanges = (): Unsubscribe => () => {};

/** As `useStore`, but a screen that is covered does not render again until it is focused. */
export function useFocusedStore<T>(store: Store<T>): T {
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    store.get,
  );
}
