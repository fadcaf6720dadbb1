import {useEffect, useRef} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useClock} from './useClock';

/** Rebuilds the schedule when the time zone changes in the foreground, for which React Native has no event. */
export function useRebuildOnZoneChange(): void {
  const {alarmScheduler} = useServices();
  const zone = useClock('zone');
  const previousZone = useRef(zone);
  useEffect(() => {
    if (zone !== previousZone.current) {
      previousZone.current = zone;
      alarmScheduler.rebuild();
    }
  }, [alarmScheduler, zone]);
}
