import type {City, Coordinates, SavedLocation} from '../../types/location';
import {findCountry} from '../cities/borders';
import type {CityTable} from '../cities/cityTable';
import {findEnclosingCity, findNearestCity} from '../cities/nearestCity';
import {formatCoordinates} from './formatCoordinates';

/** A location with no city within this distance counts as being at sea level. */
const ELEVATION_RADIUS_M = 250_000;

/** Adds a name, time zone, country and elevation to `coordinates`, which are kept unchanged. */
export function resolveLocation(
  table: CityTable,
  coordinates: Coordinates,
  locationSource: SavedLocation['locationSource'],
): SavedLocation {
  const city = findEnclosingCity(table, coordinates);
  const nearestCity = findNearestCity(table, coordinates, ELEVATION_RADIUS_M);
  return {
    lat: coordinates.lat,
    lng: coordinates.lng,
    placeName: city?.name ?? formatCoordinates(coordinates, 2),
    placeZone: city?.zone ?? null,
    placeCountry:
      city?.country ??
      findCountry(table.borders, coordinates) ??
      nearestCity?.country ??
      null,
    placeElevationM: nearestCity?.elevationM ?? 0,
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
