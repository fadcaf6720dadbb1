import type {Settings} from './settings';

/** In degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface City extends Coordinates {
  /** Its position in the bundled list, which runs from the largest city down. Never stored. */
  id: number;
  name: string;
  /** Empty where the list names none. */
  region: string;
  /** ISO code. */
  country: string;
  countryName: string;
  zone: string;
}

/** The settings that say where times are worked out for. */
export type Place = Coordinates &
  Pick<Settings, 'placeName' | 'placeZone' | 'placeCountry' | 'locationSource'>;
