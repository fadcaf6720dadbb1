import type {Coordinates, LocationError} from './location';
import type {Unsubscribe} from './store';

export type LocationResult = Coordinates | LocationError;

/** Failures resolve to a `LocationError`; neither method rejects. A result is at most a minute old. */
export interface LocationProvider {
  /** May prompt for the permission, or to enable location services. */
  requestLocation(): Promise<LocationResult>;
  /** Uses low-power sources only. */
  getLocationWithoutPrompt(): Promise<LocationResult>;
}

export interface CompassReading {
  /** Direction of the screen's top edge, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  needsCalibration: boolean;
}

export interface Compass {
  /**
   * Runs the sensor until unsubscribed. `listener` receives null if the sensor
   * is unavailable; readings can still follow.
   */
  watchHeading(listener: (reading: CompassReading | null) => void): Unsubscribe;
}

export interface LocationDevice {
  location: LocationProvider;
  compass: Compass;
}
