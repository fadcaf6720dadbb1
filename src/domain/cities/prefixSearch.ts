import type {City} from '../../types/location';
import {matchesArea, splitQuery, type QuerySplit} from './cityQuery';
import {getCity, type SearchableCityTable} from './cityTable';
import {getBucket, scanBucket, type KeyIndex} from './keyIndex';

const MAX_RESULTS = 20;

/** Returns ranked ids of the cities that have a key starting with `nameKey` and an area matching all `areaTerms`. */
function findCityIds(
  table: SearchableCityTable,
  {nameKey, areaTerms}: QuerySplit,
): number[] {
  function findMatches(index: KeyIndex, pattern: string): number[] {
    const cityIds = new Set<number>();
    scanBucket(getBucket(index, nameKey), pattern, ({cityId}) => {
      if (matchesArea(table, cityId, areaTerms)) {
        cityIds.add(cityId);
      }
      return cityIds.size < MAX_RESULTS;
    });
    return [...cityIds];
  }

  const exactPattern = `|${nameKey}|`;
  const prefixPattern = `|${nameKey}`;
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
export function searchCitiesByPrefix(
  table: SearchableCityTable,
  query: string,
): City[] {
  for (const split of splitQuery(query)) {
    const cityIds = findCityIds(table, split);
    if (cityIds.length > 0) {
      return cityIds.map(id => getCity(table, id));
    }
  }
  return [];
}
