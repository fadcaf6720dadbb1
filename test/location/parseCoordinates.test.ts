import fc from 'fast-check';
import {formatCoordinates} from '../../src/domain/location/formatCoordinates';
import {parseCoordinates} from '../../src/domain/location/parseCoordinates';
import {coordinatesArbitrary, LONDON, PROPERTY_OPTIONS} from './fixtures';

describe('coordinate input', () => {
  test.each([
    ['51,5074', 51.5074],
    ['−0.1278', -0.1278],
    ['٥١٫٥', 51.5],
    ['۳۵٫۷', 35.7],
    ['\u200f-٣٣٫٩', -33.9],
    ['51.5° N', 51.5],
    ['  33.9 south ', -33.9],
    ['s33.9', -33.9],
    ['-33.9 S', -33.9],
    ['51°30′', 51.5],
    ['21°22’30”N', 21.375],
    ['+.5', 0.5],
    ['-0', 0],
    ['90', 90],
  ])('parses the latitude %p as %p', (input, expectedLat) => {
    expect(parseCoordinates({lat: input, lng: '10'})).toEqual({
      coordinates: {lat: expectedLat, lng: 10},
    });
  });

  describe.each(['lat', 'lng'])(
    'with both coordinates in the %s field',
    field => {
      test.each([
        '51.5074, -0.1278',
        '51.5074,−0.1278',
        '51,5074 -0,1278',
        '51,5074, -0,1278',
        '(51.5074; -0.1278)\n',
        '51.5074° N, 0.1278° W',
        '0.1278W 51.5074N',
        '٥١٫٥٠٧٤، -٠٫١٢٧٨',
      ])('parses %p', input => {
        expect(parseCoordinates({lat: '', lng: '', [field]: input})).toEqual({
          coordinates: LONDON,
        });
      });
    },
  );

  test('accepts the same pair in both fields', () => {
    const pair = '51.5074, -0.1278';
    expect(parseCoordinates({lat: pair, lng: pair})).toEqual({
      coordinates: LONDON,
    });
  });

  test.each([
    ['91', '0', {lat: 'outOfRange'}],
    ['0', '-180.01', {lng: 'outOfRange'}],
    ['', ' ', {lat: 'missing', lng: 'missing'}],
    ['51,5', '', {lng: 'missing'}],
    ['London', '0', {lat: 'invalidFormat'}],
    ['1e1', '0x10', {lat: 'invalidFormat', lng: 'invalidFormat'}],
    ['51.5.1', '0', {lat: 'invalidFormat'}],
    ['51,5,7', '', {lat: 'ambiguous'}],
    ['51.5, -0.1', '39.8', {lat: 'conflictingFields'}],
    ['21.4', '51.5, -0.1', {lng: 'conflictingFields'}],
    ['-51.5 N', '0', {lat: 'conflictingSigns'}],
    ["51°60'", '0', {lat: 'minutesOutOfRange'}],
    ['0.1 W', '51.5 N', {lat: 'wrongAxis', lng: 'wrongAxis'}],
  ])(
    'rejects latitude %p and longitude %p with %j',
    (lat, lng, expectedErrors) => {
      expect(parseCoordinates({lat, lng})).toEqual({errors: expectedErrors});
    },
  );

  test('rejects input above the length limit', () => {
    expect(parseCoordinates({lat: '1,'.repeat(500_000), lng: '0'})).toEqual({
      errors: {lat: 'tooLong'},
    });
  });
});

test('formatted coordinates parse to the original value', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.constantFrom('.', ',', '٫'),
      (coordinates, decimalMark) => {
        const input = formatCoordinates(coordinates).replaceAll(
          '.',
          decimalMark,
        );
        expect(parseCoordinates({lat: input, lng: ''})).toEqual({coordinates});
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('any input yields either in-range coordinates or an error', () => {
  const inputArbitrary = fc.string({
    unit: fc.constantFrom(...'0123456789.,- °\'"NSEW٥'),
    maxLength: 6,
  });
  fc.assert(
    fc.property(inputArbitrary, inputArbitrary, (lat, lng) => {
      const {coordinates, errors} = parseCoordinates({lat, lng});
      const isValid = coordinates
        ? Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
        : Boolean(errors.lat ?? errors.lng);
      expect(isValid).toBe(true);
    }),
    {...PROPERTY_OPTIONS, numRuns: 2000},
  );
});
