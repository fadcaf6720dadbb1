import {distanceM} from '../../domain/geo';
import {selectNearestMosques} from '../../domain/mosques/nearestMosques';
import type {Mosque} from '../../types/mosque';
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

function parseElement(element: OverpassElement, origin: Coordinates): Mosque[] {
  const {type, id, center, tags = {}} = element;
  const {lat, lon: lng} = center ?? element;
  if (lat === undefined || lng === undefined) {
    return [];
  }
  return [
    {
      placeId: `${type}/${id}`,
      name: getName(tags),
      englishName: tags['name:en']?.trim(),
      address: getAddress(tags),
      lat,
      lng,
      distanceM: Math.round(distanceM(origin, {lat, lng})),
    },
  ];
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
  return selectNearestMosques(
    elements
      .flatMap(element => parseElement(element, origin))
      .filter(mosque => mosque.distanceM <= radiusM),
  );
}
