import NetInfo from '@react-native-community/netinfo';
import {useContext} from 'react';
import {Platform} from 'react-native';
import {getBundleId, getVersion} from 'react-native-device-info';
import {createOverpassSearch} from '../services/mosques/overpass';
import type {MosquesDevice} from '../types/mosquesDevice';
import {MapsKeyContext} from './MapsKeyContext';
import {MosqueMap} from './MosqueMap';

/** The public server has a daily request limit: see docs/releasing.md. */
const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

export function createMosquesDevice(): MosquesDevice {
  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    mosqueSearch: createOverpassSearch({
      url: OVERPASS_URL,
      userAgent: `Fanous/${getVersion()} (${getBundleId()})`,
    }),
    // `refresh` bypasses the cached state, which iOS does not update in the background.
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
    directionsUrlFormat: Platform.OS === 'ios' ? 'appleMaps' : 'geoUri',
    useIsMapAvailable: () => useContext(MapsKeyContext),
    MosqueMap,
  };
}
