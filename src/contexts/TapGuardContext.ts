import {createContext} from 'react';
import type {GestureResponderEvent} from 'react-native';
import type {WritableStore} from '../types/store';
import {useRequired} from './required';

/** Where a tap landed, in window coordinates. */
export interface TapPoint {
  pageX: number;
  pageY: number;
}

/** How far, on each axis, the second tap of a double tap can be from the first. */
export const DOUBLE_TAP_SLOP = 32;

/** The latest guarded tap, for as long as another there would be part of a double tap. */
export const TapGuardContext =
  createContext<WritableStore<TapPoint | null> | null>(null);

type PressHandler = (event: GestureResponderEvent) => void;

function isWithinSlop(first: TapPoint, second: TapPoint): boolean {
  return (
    Math.abs(first.pageX - second.pageX) <= DOUBLE_TAP_SLOP &&
    Math.abs(first.pageY - second.pageY) <= DOUBLE_TAP_SLOP
  );
}

/** Wraps `onPress` so that the second tap of a double tap does nothing, whatever is under it by then. */
export function useGuardedPress(onPress?: PressHandler | null): PressHandler {
  const lastTap = useRequired(TapGuardContext);
  return event => {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    // A screen reader's or a keyboard's press has no coordinates.
    if (pageX || pageY) {
      const previous = lastTap.get();
      // While JavaScript is busy, a second tap can be hit-tested before the guard's overlay mounts.
      if (previous && isWithinSlop(previous, {pageX, pageY})) {
        return;
      }
      lastTap.set({pageX, pageY});
    }
    onPress?.(event);
  };
}
