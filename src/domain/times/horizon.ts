import type {Coordinates} from '../../types/location';
import {DAY, SECOND} from '../calendar/dates';
import {toRadians} from '../geo';

const SUNSET_ALTITUDE = toRadians(-50 / 60);
/** The error of `getSolarPosition`. */
const ALTITUDE_TOLERANCE = toRadians(0.01);
/** The dip of the horizon, with refraction, per square root of the observer's height in metres. */
const DIP_PER_ROOT_METRE = toRadians(0.0293);
const J2000 = Date.UTC(2000, 0, 1, 12);

const {acos, asin, atan2, cos, sin} = Math;

/** In radians, by the Astronomical Almanac's low-precision formulas. */
function getSolarPosition(instant: number): {
  declination: number;
  greenwichHourAngle: number;
} {
  const days = (instant - J2000) / DAY;
  const meanAnomaly = toRadians(357.529 + 0.98560028 * days);
  const eclipticLongitude = toRadians(
    280.459 +
      0.98564736 * days +
      1.915 * sin(meanAnomaly) +
      0.02 * sin(2 * meanAnomaly),
  );
  const obliquity = toRadians(23.439 - 0.00000036 * days);
  const rightAscension = atan2(
    cos(obliquity) * sin(eclipticLongitude),
    cos(eclipticLongitude),
  );
  const siderealAngle = toRadians(280.46061837 + 360.98564736629 * days);
  return {
    declination: asin(sin(obliquity) * sin(eclipticLongitude)),
    greenwichHourAngle: siderealAngle - rightAscension,
  };
}

function getSolarAltitude(instant: number, {lat, lng}: Coordinates): number {
  const {declination, greenwichHourAngle} = getSolarPosition(instant);
  const latitude = toRadians(lat);
  const hourAngle = greenwichHourAngle + toRadians(lng);
  return asin(
    sin(latitude) * sin(declination) +
      cos(latitude) * cos(declination) * cos(hourAngle),
  );
}

/**
 * Finds the sunset between `solarNoon` and the next solar midnight by bisection; NaN if there is none.
 * A sun that comes within `ALTITUDE_TOLERANCE` of setting counts as setting at midnight.
 */
export function findSunset(solarNoon: number, location: Coordinates): number {
  let before = solarNoon;
  let after = solarNoon + DAY / 2;
  if (
    getSolarAltitude(before, location) <= SUNSET_ALTITUDE ||
    getSolarAltitude(after, location) > SUNSET_ALTITUDE + ALTITUDE_TOLERANCE
  ) {
    return NaN;
  }
  while (after - before > SECOND) {
    const middle = Math.round((before + after) / 2);
    if (getSolarAltitude(middle, location) > SUNSET_ALTITUDE) {
      before = middle;
    } else {
      after = middle;
    }
  }
  return after;
}

/** Returns how many milliseconds later the sun sets, and earlier it rises, at `elevationM` than at sea level. */
export function getElevationDelay(
  solarNoon: number,
  {lat, elevationM}: {lat: number; elevationM: number},
): number {
  if (elevationM <= 0) {
    return 0;
  }
  const {declination} = getSolarPosition(solarNoon);
  const latitude = toRadians(lat);
  const getHourAngle = (altitude: number): number => {
    const cosine =
      (sin(altitude) - sin(latitude) * sin(declination)) /
      (cos(latitude) * cos(declination));
    return acos(Math.min(1, Math.max(-1, cosine)));
  };
  const dip = DIP_PER_ROOT_METRE * Math.sqrt(elevationM);
  const angle =
    getHourAngle(SUNSET_ALTITUDE - dip) - getHourAngle(SUNSET_ALTITUDE);
  return (angle / (2 * Math.PI)) * DAY;
}
