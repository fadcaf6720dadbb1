import type {City, Coordinates} from '../../types/location';
import {distanceM, getLatitudeBounds} from '../geo';
import {findCountry} from './borders';
import {
  COORDINATE_SCALE,
  getArea,
  getCity,
  getPoint,
  type CityTable,
  type PointColumns,
} from './cityTable';

/** A location belongs to a city only within this distance of its centre, a district or a locality. */
export const CITY_RADIUS_M = 30_000;

interface Candidate {
  cityId: number;
  distance: number;
}

function findCandidates(
  points: PointColumns & {cityIds?: number[]},
  center: Coordinates,
  radiusM: number,
): Candidate[] {
  const {lats, cityIds} = points;
  const bounds = getLatitudeBounds(center, radiusM);
  const minLat = bounds.minLat * COORDINATE_SCALE;
  const maxLat = bounds.maxLat * COORDINATE_SCALE;
  const candidates: Candidate[] = [];
  for (let index = 0; index < lats.length; index++) {
    if (lats[index] >= minLat && lats[index] <= maxLat) {
      candidates.push({
        cityId: cityIds?.[index] ?? index,
        distance: distanceM(center, getPoint(points, index)),
      });
    }
  }
  return candidates.filter(({distance}) => distance < radiusM);
}

function sortByDistance(candidates: Candidate[]): number[] {
  return candidates
    .sort((a, b) => a.distance - b.distance)
    .map(({cityId}) => cityId);
}

/** Returns the nearest entry within `radiusM`, which may be a district or across a border. */
export function findNearestCity(
  table: CityTable,
  coordinates: Coordinates,
  radiusM: number,
): City | undefined {
  const cityId = sortByDistance(findCandidates(table, coordinates, radiusM)).at(
    0,
  );
  return cityId === undefined ? undefined : getCity(table, cityId);
}

/** Returns the city of the nearest centre, district or locality on the same side of any border. */
export function findEnclosingCity(
  table: CityTable,
  coordinates: Coordinates,
): City | undefined {
  const country = findCountry(table.borders, coordinates);
  const cityId = sortByDistance([
    ...findCandidates(table, coordinates, CITY_RADIUS_M),
    ...findCandidates(table.localities, coordinates, CITY_RADIUS_M),
  ]).find(
    id =>
      country === undefined ||
      country === getArea(table, id).country ||
      country === table.borderCountries[id],
  );
  return cityId === undefined
    ? undefined
    : getCity(table, table.parentIds[cityId] ?? cityId);
}
