import {findMatchedLocation} from '../../domain/times/matchedLocations';
import {
  matchedLocationsSchema,
  NO_MOSQUE_OFFSETS,
  type MatchedLocation,
  type MosqueOffsets,
} from '../../types/prayerOffsets';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {deriveStore} from '../store';

/** Every location at which the user has used "Match my mosque". */
export interface MosqueOffsetsService extends Store<MatchedLocation[]> {
  /** Changes the offsets of the saved location, and resolves to whether they reached storage. */
  updateOffsets(change: Partial<MosqueOffsets>): Promise<boolean>;
}

export function openMosqueOffsets({
  settings,
  storage,
}: Core): MosqueOffsetsService {
  const record = storage.openRecord({
    key: 'mosqueOffsets',
    schema: matchedLocationsSchema,
    merge: ({locations}, restored) => ({
      locations: [
        ...locations,
        ...restored.locations.filter(
          entry => !findMatchedLocation(locations, entry),
        ),
      ],
    }),
  });
  return {
    ...deriveStore(record, ({locations}) => locations),
    updateOffsets(change) {
      const {lat, lng, placeName} = settings.get();
      if (lat === null || lng === null) {
        throw new Error('updateOffsets requires settings.lat and settings.lng');
      }
      const {locations} = record.get();
      const existing = findMatchedLocation(locations, {lat, lng, placeName});
      const offsets = {...NO_MOSQUE_OFFSETS, ...existing?.offsets, ...change};
      return record.update({
        locations: [
          ...locations.filter(entry => entry !== existing),
          {lat, lng, placeName, ...existing, offsets},
        ],
      });
    },
  };
}
