import type {City, Coordinates} from '../../types/location';
import {distanceM, getLatitudeBounds} from '../geo';
import {COORDINATE_SCALE, getCity, type CityTable} from './cityTable';

/**
 * GeoNames lists some districts as cities, such as Eminönü in Istanbul. An entry
 * counts as a district of a city in the same area if the location is within
 * `maxDistanceM` of that city and their population ranks differ by `minRankRatio`.
 */
const DISTRICT = {maxDistanceM: 12_000, minRankRatio: 30};

interface Candidate {
  id: number;
  distance: number;
}

function findCitiesInRadius(
  table: CityTable,
  center: Coordinates,
  radiusM: number,
): Candidate[] {
  const {lats} = table;
  const bounds = getLatitudeBounds(center, radiusM);
  const minLat = bounds.minLat * COORDINATE_SCALE;
  const maxLat = bounds.maxLat * COORDINATE_SCALE;
  const candidates: Candidate[] = [];
  for (let id = 0; id < lats.length; id++) {
    if (lats[id] >= minLat && lats[id] <= maxLat) {
      candidates.push({id, distance: distanceM(center, getCity(table, id))});
    }
  }
  return candidates.filter(({distance}) => distance < radiusM);
}

/** Returns the elevation of the nearest entry within `radiusM`, districts included; 0 if there is none. */
export function findNearestElevationM(
  table: CityTable,
  coordinates: Coordinates,
  radiusM: number,
): number {
  const [nearest] = findCitiesInRadius(table, coordinates, radiusM).sort(
    (a, b) => a.distance - b.distance,
  );
  return nearest ? table.elevationsM[nearest.id] : 0;
}

/** Returns the nearest city within `radiusM`, or its parent city if it is a district. */
export function findNearestCity(
  table: CityTable,
  coordinates: Coordinates,
  radiusM: number,
): City | undefined {
  const candidates = findCitiesInRadius(table, coordinates, radiusM);
  if (candidates.length === 0) {
    return undefined;
  }
  const nearest = candidates.reduce((a, b) =>
    b.distance < a.distance ? b : a,
  );
  const parent = candidates.find(
    ({id, distance}) =>
      distance < DISTRICT.maxDistanceM &&
      table.areaIds[id] === table.areaIds[nearest.id] &&
      (id + 1) * DISTRICT.minRankRatio < nearest.id,
  );
  return getCity(table, (parent ?? nearest).id);
}
