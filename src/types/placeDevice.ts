import type {Coordinates} from './place';

export type LocationError = 'denied' | 'off' | 'timeout';

export type LocationResult = Coordinates | LocationError;

/** Failures resolve to a `LocationError`; neither method rejects. */
export interface LocationProvider {
  /** May prompt for the permission, or to enable location services. */
  requestLocation(): Promise<LocationResult>;
  /** Uses low-power sources, and may return a cached location. */
  getLocationWithoutPrompt(): Promise<LocationResult>;
}

export interface PlaceDevice {
  location: LocationProvider;
}
