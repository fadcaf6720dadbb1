import type {Coordinates} from '../../types/location';
import {distanceM, toRadians} from '../geo';
import {isSameArea} from '../location/origin';
import {getShortestRotation, normalizeBearing} from './angles';

export const KAABA: Coordinates = {lat: 21.4225, lng: 39.8262};

/** Within this radius, GPS error can reverse the bearing. */
const AT_KAABA_RADIUS_M = 100;

/** Within this radius, the bearing varies by more than 10° across a city 20 km wide. */
export const NEAR_KAABA_RADIUS_M = 100_000;

const MAX_BEARING_DIFFERENCE_DEGREES = 2;

export interface Qibla {
  /** Degrees clockwise from true north. */
  bearing: number;
  distanceM: number;
}

/**
 * Returns the great-circle initial bearing and distance from `origin` to the
 * Kaaba, or null within `AT_KAABA_RADIUS_M`.
 */
export function calculateQibla(origin: Coordinates): Qibla | null {
  const kaabaDistanceM = distanceM(origin, KAABA);
  if (kaabaDistanceM < AT_KAABA_RADIUS_M) {
    return null;
  }
  const originLat = toRadians(origin.lat);
  const lngDelta = toRadians(KAABA.lng - origin.lng);
  const bearingRadians = Math.atan2(
    Math.sin(lngDelta),
    Math.cos(originLat) * Math.tan(toRadians(KAABA.lat)) -
      Math.sin(originLat) * Math.cos(lngDelta),
  );
  return {
    bearing: normalizeBearing((bearingRadians * 180) / Math.PI),
    distanceM: kaabaDistanceM,
  };
}

/** True if the bearing from `origin` also holds for someone who stands at `fix`. */
export function isQiblaValidAt(origin: Coordinates, fix: Coordinates): boolean {
  const [fromOrigin, fromFix] = [origin, fix].map(calculateQibla);
  if (!fromOrigin || !fromFix) {
    return fromOrigin === fromFix;
  }
  const difference = getShortestRotation(fromOrigin.bearing, fromFix.bearing);
  return (
    isSameArea(origin, fix) &&
    Math.abs(difference) <= MAX_BEARING_DIFFERENCE_DEGREES
  );
}
