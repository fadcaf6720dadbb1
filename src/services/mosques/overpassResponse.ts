import {distanceM, getLatitudeBounds} from '../../domain/geo';
import {
  DUPLICATE_RADIUS_M,
  selectNearestMosques,
} from '../../domain/mosques/nearestMosques';
import {MAX_MOSQUE_COUNT, type Mosque} from '../../types/mosque';
import type {Coordinates} from '../../types/location';

type Tags = Partial<Record<string, string>>;

/** A node has `lat` and `lon`; a way or a relation has `center`. */
interface OverpassElement {
  type: string;
  id: number;
  lat?: number;
  lon?: number;
  center?: {lat: number; lon: number};
  tags?: Tags;
}

export interface OverpassResponse {
  elements?: OverpassElement[];
  /** A runtime error message. If present, `elements` is incomplete. */
  remark?: string;
}

const INITIAL_RADIUS_M = 625;

function joinPresent(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator).trim();
}

function getName(tags: Tags): string {
  return (tags.name?.trim() || tags['name:en'] || tags['name:ar'] || '').trim();
}

function getAddress(tags: Tags): string {
  const street = tags['addr:street'];
  const streetLine =
    street && joinPresent([tags['addr:housenumber'], street], ' ');
  return (
    tags['addr:full'] ?? joinPresent([streetLine, tags['addr:city']], ', ')
  );
}

function listMosquesWithin(
  elements: OverpassElement[],
  origin: Coordinates,
  radiusM: number,
): Mosque[] {
  const {minLat, maxLat} = getLatitudeBounds(origin, radiusM);
  const mosques: Mosque[] = [];
  for (const element of elements) {
    const {lat, lon: lng} = element.center ?? element;
    if (
      lat === undefined ||
      lng === undefined ||
      lat < minLat ||
      lat > maxLat
    ) {
      continue;
    }
    const elementDistanceM = distanceM(origin, {lat, lng});
    if (elementDistanceM <= radiusM) {
      const {type, id, tags = {}} = element;
      mosques.push({
        placeId: `${type}/${id}`,
        name: getName(tags),
        address: getAddress(tags),
        lat,
        lng,
        distanceM: Math.round(elementDistanceM),
      });
    }
  }
  return mosques;
}

/**
 * Returns the nearest distinct mosques within `radiusM` of `origin`.
 * Throws if the response has a `remark` or no `elements` array.
 */
export function parseOverpassResponse(
  {elements, remark}: OverpassResponse,
  origin: Coordinates,
  radiusM: number,
): Mosque[] {
  if (remark) {
    throw new Error(`Overpass response has remark "${remark}"`);
  }
  if (!Array.isArray(elements)) {
    throw new Error('Overpass response has no "elements" array');
  }
  // A dense city returns thousands of elements, and a small radius already fills the list.
  for (let innerM = INITIAL_RADIUS_M; innerM < radiusM; innerM *= 2) {
    const mosques = selectNearestMosques(
      listMosquesWithin(elements, origin, innerM),
    );
    const last = mosques.at(MAX_MOSQUE_COUNT - 1);
    if (last && last.distanceM + DUPLICATE_RADIUS_M.equalNames < innerM) {
      return mosques;
    }
  }
  return selectNearestMosques(listMosquesWithin(elements, origin, radiusM));
}
