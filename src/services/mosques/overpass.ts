import {
  MAX_ROUNDING_ERROR_M,
  roundCoordinates,
} from '../../domain/mosques/roundCoordinates';
import {SEARCH_RADIUS_M, type MosqueSearch} from '../../types/mosque';
import type {Coordinates} from '../../types/location';
import {parseOverpassResponse} from './overpassResponse';

const TIMEOUT_SECONDS = 10;

interface OverpassConfig {
  url: string;
  /** The public server can reject a generic User-Agent with status 406. */
  userAgent: string;
}

function buildQuery(origin: Coordinates, radiusM: number): string {
  const {lat, lng} = roundCoordinates(origin);
  return (
    `[out:json][timeout:${TIMEOUT_SECONDS}];` +
    'nwr["amenity"="place_of_worship"]["religion"="muslim"]' +
    `(around:${radiusM + MAX_ROUNDING_ERROR_M},${lat},${lng});` +
    // `out` has no limit because Overpass truncates by id, not by distance.
    'out center;'
  );
}

/** Creates an OpenStreetMap client. Each `find` sends one request and never retries. */
export function createOverpassSearch({
  url,
  userAgent,
}: OverpassConfig): MosqueSearch {
  return {
    async find(lat, lng, radiusM = SEARCH_RADIUS_M) {
      const origin = {lat, lng};
      const controller = new AbortController();
      const timeoutId = setTimeout(
        () => controller.abort(),
        TIMEOUT_SECONDS * 1000,
      );
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: {
            'Content-Type': 'application/x-www-form-urlencoded',
            'User-Agent': userAgent,
          },
          body: `data=${encodeURIComponent(buildQuery(origin, radiusM))}`,
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok) {
          throw new Error(`Overpass returned HTTP status ${response.status}`);
        }
        return parseOverpassResponse(await response.json(), origin, radiusM);
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
