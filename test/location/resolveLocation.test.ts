import fc from 'fast-check';
import {readCityTable} from '../../scripts/cities/readCityTable';
import {getCity} from '../../src/domain/cities/cityTable';
import {distanceM} from '../../src/domain/geo';
import {findNearestCity} from '../../src/domain/cities/nearestCity';
import {resolveLocation} from '../../src/domain/location/resolveLocation';
import {LONDON, MID_ATLANTIC, PARIS, PROPERTY_OPTIONS} from './fixtures';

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

test('any location within 25 km of a city resolves to a city within 30 km', () => {
  const offsetArbitrary = fc.double({min: -0.15, max: 0.15, noNaN: true});
  fc.assert(
    fc.property(
      fc.nat(table.names.length - 1),
      offsetArbitrary,
      offsetArbitrary,
      (id, latOffset, lngOffset) => {
        const {lat, lng} = getCity(table, id);
        const location = {lat: lat + latOffset, lng: lng + lngOffset};
        expect(
          distanceM(location, findNearestCity(table, location, 30_000)),
        ).toBeLessThan(30_000);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
