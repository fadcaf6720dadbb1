import {useServices} from '../contexts/ServicesContext';
import type {HijriCalendar} from '../types/hijriCalendar';
import {useStore} from './useStore';

/** The user's calendar, to pass to `hijriDate`, `comingRamadan` and `ramadanOf`. */
export function useHijriCalendar(): HijriCalendar {
  return useStore(useServices().hijriCalendar);
}
