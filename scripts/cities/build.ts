/** Generates `assets/data/cities` from the pinned GeoNames packages. */
import {writeFileSync} from 'node:fs';
import {
  CITY_ASSETS,
  COORDINATE_SCALE,
  type Area,
  type CitySearchIndex,
  type CityTable,
} from '../../src/domain/cities/cityTable';
import {buildKeyIndex} from '../../src/domain/cities/keyIndex';
import {createSearchKey} from '../../src/domain/cities/searchKey';
import {readGeoNames, type GeoName} from './geonames';
import {getAlternateKeys, getAreaSearchTerms} from './searchTerms';

function createArea(city: GeoName): Area {
  const {region, country, countryName, zone} = city;
  const searchTerms = getAreaSearchTerms(city);
  return {region, country, countryName, zone, searchTerms};
}

function writeAsset(path: string, content: object): void {
  writeFileSync(`assets/data/${path}`, `${JSON.stringify(content)}\n`);
}

const cities = readGeoNames();
const serializedAreas = cities.map(city => JSON.stringify(createArea(city)));
const uniqueAreas = [...new Set(serializedAreas)];

const table: CityTable = {
  names: cities.map(({name}) => name),
  lats: cities.map(({lat}) => Math.round(lat * COORDINATE_SCALE)),
  lngs: cities.map(({lng}) => Math.round(lng * COORDINATE_SCALE)),
  elevationsM: cities.map(({elevationM}) => elevationM),
  populations: cities.map(({population}) => Math.round(population / 1000)),
  areaIds: serializedAreas.map(area => uniqueAreas.indexOf(area)),
  areas: uniqueAreas.map(area => JSON.parse(area)),
};
const searchIndex: CitySearchIndex = {
  primaryKeys: buildKeyIndex(cities.map(({name}) => [createSearchKey(name)])),
  alternateKeys: buildKeyIndex(cities.map(getAlternateKeys)),
};

writeAsset(CITY_ASSETS.table, table);
writeAsset(CITY_ASSETS.searchIndex, searchIndex);
