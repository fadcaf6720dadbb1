import fc from 'fast-check';
import {distanceM} from '../../src/domain/geo';
import {buildDirectionsUrl} from '../../src/domain/mosques/directions';
import {getMapRegion} from '../../src/domain/mosques/mapRegion';
import {
  MAX_ROUNDING_ERROR_M,
  roundCoordinates,
} from '../../src/domain/mosques/roundCoordinates';
import {parseOverpassResponse} from '../../src/services/mosques/overpassResponse';
import {
  anyCoordinates,
  generateDegrees,
  LAT_DEGREES_PER_METER,
  PROPERTY_OPTIONS,
} from '../qibla/fixtures';

const ORIGIN = {lat: 30.04442, lng: 31.23571};

/** Up to 80 points around `ORIGIN`, at densities from a city centre to a rural area. */
const anyNearbyPoints = fc.constantFrom(0.005, 0.02, 0.06).chain(limit =>
  fc.array(
    fc.record({
      lat: generateDegrees(limit).map(offset => ORIGIN.lat + offset),
      lng: generateDegrees(limit).map(offset => ORIGIN.lng + offset),
    }),
    {maxLength: 80, size: 'max'},
  ),
);

function createElement(type: string, metersNorth: number, tags = {}) {
  const lat = ORIGIN.lat + metersNorth * LAT_DEGREES_PER_METER;
  return {type, id: metersNorth, tags, center: {lat, lon: ORIGIN.lng}};
}

function parseElements(elements) {
  return parseOverpassResponse({elements}, ORIGIN, 5000);
}

describe('parseOverpassResponse', () => {
  test('returns the nearest 20 within the radius, sorted by distance', () => {
    fc.assert(
      fc.property(anyNearbyPoints, points => {
        const mosques = parseElements(
          points.map(({lat, lng}, id) => ({type: 'node', id, lat, lon: lng})),
        );
        const expected = points
          .map(point => Math.round(distanceM(ORIGIN, point)))
          .filter(meters => meters <= 5000)
          .sort((a, b) => a - b)
          .slice(0, 20);
        expect(mosques.map(mosque => mosque.distanceM)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('merges the name of a node and the address of its building', () => {
    const mosques = parseElements([
      createElement('way', 500, {'addr:street': 'Nile Street'}),
      createElement('node', 520, {name: 'An-Nur'}),
    ]);
    expect(mosques).toMatchObject([
      {name: 'An-Nur', address: 'Nile Street', distanceM: 500},
    ]);
  });

  test.each([
    ['an-nur', 90, 1],
    ['النور', 8, 1],
    ['Al-Huda', 30, 2],
    ['An-Nur', 400, 2],
  ])(
    'node "An-Nur" and way "%s", %d m apart, give %d result(s)',
    (name, separationM, expectedCount) => {
      const mosques = parseElements([
        createElement('node', 500, {name: 'An-Nur'}),
        createElement('way', 500 + separationM, {name}),
      ]);
      expect(mosques).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['40 Nile Street', 110, 2],
    ['12 Tahrir Street', 110, 2],
    ['Nile Street', 110, 1],
    ['12 nile street, Cairo', 110, 1],
    ['1 Tahrir Street', 10, 1],
  ])(
    'namesakes at 12 Nile Street and %s, %d m apart, give %d result(s)',
    (address, separationM, expectedCount) => {
      const mosques = parseElements([
        createElement('node', 500, {
          name: 'An-Nur',
          'addr:full': '12 Nile Street',
        }),
        createElement('way', 500 + separationM, {
          name: 'An-Nur',
          'addr:full': address,
        }),
      ]);
      expect(mosques).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['مسجد النور', 'An-Nur Mosque'],
    ['An Nur mosque', undefined],
    ['An-Nur Mosque مسجد النور', undefined],
    [undefined, undefined],
  ])('with the name %p, the English name is %p', (name, expected) => {
    const [mosque] = parseElements([
      createElement('node', 500, {name, 'name:en': 'An-Nur Mosque'}),
    ]);
    expect(mosque.englishName).toBe(expected);
  });

  test('keeps two adjacent unnamed buildings separate', () => {
    const elements = [createElement('way', 500), createElement('way', 530)];
    expect(parseElements(elements)).toHaveLength(2);
  });

  test.each([31, 200])(
    'merges a duplicate of the 20th result at a spacing of %d m',
    spacingM => {
      const nodes = Array.from({length: 20}, (_, index) =>
        createElement('node', spacingM * (index + 1)),
      );
      const duplicate = createElement('way', spacingM * 20 + 10, {
        name: 'Last',
      });
      expect(parseElements([...nodes, duplicate]).slice(19)).toMatchObject([
        {name: 'Last', distanceM: spacingM * 20},
      ]);
    },
  );
});

describe('roundCoordinates', () => {
  test('keeps at most three decimals', () => {
    fc.assert(
      fc.property(anyCoordinates, point => {
        const {lat, lng} = roundCoordinates(point);
        expect(`${lat},${lng}`).toMatch(
          /^-?\d+(\.\d{1,3})?,-?\d+(\.\d{1,3})?$/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('displaces a point by less than MAX_ROUNDING_ERROR_M', () => {
    fc.assert(
      fc.property(anyCoordinates, point => {
        const errorM = distanceM(roundCoordinates(point), point);
        expect(errorM).toBeLessThan(MAX_ROUNDING_ERROR_M);
      }),
      {...PROPERTY_OPTIONS, examples: [[{lat: 0.000499, lng: -0.000499}]]},
    );
  });
});

describe('getMapRegion', () => {
  test('is centred on the rounded origin', () => {
    expect(getMapRegion(ORIGIN, [])).toMatchObject({
      latitude: 30.044,
      longitude: 31.236,
    });
  });

  test('contains the origin and every marker', () => {
    fc.assert(
      fc.property(anyNearbyPoints, markers => {
        const region = getMapRegion(ORIGIN, markers);
        const pointsOutside = [ORIGIN, ...markers].filter(
          ({lat, lng}) =>
            Math.abs(lat - region.latitude) >= region.latitudeDelta / 2 ||
            Math.abs(lng - region.longitude) >= region.longitudeDelta / 2,
        );
        expect(pointsOutside).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has a small span across the antimeridian', () => {
    const region = getMapRegion({lat: -16.8, lng: 179.99}, [
      {lat: -16.8, lng: -179.99},
    ]);
    expect(region.longitudeDelta).toBeLessThan(0.1);
  });
});

test('buildDirectionsUrl encodes any name as a single label', () => {
  const urlPattern = /^geo:0,0\?q=51\.500000,0\.000000\(([^()&#?+ ]*)\)$/;
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'grapheme'})), name => {
      const url = buildDirectionsUrl({lat: 51.5, lng: 4e-7, name}, 'geoUri');
      const [, label] = url.match(urlPattern)!;
      expect(decodeURIComponent(label)).toBe(name);
    }),
    PROPERTY_OPTIONS,
  );
});
