import type {Coordinates} from '../../types/location';
import {AXES} from './parseCoordinates';

/** Formats as "51.5074° N, 0.1278° W". */
export function formatCoordinates(
  coordinates: Coordinates,
  fractionDigits = 4,
): string {
  return (['lat', 'lng'] as const)
    .map(axis => {
      const degrees = coordinates[axis];
      const hemisphere = AXES[axis][degrees < 0 ? 'negative' : 'positive'];
      return `${Math.abs(degrees).toFixed(fractionDigits)}°\u00a0${hemisphere}`;
    })
    .join(', ');
}
