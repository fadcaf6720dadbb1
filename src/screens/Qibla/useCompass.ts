import {useCallback, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {getShortestRotation} from '../../domain/qibla/angles';
import {getGuidance, type Guidance} from '../../domain/qibla/guidance';
import {createStore} from '../../services/store';
import type {Store} from '../../types/store';
import {useVisibleEffect} from './useVisibleEffect';

interface CompassState {
  /** Degrees from true north, not wrapped at 360, so that animations take the shortest rotation. Null before the first reading. */
  heading: Store<number | null>;
  guidance: Guidance | 'unavailable';
  needsCalibration: boolean;
}

/** Readings update the `heading` store; only a change of the other fields re-renders. */
export function useCompass(bearing: number, declination: number): CompassState {
  const {compass} = useServices().device;
  const [heading] = useState(() => createStore<number | null>(null));
  const [guidance, setGuidance] = useState<CompassState['guidance']>('waiting');
  const [needsCalibration, setNeedsCalibration] = useState(false);
  useVisibleEffect(
    useCallback(() => {
      let lastGuidance: Guidance | undefined;
      // The previous guidance was for another bearing, or an earlier heading.
      setGuidance('waiting');
      return compass.watchHeading(reading => {
        if (!reading) {
          setGuidance('unavailable');
          return;
        }
        const trueHeading = reading.magneticHeading + declination;
        const previous = heading.get() ?? 0;
        heading.set(previous + getShortestRotation(previous, trueHeading));
        lastGuidance = getGuidance(trueHeading, bearing, lastGuidance);
        setGuidance(lastGuidance);
        setNeedsCalibration(reading.needsCalibration);
      });
    }, [compass, heading, bearing, declination]),
  );
  return {heading, guidance, needsCalibration};
}
