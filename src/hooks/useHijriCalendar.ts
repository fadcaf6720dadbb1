import {useSetting} from './useSetting';

/** The user's calendar, to pass to `hijriDate`, `comingRamadan` and `ramadanOf`. */
export function useHijriCalendar(): number {
  return useSetting('hijriAdjust');
}
