import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Unsubscribe} from '../../types/store';

/**
 * Runs `effect` while the screen is focused and the app is in the foreground,
 * and its cleanup function otherwise. `effect` must be memoized.
 */
export function useVisibleEffect(effect: () => Unsubscribe): void {
  const {lifecycle} = useServices().device;
  useFocusEffect(
    useCallback(() => {
      let cleanup: Unsubscribe | undefined;
      function startEffect(): void {
        cleanup ??= effect();
      }
      function stopEffect(): void {
        cleanup?.();
        cleanup = undefined;
      }
      startEffect();
      const unsubscribeForeground = lifecycle.onForeground(startEffect);
      const unsubscribeBackground = lifecycle.onBackground(stopEffect);
      return () => {
        unsubscribeForeground();
        unsubscribeBackground();
        stopEffect();
      };
    }, [lifecycle, effect]),
  );
}
