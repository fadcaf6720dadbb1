import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  CITY_ASSETS,
  type CityTable,
  type SearchableCityTable,
} from '../../src/domain/cities/cityTable';

function readAsset(path: string): string {
  return readFileSync(join(__dirname, '../../assets/data', path), 'utf8');
}

/** Reads the bundled table in Node, for scripts, benchmarks and tests. */
export function readCityTable(): CityTable {
  return JSON.parse(readAsset(CITY_ASSETS.table));
}

export function readSearchableCityTable(): SearchableCityTable {
  return {
    ...readCityTable(),
    ...JSON.parse(readAsset(CITY_ASSETS.searchIndex)),
  };
}
