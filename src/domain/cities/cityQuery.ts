import {getArea, type CityTable} from './cityTable';
import {tokenizeName} from './searchKey';

export const MAX_CITY_QUERY_LENGTH = 100;

/** One way to split a query into a city name and trailing region or country words. */
export interface QuerySplit {
  nameKey: string;
  areaTerms: string[];
}

/** Returns every split of `query`, longest name first; none if it exceeds `MAX_CITY_QUERY_LENGTH`. */
export function splitQuery(query: string): QuerySplit[] {
  if (query.length > MAX_CITY_QUERY_LENGTH) {
    return [];
  }
  return tokenizeName(query)
    .map((_, index, words) => ({
      nameKey: words.slice(0, index + 1).join(''),
      areaTerms: words.slice(index + 1),
    }))
    .reverse();
}

/** True if each of `areaTerms` is a prefix of a word in the city's region or country. */
export function matchesArea(
  table: CityTable,
  cityId: number,
  areaTerms: string[],
): boolean {
  const {searchTerms} = getArea(table, cityId);
  return areaTerms.every(term => searchTerms.includes(` ${term}`));
}
