import type {City} from '../../types/place';
import {getArea, getCity, type CityTable} from './cityTable';
import {getBucket, scanBucket, type KeyIndex} from './keyIndex';
import {tokenizeName} from './searchKey';

export const MAX_CITY_QUERY_LENGTH = 100;
const MAX_RESULTS = 20;

/** Returns ranked ids of the cities that have a key starting with `prefix` and an area matching all `areaTerms`. */
function findCityIds(
  table: CityTable,
  prefix: string,
  areaTerms: string[],
): number[] {
  function findMatches(index: KeyIndex, pattern: string): number[] {
    const cityIds = new Set<number>();
    scanBucket(getBucket(index, prefix), pattern, ({cityId}) => {
      const {searchTerms} = getArea(table, cityId);
      if (areaTerms.every(term => searchTerms.includes(` ${term}`))) {
        cityIds.add(cityId);
      }
      return cityIds.size < MAX_RESULTS;
    });
    return [...cityIds];
  }

  const exactPattern = `|${prefix}|`;
  const prefixPattern = `|${prefix}`;
  const rankedIds = new Set([
    ...findMatches(table.primaryKeys, exactPattern),
    ...[
      ...findMatches(table.primaryKeys, prefixPattern),
      ...findMatches(table.alternateKeys, exactPattern),
    ].sort((a, b) => a - b),
  ]);
  // Prefixes of alternate names are noisy, so they rank last: "Kano" is a prefix of one of New York's.
  if (rankedIds.size < MAX_RESULTS) {
    for (const cityId of findMatches(table.alternateKeys, prefixPattern)) {
      rankedIds.add(cityId);
    }
  }
  return [...rankedIds].slice(0, MAX_RESULTS);
}

/**
 * Returns the cities with a name that starts with `query`, best match first.
 * Trailing words may name a region or country: "hyderabad pakistan", "London, ON".
 */
export function searchCitiesByPrefix(table: CityTable, query: string): City[] {
  if (query.length > MAX_CITY_QUERY_LENGTH) {
    return [];
  }
  const words = tokenizeName(query);
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const cityIds = findCityIds(
      table,
      words.slice(0, nameLength).join(''),
      words.slice(nameLength),
    );
    if (cityIds.length > 0) {
      return cityIds.map(id => getCity(table, id));
    }
  }
  return [];
}
