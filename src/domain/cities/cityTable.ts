import type {City, Coordinates} from '../../types/location';
import type {KeyIndex} from './keyIndex';

/** The fields shared by all cities of one region and time zone. */
export interface Area extends Pick<
  City,
  'region' | 'country' | 'countryName' | 'zone'
> {
  /** Normalized region and country words, each preceded by a space. */
  searchTerms: string;
}

/** Points as two columns, in degrees multiplied by `COORDINATE_SCALE`. */
export interface PointColumns {
  lats: number[];
  lngs: number[];
}

export interface CountryPolygon {
  country: string;
  /** The outline, then any holes. Each ring ends with its first point. */
  rings: PointColumns[];
}

/**
 * The bundled cities as columns indexed by city id, in descending order of
 * `populations`. Loading it allocates no object per city.
 */
export interface CityTable extends PointColumns {
  names: string[];
  elevationsM: number[];
  /** In thousands, suburbs included. */
  populations: number[];
  /** Indexes into `areas`. */
  areaIds: number[];
  areas: Area[];
  /** The id of the enclosing city, for entries that are districts, such as Eminönü in Istanbul. */
  parentIds: Partial<Record<number, number>>;
  /** Neighbourhoods that mark the boundary between adjacent cities, with the city of each. */
  localities: PointColumns & {cityIds: number[]};
  borders: CountryPolygon[];
  /** The country that `borders` gives, for the few cities where GeoNames differs: border towns and disputed areas. */
  borderCountries: Partial<Record<number, string>>;
}

/** A separate asset, because it is larger than the table and only the search needs it. */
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

export function getPoint(
  {lats, lngs}: PointColumns,
  index: number,
): Coordinates {
  return {
    lat: lats[index] / COORDINATE_SCALE,
    lng: lngs[index] / COORDINATE_SCALE,
  };
}

export function getArea(table: CityTable, cityId: number): Area {
  return table.areas[table.areaIds[cityId]];
}

export function getCity(table: CityTable, id: number): City {
  const {region, country, countryName, zone} = getArea(table, id);
  return {
    id,
    name: table.names[id],
    ...getPoint(table, id),
    elevationM: table.elevationsM[id],
    region,
    country,
    countryName,
    zone,
  };
}
