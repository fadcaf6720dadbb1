import {Platform} from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import {hasSystemFeatureSync} from 'react-native-device-info';
import type {Compass} from '../types/locationDevice';

interface HeadingEvent {
  heading: number;
  /** iOS: the maximum error in degrees. Android, with patches/ applied: a `SENSOR_STATUS_*` value. */
  accuracy: number;
}

/** The library types its default export as `any`. */
const sensor: {
  start(
    minChangeDegrees: number,
    listener: (event: HeadingEvent) => void,
  ): Promise<unknown>;
  stop(): Promise<void>;
} = CompassHeading;

const MIN_CHANGE_DEGREES = 1;
/** iOS reports an unavailable sensor only by emitting no event. */
const FIRST_READING_TIMEOUT_MS = 3000;
const ANDROID_SENSOR_STATUS_ACCURACY_MEDIUM = 2;
const IOS_MAX_ERROR_DEGREES = 25;

function isLowAccuracy(accuracy: number): boolean {
  return Platform.OS === 'android'
    ? accuracy < ANDROID_SENSOR_STATUS_ACCURACY_MEDIUM
    : accuracy < 0 || accuracy > IOS_MAX_ERROR_DEGREES;
}

export const compass: Compass = {
  watchHeading(listener) {
    if (
      Platform.OS === 'android' &&
      !hasSystemFeatureSync('android.hardware.sensor.compass')
    ) {
      listener(null);
      return () => {};
    }
    const timeoutId = setTimeout(
      () => listener(null),
      FIRST_READING_TIMEOUT_MS,
    );
    sensor
      .start(MIN_CHANGE_DEGREES, ({heading, accuracy}) => {
        clearTimeout(timeoutId);
        listener({
          magneticHeading: heading,
          needsCalibration: isLowAccuracy(accuracy),
        });
      })
      .catch(() => listener(null));
    return () => {
      clearTimeout(timeoutId);
      sensor.stop();
    };
  },
};
