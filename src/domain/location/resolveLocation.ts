import type {City, Coordinates, SavedLocation} from '../../types/location';
import type {CityTable} from '../cities/cityTable';
import {findNearestCity, findNearestElevationM} from '../cities/nearestCity';
import {formatCoordinates} from './formatCoordinates';

/** A location takes the name and time zone of a city within this distance. */
export const CITY_RADIUS_M = 30_000;
/** The country only selects a suggested method, so rural locations use a more distant city. */
const COUNTRY_RADIUS_M = 250_000;

/** Adds a name, time zone and country to `coordinates`, which are kept unchanged. */
export function resolveLocation(
  table: CityTable,
  coordinates: Coordinates,
  locationSource: SavedLocation['locationSource'],
): SavedLocation {
  const city = findNearestCity(table, coordinates, CITY_RADIUS_M);
  const regionalCity =
    city ?? findNearestCity(table, coordinates, COUNTRY_RADIUS_M);
  return {
    lat: coordinates.lat,
    lng: coordinates.lng,
    placeName: city?.name ?? formatCoordinates(coordinates, 2),
    placeZone: city?.zone ?? null,
    placeCountry: regionalCity?.country ?? null,
    placeElevationM: findNearestElevationM(
      table,
      coordinates,
      COUNTRY_RADIUS_M,
    ),
    locationSource,
  };
}

export function convertCityToLocation(city: City): SavedLocation {
  return {
    lat: city.lat,
    lng: city.lng,
    placeName: city.name,
    placeZone: city.zone,
    placeCountry: city.country,
    placeElevationM: city.elevationM,
    locationSource: 'manual',
  };
}
