import {
  CITY_ASSETS,
  type CityTable,
  type SearchableCityTable,
} from '../../domain/cities/cityTable';
import {resolveLocation} from '../../domain/location/resolveLocation';
import type {Device} from '../../types/device';
import type {Coordinates, SavedLocation} from '../../types/location';
import {once} from '../once';

/** Offline geocoding. Each asset is read on first use and stays in memory; a failed read rejects. */
export interface Geocoder {
  loadTable(): Promise<CityTable>;
  loadSearchableTable(): Promise<SearchableCityTable>;
  resolveLocation(
    coordinates: Coordinates,
    source: SavedLocation['locationSource'],
  ): Promise<SavedLocation>;
}

export function createGeocoder(device: Device): Geocoder {
  const loadTable = once<CityTable>(async () =>
    JSON.parse(await device.readAsset(CITY_ASSETS.table)),
  );
  const loadSearchableTable = once<SearchableCityTable>(async () => ({
    ...(await loadTable()),
    ...JSON.parse(await device.readAsset(CITY_ASSETS.searchIndex)),
  }));
  return {
    loadTable,
    loadSearchableTable,
    resolveLocation: async (coordinates, source) =>
      resolveLocation(await loadTable(), coordinates, source),
  };
}
