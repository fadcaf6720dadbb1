import {Coordinates, Qibla} from 'adhan';
import fc from 'fast-check';
import {formatDistance} from '../../src/components/location/formatDistance';
import {
  getShortestRotation,
  normalizeBearing,
  roundBearing,
} from '../../src/domain/qibla/angles';
import {getDeclination} from '../../src/domain/qibla/declination';
import {getGuidance} from '../../src/domain/qibla/guidance';
import {calculateQibla, KAABA} from '../../src/domain/qibla/qibla';
import {anyCoordinates, generateDegrees, PROPERTY_OPTIONS} from './fixtures';

const TIMESTAMP = Date.parse('2027-01-07T12:00:00Z');
const SINGULAR_POINTS = [
  {lat: 90, lng: 0},
  {lat: -90, lng: 0},
  {lat: 0, lng: 180},
  {lat: -KAABA.lat, lng: KAABA.lng - 180},
];

describe('calculateQibla', () => {
  test.each([
    ['London', 51.5074, -0.1278, 119],
    ['New York', 40.7128, -74.006, 58.5],
    ['Jakarta', -6.2088, 106.8456, 295.2],
    ['Sydney', -33.8688, 151.2093, 277.5],
    ['500 m north of the Kaaba', KAABA.lat + 0.0045, KAABA.lng, 180],
    ['due south of the Kaaba', 0, KAABA.lng, 0],
  ])('returns the bearing from %s', (_name, lat, lng, expected) => {
    expect(roundBearing(calculateQibla({lat, lng})!.bearing)).toBe(expected);
  });

  test('matches adhan except near the Kaaba and its antipode', () => {
    fc.assert(
      fc.property(anyCoordinates, origin => {
        const {bearing, distanceM} = calculateQibla(origin)!;
        fc.pre(distanceM > 50_000 && distanceM < 19_950_000);
        const expected = Qibla(new Coordinates(origin.lat, origin.lng));
        expect(getShortestRotation(bearing, expected)).toBeCloseTo(0, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null at the Kaaba', () => {
    expect(calculateQibla(KAABA)).toBeNull();
  });

  test.each(SINGULAR_POINTS)('is finite at $lat, $lng', origin => {
    expect(Number.isFinite(calculateQibla(origin)!.bearing)).toBe(true);
  });
});

describe('getDeclination', () => {
  test.each([
    ['New York', 40.7128, -74.006, -12.5],
    ['Cape Town', -33.9249, 18.4241, -27],
  ])('returns the declination in %s', (_name, lat, lng, expected) => {
    expect(getDeclination({lat, lng}, TIMESTAMP)).toBeCloseTo(expected, 0);
  });

  test.each(SINGULAR_POINTS)('is finite at $lat, $lng', origin => {
    expect(Number.isFinite(getDeclination(origin, TIMESTAMP))).toBe(true);
  });
});

describe('getShortestRotation', () => {
  test('crosses north in both directions', () => {
    expect(getShortestRotation(359, 1)).toBe(2);
    expect(getShortestRotation(1, 359)).toBe(-2);
  });

  test('reaches the target within 180°', () => {
    const anyAngle = fc.integer({min: -5000, max: 5000});
    fc.assert(
      fc.property(anyAngle, anyAngle, (start, target) => {
        const rotation = getShortestRotation(start, target);
        expect(Math.abs(rotation)).toBeLessThanOrEqual(180);
        expect(normalizeBearing(start + rotation)).toBe(
          normalizeBearing(target),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getGuidance', () => {
  test('converges on the bearing within 180 steps of 1°', () => {
    const stepDegrees = {left: -1, right: 1, facing: 0};
    const anyBearing = generateDegrees(180).map(normalizeBearing);
    fc.assert(
      fc.property(generateDegrees(720), anyBearing, (start, bearing) => {
        let heading = start;
        for (let step = 0; step < 180; step++) {
          heading += stepDegrees[getGuidance(heading, bearing)];
        }
        const error = Math.abs(getShortestRotation(heading, bearing));
        expect(error).toBeLessThanOrEqual(3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [4, 'left', 'left'],
    [4, 'facing', 'facing'],
    [6, 'facing', 'left'],
  ] as const)(
    'at an error of %d°, "%s" becomes "%s"',
    (error, previous, expected) => {
      expect(getGuidance(100 + error, 100, previous)).toBe(expected);
    },
  );
});

test('roundBearing wraps 359.97 to 0', () => {
  expect(roundBearing(359.97)).toBe(0);
});

test.each([
  [0, '10\u00A0m'],
  [347, '350\u00A0m'],
  [996, '1\u00A0km'],
  [1350, '1.4\u00A0km'],
  [99_990, '100\u00A0km'],
  [4_793_800, '4,794\u00A0km'],
])('formatDistance(%d) returns "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
