/** Generates `assets/data/cities` from the pinned GeoNames and country-coder packages. */
import {writeFileSync} from 'node:fs';
import {findCountry} from '../../src/domain/cities/borders';
import {
  CITY_ASSETS,
  type Area,
  type CitySearchIndex,
  type CityTable,
} from '../../src/domain/cities/cityTable';
import {buildKeyIndex} from '../../src/domain/cities/keyIndex';
import {readBorders} from './borders';
import {findBoundaryLocalities} from './boundaryLocalities';
import {readGeoNames, readLocalities, type GeoName} from './geonames';
import {createPointColumns} from './pointColumns';
import {
  getAlternateKeys,
  getAreaSearchTerms,
  getPrimaryKeys,
} from './searchTerms';
import {findParentIds, rankCities} from './urbanAreas';

function createArea(city: GeoName): Area {
  const {region, country, countryName, zone} = city;
  const searchTerms = getAreaSearchTerms(city);
  return {region, country, countryName, zone, searchTerms};
}

function writeAsset(path: string, content: object): void {
  writeFileSync(`assets/data/${path}`, `${JSON.stringify(content)}\n`);
}

const localities = readLocalities();
const cities = rankCities(readGeoNames(localities));
const boundaryLocalities = findBoundaryLocalities(localities, cities);
const borders = readBorders(new Set(cities.map(({country}) => country)));
const serializedAreas = cities.map(city => JSON.stringify(createArea(city)));
const uniqueAreas = [...new Set(serializedAreas)];

const table: CityTable = {
  names: cities.map(({name}) => name),
  ...createPointColumns(cities),
  elevationsM: cities.map(({elevationM}) => elevationM),
  populations: cities.map(city => Math.ceil(city.urbanPopulation / 1000)),
  areaIds: serializedAreas.map(area => uniqueAreas.indexOf(area)),
  areas: uniqueAreas.map(area => JSON.parse(area)),
  parentIds: findParentIds(cities),
  localities: {
    ...createPointColumns(boundaryLocalities),
    cityIds: boundaryLocalities.map(({cityId}) => cityId),
  },
  borders,
  borderCountries: Object.fromEntries(
    cities.flatMap(city => {
      const country = findCountry(borders, city);
      return country && country !== city.country ? [[city.id, country]] : [];
    }),
  ),
};
const searchIndex: CitySearchIndex = {
  primaryKeys: buildKeyIndex(cities.map(getPrimaryKeys)),
  alternateKeys: buildKeyIndex(cities.map(getAlternateKeys)),
};

writeAsset(CITY_ASSETS.table, table);
writeAsset(CITY_ASSETS.searchIndex, searchIndex);
