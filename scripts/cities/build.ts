/** Generates `src/assets/cities/cities.json` from the pinned GeoNames packages. */
import {writeFileSync} from 'node:fs';
import {
  COORDINATE_SCALE,
  type Area,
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

const cities = readGeoNames();
const serializedAreas = cities.map(city => JSON.stringify(createArea(city)));
const uniqueAreas = [...new Set(serializedAreas)];

const table: CityTable = {
  names: cities.map(({name}) => name),
  lats: cities.map(({lat}) => Math.round(lat * COORDINATE_SCALE)),
  lngs: cities.map(({lng}) => Math.round(lng * COORDINATE_SCALE)),
  areaIds: serializedAreas.map(area => uniqueAreas.indexOf(area)),
  areas: uniqueAreas.map(area => JSON.parse(area)),
  primaryKeys: buildKeyIndex(cities.map(({name}) => [createSearchKey(name)])),
  alternateKeys: buildKeyIndex(cities.map(getAlternateKeys)),
};

writeFileSync('src/assets/cities/cities.json', `${JSON.stringify(table)}\n`);
