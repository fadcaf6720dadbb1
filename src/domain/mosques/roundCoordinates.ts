import type {Coordinates} from '../../types/location';

/** Upper bound on the displacement that `roundCoordinates` causes. */
export const MAX_ROUNDING_ERROR_M = 80;

/** Rounds to three decimals, the highest precision that an external service receives. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}
