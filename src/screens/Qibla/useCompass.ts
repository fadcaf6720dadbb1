import {useCallback, useState} from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useServices} from '../../contexts/ServicesContext';
import {getShortestRotation} from '../../domain/qibla/angles';
import {getGuidance, type Guidance} from '../../domain/qibla/guidance';
import {useVisibleEffect} from './useVisibleEffect';

export type CompassStatus = Guidance | 'waiting' | 'unavailable';

interface CompassState {
  /** Degrees from true north, not wrapped at 360, so that animations take the shortest rotation. */
  heading: SharedValue<number>;
  status: CompassStatus;
  needsCalibration: boolean;
}

const HEADING_ANIMATION = {duration: 180, easing: Easing.out(Easing.quad)};

/** Readings update `heading` on the UI thread; only a change of the other fields re-renders. */
export function useCompass(bearing: number, declination: number): CompassState {
  const {compass} = useServices().device;
  const heading = useSharedValue(0);
  const [status, setStatus] = useState<CompassStatus>('waiting');
  const [needsCalibration, setNeedsCalibration] = useState(false);
  useVisibleEffect(
    useCallback(() => {
      let guidance: Guidance | undefined;
      let unwrappedHeading = 0;
      return compass.watchHeading(reading => {
        if (!reading) {
          setStatus('unavailable');
          return;
        }
        const isFirstReading = guidance === undefined;
        const trueHeading = reading.magneticHeading + declination;
        unwrappedHeading += getShortestRotation(unwrappedHeading, trueHeading);
        heading.set(
          isFirstReading
            ? unwrappedHeading
            : withTiming(unwrappedHeading, HEADING_ANIMATION),
        );
        guidance = getGuidance(trueHeading, bearing, guidance);
        setStatus(guidance);
        setNeedsCalibration(reading.needsCalibration);
      });
    }, [compass, heading, bearing, declination]),
  );
  return {heading, status, needsCalibration};
}
