import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {useContext} from 'react';
import {Platform} from 'react-native';
import {getBundleId, getVersion} from 'react-native-device-info';
import {createOverpassSearch} from '../services/mosques/overpass';
import type {MosquesDevice} from '../types/mosquesDevice';
import {MapsKeyContext} from './MapsKeyContext';
import {MosqueMap} from './MosqueMap';

/** The public server has a daily request limit: see docs/releasing.md. */
const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

let pendingRefresh: Promise<NetInfoState> | undefined;

/**
 * `refresh` bypasses the cached state, which iOS does not update in the background.
 * Concurrent checks share one call, because a call made just as another finishes never resolves.
 */
async function isOffline(): Promise<boolean> {
  pendingRefresh ??= NetInfo.refresh().finally(() => {
    pendingRefresh = undefined;
  });
  return (await pendingRefresh).isConnected === false;
}

export function createMosquesDevice(): MosquesDevice {
  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    mosqueSearch: createOverpassSearch({
      url: OVERPASS_URL,
      userAgent: `Fanous/${getVersion()} (${getBundleId()})`,
    }),
    isOffline,
    directionsUrlFormat: Platform.OS === 'ios' ? 'appleMaps' : 'geoUri',
    useIsMapAvailable: () => useContext(MapsKeyContext),
    MosqueMap,
  };
}
