import fc from 'fast-check';
import {readCityTable} from '../../scripts/cities/readCityTable';
import {getCity} from '../../src/domain/cities/cityTable';
import {distanceM} from '../../src/domain/geo';
import {resolveLocation} from '../../src/domain/location/resolveLocation';
import {locationSettingsSchema} from '../../src/types/locationSettings';
import {
  coordinatesArbitrary,
  LONDON,
  MID_ATLANTIC,
  PARIS,
  PROPERTY_OPTIONS,
} from './fixtures';

const table = readCityTable();

test('London is 343.6 km from Paris', () => {
  expect(distanceM(LONDON, PARIS) / 1000).toBeCloseTo(343.6, 0);
});

test('distances are continuous across the antimeridian', () => {
  expect(
    distanceM({lat: 0, lng: 179.95}, {lat: 0, lng: -179.95}) / 1000,
  ).toBeCloseTo(11.1, 1);
});

test('a location keeps its coordinates and takes the name, zone and country of the nearest city', () => {
  expect(resolveLocation(table, LONDON, 'gps')).toEqual({
    ...LONDON,
    placeName: 'London',
    placeZone: 'Europe/London',
    placeCountry: 'GB',
    placeElevationM: 25,
    locationSource: 'gps',
  });
});

test.each([
  ['Istanbul', 41.0082, 28.9784],
  ['Dhaka', 23.8103, 90.4125],
])(
  'a location in a district of %s takes the name of the city',
  (expectedName, lat, lng) => {
    expect(resolveLocation(table, {lat, lng}, 'gps').placeName).toBe(
      expectedName,
    );
  },
);

test.each([
  ['Punggol', 'SG', 1.4043, 103.902],
  ['Tuas', 'SG', 1.32, 103.65],
  ['Puteri Harbour', 'MY', 1.418, 103.657],
  ['Hili, Al Ain', 'AE', 24.29, 55.77],
  ['Al Buraimi', 'OM', 24.26, 55.79],
  ['Beni Ansar', 'MA', 35.26, -2.93],
  ['San Ysidro', 'US', 32.555, -117.05],
  ['Port du Rhin, Strasbourg', 'FR', 48.573, 7.79],
  ['Nusaybin', 'TR', 37.075, 41.215],
  ['the Sahara, 250 km from any city', 'DZ', 23, 3],
])('%s is in the country %s', (_, expectedCountry, lat, lng) => {
  expect(resolveLocation(table, {lat, lng}, 'gps').placeCountry).toBe(
    expectedCountry,
  );
});

test.each([
  ['Punggol', 'Singapore', 1.4043, 103.902],
  ['Deira', 'Dubai', 25.27, 55.297],
  ['Mirdif', 'Dubai', 25.22, 55.42],
  ['Al Majaz', 'Sharjah', 25.325, 55.385],
  ['Muwaileh', 'Sharjah', 25.3, 55.45],
  ['Cakung', 'Jakarta', -6.185, 106.94],
  ['Taman Tun Dr Ismail', 'Kuala Lumpur', 3.14, 101.63],
  ['Aurelio', 'Rome', 41.9, 12.43],
])(
  '%s belongs to %s, not to the adjacent city',
  (_, expectedName, lat, lng) => {
    expect(resolveLocation(table, {lat, lng}, 'gps').placeName).toBe(
      expectedName,
    );
  },
);

test('a city next to a larger city keeps its own name', () => {
  expect(
    resolveLocation(table, {lat: 42.3223, lng: -83.1763}, 'gps').placeName,
  ).toBe('Dearborn');
});

test('a rural location is named by its coordinates and still has a country', () => {
  expect(resolveLocation(table, {lat: 25.5, lng: 47.5}, 'gps')).toMatchObject({
    placeName: '25.50°\u00a0N, 47.50°\u00a0E',
    placeZone: null,
    placeCountry: 'SA',
  });
});

test('a location in the ocean has no country', () => {
  expect(resolveLocation(table, MID_ATLANTIC, 'gps').placeCountry).toBeNull();
});

test('the coordinates of any city resolve to its own country and elevation', () => {
  const disputedIds = Object.keys(table.borderCountries).map(id => [
    Number(id),
  ]);
  fc.assert(
    fc.property(fc.nat(table.names.length - 1), id => {
      const city = getCity(table, id);
      expect(resolveLocation(table, city, 'gps')).toMatchObject({
        placeCountry: city.country,
        placeElevationM: city.elevationM,
      });
    }),
    {...PROPERTY_OPTIONS, examples: disputedIds},
  );
});

test('any coordinates resolve to a location that the settings schema keeps whole', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      const location = resolveLocation(table, coordinates, 'manual');
      expect(locationSettingsSchema.parse(location)).toMatchObject(location);
    }),
    PROPERTY_OPTIONS,
  );
});
