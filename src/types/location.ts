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

export type LocationError = 'denied' | 'off' | 'timeout';

export interface Fix extends Coordinates {
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface DeviceLocation {
  /** The last good fix; null until there is one. It is never written to storage. */
  fix: Fix | null;
  /** The age of `fix` when this state was published. */
  fixAgeMs: number;
  isLocating: boolean;
  /** The failure of the latest attempt; null while `isLocating`. */
  error: LocationError | null;
}

/** The point from which bearings and distances are measured. */
export interface Origin extends Coordinates, Omit<DeviceLocation, 'fix'> {
  /** `lastKnown` is a fix too old to be `current`; `saved` is a location that the user saved or selected. */
  source: 'current' | 'lastKnown' | 'saved';
  /** The name of the saved location; null for a fix that is far from it. */
  placeName: string | null;
}
