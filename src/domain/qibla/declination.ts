import {magvar} from 'magvar';
import type {Coordinates} from '../../types/location';

const SEA_LEVEL_KM = 0;

/**
 * Returns the degrees to add to a magnetic heading to get the true heading, by
 * the World Magnetic Model 2025. `timestamp` is in epoch milliseconds.
 */
export function getDeclination(
  {lat, lng}: Coordinates,
  timestamp: number,
): number {
  return magvar(lat, lng, SEA_LEVEL_KM, new Date(timestamp));
}
