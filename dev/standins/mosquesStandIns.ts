import type {MosquesDevice} from '../../src/types/mosquesDevice';
import {createMosqueSearch, type MosqueSearchStandIn} from './mosqueSearch';
import {MosqueMapStandIn} from './MosqueMapStandIn';
import type {World} from './world';

export interface MosquesStandIns extends MosquesDevice {
  mosqueSearch: MosqueSearchStandIn;
}

export function createMosquesStandIns(world: World): MosquesStandIns {
  return {
    mosqueSearch: createMosqueSearch(world),
    isOffline: async () => world.switches.get().mosques === 'offline',
    directionsUrlFormat: 'geoUri',
    useIsMapAvailable: () => true,
    MosqueMap: MosqueMapStandIn,
  };
}
