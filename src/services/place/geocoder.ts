import type {CityTable} from '../../domain/cities/cityTable';
import {searchCitiesFuzzily} from '../../domain/cities/fuzzySearch';
import {findNearestCity} from '../../domain/cities/nearestCity';
import {searchCitiesByPrefix} from '../../domain/cities/prefixSearch';
import {
  CITY_RADIUS_M,
  resolveLocation,
} from '../../domain/location/resolveLocation';
import type {City, Coordinates, SavedLocation} from '../../types/place';
import type {Unsubscribe} from '../../types/store';

/** Offline geocoding over the bundled city table, which the first call loads. */
export interface Geocoder {
  searchCities(query: string): City[];
  /** Runs the typo-tolerant search in batches, without blocking input. The returned function cancels it. */
  suggestCities(query: string, onResult: (cities: City[]) => void): Unsubscribe;
  findNearbyCity(coordinates: Coordinates): City | undefined;
  resolveLocation(
    coordinates: Coordinates,
    source: SavedLocation['locationSource'],
  ): SavedLocation;
}

/** A lazy `require` keeps the table out of the launch path. */
function loadCityTable(): CityTable {
  return require('../../assets/cities/cities.json');
}

export const geocoder: Geocoder = {
  searchCities: query => searchCitiesByPrefix(loadCityTable(), query),

  suggestCities(query, onResult) {
    const search = searchCitiesFuzzily(loadCityTable(), query);
    let timer = setTimeout(runBatch, 0);
    function runBatch(): void {
      const batch = search.next();
      if (batch.done) {
        onResult(batch.value);
      } else {
        timer = setTimeout(runBatch, 0);
      }
    }
    return () => clearTimeout(timer);
  },

  findNearbyCity: coordinates =>
    findNearestCity(loadCityTable(), coordinates, CITY_RADIUS_M),

  resolveLocation: (coordinates, source) =>
    resolveLocation(loadCityTable(), coordinates, source),
};
