import {useMemo} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {TimesConfig} from '../types/prayer';
import {useClock} from './useClock';
import {useStore} from './useStore';

/** The `config` argument of `prayerTimes`; null until the user has set a location. */
export function useTimesConfig(): TimesConfig | null {
  const settings = useStore(useServices().timesSettings);
  const zone = useClock('zone');
  return useMemo(() => settings && {...settings, zone}, [settings, zone]);
}
