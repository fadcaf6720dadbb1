import type {City} from '../../types/location';
import {matchesArea, splitQuery, type QuerySplit} from './cityQuery';
import {getCity, type SearchableCityTable} from './cityTable';
import {getBucket, scanBucket, type KeyIndex} from './keyIndex';

const MAX_RESULTS = 20;

/** A city's score is its population times the weight of its best match, so "Bath" outranks the larger Bathinda. */
const MATCH_WEIGHTS = {
  primaryName: 1,
  alternateName: 0.1,
  primaryPrefix: 0.01,
  // These are noisy, so they rank last: "Kano" is a prefix of one of New York's names.
  alternatePrefix: 0,
};

/** Returns ranked ids of the cities that have a key starting with `nameKey` and an area matching all `areaTerms`. */
function findCityIds(
  table: SearchableCityTable,
  {nameKey, areaTerms}: QuerySplit,
): number[] {
  const scores = new Map<number, number>();
  function addMatches(index: KeyIndex, pattern: string, weight: number): void {
    const maxSize = scores.size + MAX_RESULTS;
    scanBucket(getBucket(index, nameKey), pattern, ({cityId}) => {
      if (!scores.has(cityId) && matchesArea(table, cityId, areaTerms)) {
        scores.set(cityId, table.populations[cityId] * weight);
      }
      return scores.size < maxSize;
    });
  }

  const {primaryKeys, alternateKeys} = table;
  addMatches(primaryKeys, `|${nameKey}|`, MATCH_WEIGHTS.primaryName);
  addMatches(alternateKeys, `|${nameKey}|`, MATCH_WEIGHTS.alternateName);
  addMatches(primaryKeys, `|${nameKey}`, MATCH_WEIGHTS.primaryPrefix);
  if (scores.size < MAX_RESULTS) {
    addMatches(alternateKeys, `|${nameKey}`, MATCH_WEIGHTS.alternatePrefix);
  }
  return [...scores]
    .sort(([idA, scoreA], [idB, scoreB]) => scoreB - scoreA || idA - idB)
    .slice(0, MAX_RESULTS)
    .map(([cityId]) => cityId);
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
