import {buildDirectionsUrl} from '../../domain/mosques/directions';
import {i18n} from '../../locales';
import type {Mosque} from '../../types/mosque';
import type {Coordinates} from '../../types/location';
import type {Core} from '../core';

export type MosqueSearchResult = Mosque[] | 'offline' | 'unavailable';

export interface MosqueService {
  /** Substitutes a label for each empty `name`. Results are not cached. */
  findNearby(origin: Coordinates): Promise<MosqueSearchResult>;
  /** Shows a notice if no installed app handles the URL. */
  openDirections(mosque: Mosque): Promise<void>;
}

export function createMosqueService({device, notices}: Core): MosqueService {
  return {
    async findNearby({lat, lng}) {
      try {
        const mosques = await device.mosqueSearch.find(lat, lng);
        return mosques.map(mosque => ({
          ...mosque,
          name: mosque.name || i18n.t('mosques.unnamed'),
        }));
      } catch (error) {
        device.logError('Searching for mosques', error);
        // `fetch` throws the same error for no connection and an unreachable server.
        return (await device.isOffline()) ? 'offline' : 'unavailable';
      }
    },
    async openDirections(mosque) {
      try {
        await device.openUrl(
          buildDirectionsUrl(mosque, device.directionsUrlFormat),
        );
      } catch (error) {
        device.logError('Opening directions', error);
        notices.show({text: i18n.t('mosques.noMapsApp')});
      }
    },
  };
}
