import type {
  Coordinates,
  DeviceLocation,
  Fix,
  NamedLocation,
  Origin,
} from '../../types/location';
import {distanceM} from '../geo';

const MAX_CURRENT_AGE_MS = 5 * 60_000;
const SAME_AREA_RADIUS_M = 25_000;

/** True if the points are close enough to share a name and prayer times. */
export function isSameArea(from: Coordinates, to: Coordinates | null): boolean {
  return to !== null && distanceM(from, to) <= SAME_AREA_RADIUS_M;
}

export function getCurrentFix({fix, fixAgeMs}: DeviceLocation): Fix | null {
  return fixAgeMs <= MAX_CURRENT_AGE_MS ? fix : null;
}

/** Returns `location` as an origin that does not follow the device. */
export function getFixedOrigin({lat, lng, placeName}: NamedLocation): Origin {
  return {
    lat,
    lng,
    placeName,
    source: 'saved',
    fixAgeMs: 0,
    isLocating: false,
    error: null,
  };
}

/** Returns the last good fix as an origin, or `savedLocation` if there is none. */
export function getDeviceOrigin(
  deviceLocation: DeviceLocation,
  savedLocation: NamedLocation,
): Origin {
  const {fix, ...attempt} = deviceLocation;
  if (!fix) {
    return {...getFixedOrigin(savedLocation), ...attempt};
  }
  return {
    ...attempt,
    lat: fix.lat,
    lng: fix.lng,
    source: getCurrentFix(deviceLocation) ? 'current' : 'lastKnown',
    placeName: isSameArea(fix, savedLocation) ? savedLocation.placeName : null,
  };
}
