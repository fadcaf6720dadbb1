import type {Settings} from './settings';

/** In degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface City extends Coordinates {
  /** Index in the bundled list, which is sorted by descending population. Not stable across releases. */
  id: number;
  name: string;
  /** Empty if the source data has no region for the city. */
  region: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  countryName: string;
  /** IANA time zone name. */
  zone: string;
  /** Metres above sea level; negative below it. */
  elevationM: number;
}

/** The settings that define the location for which prayer times are calculated. */
export type SavedLocation = Coordinates &
  Pick<
    Settings,
    'placeName' | 'placeZone' | 'placeCountry' | 'locationSource'
  > & {placeElevationM: number};

export type NamedLocation = Coordinates &
  Pick<Settings, 'placeName' | 'locationSource'>;
