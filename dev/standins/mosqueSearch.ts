import {parseOverpassResponse} from '../../src/services/mosques/overpassResponse';
import {SEARCH_RADIUS_M, type MosqueSearch} from '../../src/types/mosque';
import type {Coordinates} from '../../src/types/location';
import type {World} from './world';

export interface MosqueSearchStandIn extends MosqueSearch {
  /** The coordinates of each `find` call, in call order. */
  requests: Coordinates[];
}

type SampleMosque = [
  latOffset: number,
  lngOffset: number,
  name?: string,
  address?: string,
  englishName?: string,
];

const SAMPLE_MOSQUES: SampleMosque[] = [
  [0.003, 0.004, 'Central Mosque', '12 Market Street'],
  [-0.006, -0.009, 'Masjid an-Nur', '48 Station Road'],
  [0.009, -0.015, 'مسجد الرحمة', undefined, 'Ar-Rahmah Mosque'],
  [-0.011, 0.019, 'Islamic Centre & Library (East Hall)', '3 Orchard Lane'],
  [0.016, 0.027],
  [-0.018, -0.033, 'Riverside Jamia Masjid', '201 Bridge Road'],
];

/** Creates a search that returns `SAMPLE_MOSQUES` around any origin, unless the `mosques` switch is set. */
export function createMosqueSearch({switches}: World): MosqueSearchStandIn {
  const requests: Coordinates[] = [];
  return {
    requests,
    async find(lat, lng, radiusM = SEARCH_RADIUS_M) {
      requests.push({lat, lng});
      const mode = switches.get().mosques;
      if (mode === 'offline' || mode === 'refused') {
        throw new Error(`Simulated search failure: mosques=${mode}`);
      }
      if (mode === 'empty') {
        return [];
      }
      const elements = SAMPLE_MOSQUES.map(
        ([latOffset, lngOffset, name, address, englishName], index) => ({
          type: 'node',
          id: index,
          lat: lat + latOffset,
          lon: lng + lngOffset,
          tags: {name, 'name:en': englishName, 'addr:full': address},
        }),
      );
      return parseOverpassResponse({elements}, {lat, lng}, radiusM);
    },
  };
}
