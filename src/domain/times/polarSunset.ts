import type {Coordinates} from '../../types/place';
import {DAY, SECOND} from '../calendar/dates';
import {toRadians} from '../geo';

const MIN_CORRECTED_LATITUDE = 60;
const SUNSET_ALTITUDE = toRadians(-50 / 60);
const SEARCH_STEP = 2 * SECOND;
const J2000 = Date.UTC(2000, 0, 1, 12);

/** Returns the sun's altitude in radians, by the Astronomical Almanac's low-precision formulas (0.01°). */
function getSolarAltitude(instant: number, {lat, lng}: Coordinates): number {
  const {asin, atan2, cos, sin} = Math;
  const days = (instant - J2000) / DAY;
  const meanAnomaly = toRadians(357.529 + 0.98560028 * days);
  const eclipticLongitude = toRadians(
    280.459 +
      0.98564736 * days +
      1.915 * sin(meanAnomaly) +
      0.02 * sin(2 * meanAnomaly),
  );
  const obliquity = toRadians(23.439 - 0.00000036 * days);
  const declination = asin(sin(obliquity) * sin(eclipticLongitude));
  const rightAscension = atan2(
    cos(obliquity) * sin(eclipticLongitude),
    cos(eclipticLongitude),
  );
  const siderealAngle = toRadians(280.46061837 + 360.98564736629 * days + lng);
  const latitude = toRadians(lat);
  return asin(
    sin(latitude) * sin(declination) +
      cos(latitude) * cos(declination) * cos(siderealAngle - rightAscension),
  );
}

/**
 * Returns the first instant from `sunset` at which the sun is below the horizon, up to `solarMidnight`.
 * adhan refines its estimate only once, so on very short nights `sunset` can be hours early.
 */
export function correctPolarSunset(
  sunset: number,
  solarMidnight: number,
  coordinates: Coordinates,
): number {
  if (Math.abs(coordinates.lat) < MIN_CORRECTED_LATITUDE) {
    return sunset;
  }
  let instant = sunset;
  while (
    instant < solarMidnight &&
    getSolarAltitude(instant, coordinates) > SUNSET_ALTITUDE
  ) {
    instant += SEARCH_STEP;
  }
  return instant;
}
