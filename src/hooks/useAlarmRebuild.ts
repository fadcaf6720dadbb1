import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useClock} from './useClock';

/**
 * Rebuilds the schedule after the first render, so that planning does not delay the launch,
 * and when the time zone changes in the foreground, for which React Native has no event.
 */
export function useAlarmRebuild(): void {
  const {alarmScheduler} = useServices();
  const zone = useClock('zone');
  useEffect(() => {
    alarmScheduler.rebuild();
  }, [alarmScheduler, zone]);
}
