import type {City} from '../../types/location';
import type {KeyIndex} from './keyIndex';

/** The fields shared by all cities of one region and time zone. */
export interface Area extends Pick<
  City,
  'region' | 'country' | 'countryName' | 'zone'
> {
  /** Normalized region and country words, each preceded by a space. */
  searchTerms: string;
}

/**
 * The bundled cities as columns indexed by city id, in descending order of
 * population. Loading it allocates no object per city.
 */
export interface CityTable {
  names: string[];
  /** Degrees multiplied by `COORDINATE_SCALE`. */
  lats: number[];
  lngs: number[];
  elevationsM: number[];
  /** In thousands. */
  populations: number[];
  /** Indexes into `areas`. */
  areaIds: number[];
  areas: Area[];
}

/** A separate asset, because it is three times the size of the table and only the search needs it. */
export interface CitySearchIndex {
  primaryKeys: KeyIndex;
  alternateKeys: KeyIndex;
}

export type SearchableCityTable = CityTable & CitySearchIndex;

/** Paths relative to `assets/data`. */
export const CITY_ASSETS = {
  table: 'cities/table.json',
  searchIndex: 'cities/searchIndex.json',
};

export const COORDINATE_SCALE = 10_000;

export function getArea(table: CityTable, cityId: number): Area {
  return table.areas[table.areaIds[cityId]];
}

export function getCity(table: CityTable, id: number): City {
  const {region, country, countryName, zone} = getArea(table, id);
  return {
    id,
    name: table.names[id],
    lat: table.lats[id] / COORDINATE_SCALE,
    lng: table.lngs[id] / COORDINATE_SCALE,
    elevationM: table.elevationsM[id],
    region,
    country,
    countryName,
    zone,
  };
}
