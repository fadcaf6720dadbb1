import type {Coordinates} from '../types/location';

/** The IUGG's mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance in metres, by the haversine formula. */
export function distanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can carry opposite points just past 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounded down, so that `getLatitudeBounds` excludes nothing within the radius. */
const METERS_PER_LATITUDE_DEGREE = 111_000;

/** Returns the latitudes that enclose `radiusM` around `center`: a cheap filter before `distanceM`. */
export function getLatitudeBounds(
  center: Coordinates,
  radiusM: number,
): {minLat: number; maxLat: number} {
  const radiusDegrees = radiusM / METERS_PER_LATITUDE_DEGREE;
  return {
    minLat: center.lat - radiusDegrees,
    maxLat: center.lat + radiusDegrees,
  };
}
