import {useMemo} from 'react';
import {createTimetable, type Timetable} from '../domain/alarms/timetable';
import {useTimesConfig} from './useTimesConfig';

/** For screens that mount only after onboarding. */
export function useTimetable(): Timetable {
  const config = useTimesConfig();
  if (!config) {
    throw new Error('useTimetable requires settings.lat and settings.lng');
  }
  return useMemo(() => createTimetable(config), [config]);
}
