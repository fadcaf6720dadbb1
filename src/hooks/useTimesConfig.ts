import {useMemo} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {timesConfig} from '../domain/times/prayerTimes';
import type {TimesConfig} from '../types/prayer';
import {useClock} from './useClock';
import {useStore} from './useStore';

/** What to hand to `prayerTimes`; null until the user has set a place. */
export function useTimesConfig(): TimesConfig | null {
  const settings = useStore(useServices().settings);
  const zone = useClock('zone');
  return useMemo(() => timesConfig(settings, zone), [settings, zone]);
}
