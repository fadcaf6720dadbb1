import type {QiblaDevice} from '../../src/types/qiblaDevice';
import {createCompass, type CompassStandIn} from './compass';
import {createMosqueSearch, type MosqueSearchStandIn} from './mosqueSearch';
import {MosqueMapStandIn} from './MosqueMapStandIn';
import type {World} from './world';

export interface QiblaStandIns extends QiblaDevice {
  compass: CompassStandIn;
  mosqueSearch: MosqueSearchStandIn;
}

export function createQiblaStandIns(world: World): QiblaStandIns {
  return {
    compass: createCompass(world),
    mosqueSearch: createMosqueSearch(world),
    isOffline: async () => world.switches.get().mosques === 'offline',
    directionsUrlFormat: 'geoUri',
    useIsMapAvailable: () => true,
    MosqueMap: MosqueMapStandIn,
  };
}
