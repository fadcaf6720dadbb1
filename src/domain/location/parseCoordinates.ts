import type {Coordinates} from '../../types/location';
import {toLatinDigits} from '../digits';

export type Axis = keyof Coordinates;

export type CoordinateError =
  | 'missing'
  | 'tooLong'
  | 'invalidFormat'
  | 'ambiguous'
  | 'conflictingFields'
  | 'conflictingSigns'
  | 'minutesOutOfRange'
  | 'wrongAxis'
  | 'outOfRange';

export type CoordinateErrors = Partial<Record<Axis, CoordinateError>>;

export type CoordinateParseResult =
  | {coordinates: Coordinates; errors?: undefined}
  | {coordinates?: undefined; errors: CoordinateErrors};

export const MAX_COORDINATE_LENGTH = 80;

export const AXES = {
  lat: {maxDegrees: 90, positive: 'N', negative: 'S'},
  lng: {maxDegrees: 180, positive: 'E', negative: 'W'},
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
/** Groups: leading hemisphere, sign, degrees, minutes, seconds, trailing hemisphere. */
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([NSEW]?)$`,
);
const SEPARATOR_PATTERN = / ?[,;/] ?| /g;

interface Angle {
  degrees: number;
  minutes: number;
  seconds: number;
  /** `+`, `-` or empty. */
  sign: string;
  /** `N`, `S`, `E`, `W` or empty. */
  hemisphere: string;
}

/** Maps the digits and symbols of other keyboards and map apps to those in `ANGLE_PATTERN`. */
function normalizeInput(input: string): string {
  return toLatinDigits(input)
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, hemisphere => hemisphere[0])
    .replace(/[−–—‐‑－]/g, '-')
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '');
}

function parseAngle(text: string): Angle | undefined {
  const match = ANGLE_PATTERN.exec(text);
  if (!match || (match[1] && match[6])) {
    return undefined;
  }
  const [degrees, minutes, seconds] = match
    .slice(3, 6)
    .map((group = '0') => Number(group.replace(',', '.')));
  return {
    degrees,
    minutes,
    seconds,
    sign: match[2],
    hemisphere: match[1] || match[6],
  };
}

/** Returns no angle for blank `input`, one angle, or a [latitude, longitude] pair. */
function parseField(input: string): Angle[] | CoordinateError {
  if (input.length > MAX_COORDINATE_LENGTH) {
    return 'tooLong';
  }
  const text = normalizeInput(input);
  if (text === '') {
    return [];
  }
  const angle = parseAngle(text);
  if (angle) {
    return [angle];
  }
  // A comma is either a decimal mark or a separator, so exactly one split must parse.
  const pairs = [...text.matchAll(SEPARATOR_PATTERN)].flatMap(separator => {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(
      text.slice(separator.index + separator[0].length),
    );
    return first && second ? [[first, second]] : [];
  });
  if (pairs.length !== 1) {
    return pairs.length === 0 ? 'invalidFormat' : 'ambiguous';
  }
  const [[first, second]] = pairs;
  const isLongitudeFirst = /[EW][NS]/.test(
    first.hemisphere + second.hemisphere,
  );
  return isLongitudeFirst ? [second, first] : [first, second];
}

function convertToDegrees(
  axis: Axis,
  angle: Angle | undefined,
): number | CoordinateError {
  if (!angle) {
    return 'missing';
  }
  const {degrees, minutes, seconds, sign, hemisphere} = angle;
  const {maxDegrees, positive, negative} = AXES[axis];
  if (!['', positive, negative].includes(hemisphere)) {
    return 'wrongAxis';
  }
  if (
    (sign === '-' && hemisphere === positive) ||
    (sign === '+' && hemisphere === negative)
  ) {
    return 'conflictingSigns';
  }
  if (minutes >= 60 || seconds >= 60) {
    return 'minutesOutOfRange';
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > maxDegrees) {
    return 'outOfRange';
  }
  // Subtraction, unlike negation, never produces -0.
  return sign === '-' || hemisphere === negative ? 0 - magnitude : magnitude;
}

function getError(
  result: CoordinateError | number | Angle[],
): CoordinateError | undefined {
  return typeof result === 'string' ? result : undefined;
}

/** Parses the latitude and longitude fields. Either field may contain both coordinates. */
export function parseCoordinates(
  fields: Record<Axis, string>,
): CoordinateParseResult {
  const latAngles = parseField(fields.lat);
  const lngAngles = parseField(fields.lng);
  if (typeof latAngles === 'string' || typeof lngAngles === 'string') {
    return {errors: {lat: getError(latAngles), lng: getError(lngAngles)}};
  }
  const pair = [latAngles, lngAngles].find(angles => angles.length === 2);
  const lat = convertToDegrees('lat', pair?.[0] ?? latAngles[0]);
  const lng = convertToDegrees('lng', pair?.[1] ?? lngAngles[0]);
  const hasConflict =
    (latAngles.length > 0 && convertToDegrees('lat', latAngles[0]) !== lat) ||
    (lngAngles.length > 0 && convertToDegrees('lng', lngAngles.at(-1)) !== lng);
  if (hasConflict) {
    return {
      errors: {[pair === latAngles ? 'lat' : 'lng']: 'conflictingFields'},
    };
  }
  return typeof lat === 'number' && typeof lng === 'number'
    ? {coordinates: {lat, lng}}
    : {errors: {lat: getError(lat), lng: getError(lng)}};
}
