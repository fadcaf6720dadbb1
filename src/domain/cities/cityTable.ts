import type {City} from '../../types/place';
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
 * population. The search indexes are prebuilt, so loading allocates no object per city.
 */
export interface CityTable {
  names: string[];
  /** Degrees multiplied by `COORDINATE_SCALE`. */
  lats: number[];
  lngs: number[];
  /** Indexes into `areas`. */
  areaIds: number[];
  areas: Area[];
  primaryKeys: KeyIndex;
  alternateKeys: KeyIndex;
}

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
    region,
    country,
    countryName,
    zone,
  };
}
