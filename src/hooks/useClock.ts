import {useCallback} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {formatTime} from '../domain/calendar/format';
import type {WallClock} from '../services/times/wallClock';
import {useStorePart} from './useStore';

/** One reading of the phone's clock, kept current: `useClock('today')` renders again at midnight. */
export function useClock<Key extends keyof WallClock>(
  key: Key,
): WallClock[Key] {
  return useStorePart(useServices().wallClock, clock => clock[key]);
}

/** Writes an instant in the phone's zone and 12- or 24-hour style. */
export function useFormatTime(): (instant: number) => string {
  const zone = useClock('zone');
  const uses24Hour = useClock('uses24Hour');
  return useCallback(
    instant => formatTime(instant, zone, uses24Hour),
    [zone, uses24Hour],
  );
}
