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

interface CompassState {
  /** Degrees from true north, not wrapped at 360, so that animations take the shortest rotation. */
  heading: SharedValue<number>;
  guidance: Guidance | 'unavailable';
  needsCalibration: boolean;
}

const HEADING_ANIMATION = {duration: 180, easing: Easing.out(Easing.quad)};

/** Readings update `heading` on the UI thread; only a change of the other fields re-renders. */
export function useCompass(bearing: number, declination: number): CompassState {
  const {compass} = useServices().device;
  const heading = useSharedValue(0);
  const [guidance, setGuidance] = useState<CompassState['guidance']>('waiting');
  const [needsCalibration, setNeedsCalibration] = useState(false);
  useVisibleEffect(
    useCallback(() => {
      let lastGuidance: Guidance | undefined;
      let unwrappedHeading = 0;
      // The previous guidance was for another bearing, or an earlier heading.
      setGuidance('waiting');
      return compass.watchHeading(reading => {
        if (!reading) {
          setGuidance('unavailable');
          return;
        }
        const isFirstReading = lastGuidance === undefined;
        const trueHeading = reading.magneticHeading + declination;
        unwrappedHeading += getShortestRotation(unwrappedHeading, trueHeading);
        heading.set(
          isFirstReading
            ? unwrappedHeading
            : withTiming(unwrappedHeading, HEADING_ANIMATION),
        );
        lastGuidance = getGuidance(trueHeading, bearing, lastGuidance);
        setGuidance(lastGuidance);
        setNeedsCalibration(reading.needsCalibration);
      });
    }, [compass, heading, bearing, declination]),
  );
  return {heading, guidance, needsCalibration};
}
