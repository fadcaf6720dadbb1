import type {Coordinates} from './location';

export const SEARCH_RADIUS_M = 5000;
export const MAX_MOSQUE_COUNT = 20;

export interface Mosque extends Coordinates {
  /** OpenStreetMap element type and id, such as `node/123`. */
  placeId: string;
  /** Empty if the element has no name tag. */
  name: string;
  /** Set only if it adds to `name`. */
  englishName?: string;
  /** Empty if the element has no address tags. */
  address: string;
  distanceM: number;
}

export interface MosqueSearch {
  /**
   * Resolves to at most `MAX_MOSQUE_COUNT` mosques, sorted by `distanceM`.
   * Rejects on a network error, a timeout or an incomplete response.
   */
  find(lat: number, lng: number, radiusM?: number): Promise<Mosque[]>;
}
