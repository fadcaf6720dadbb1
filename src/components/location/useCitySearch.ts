import {useEffect, useMemo, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {MAX_CITY_QUERY_LENGTH} from '../../domain/cities/cityQuery';
import {searchCitiesByPrefix} from '../../domain/cities/prefixSearch';
import {useLoaded} from '../../hooks/useLoaded';
import {suggestCities} from '../../services/location/suggestCities';
import type {City} from '../../types/location';

interface CitySearchState {
  status:
    | 'loading'
    | 'matches'
    | 'suggesting'
    | 'suggestions'
    | 'noResults'
    | 'tooLong';
  cities: City[];
}

/** Returns prefix matches synchronously once the table is loaded; if there are none, typo suggestions follow. */
export function useCitySearch(query: string): CitySearchState {
  const table = useLoaded(useServices().geocoder.loadSearchableTable);
  const matches = useMemo(
    () => table && searchCitiesByPrefix(table, query),
    [table, query],
  );
  const [suggestions, setSuggestions] = useState<{
    query: string;
    cities: City[];
  }>();

  useEffect(() => {
    if (table && matches?.length === 0) {
      return suggestCities(table, query, cities =>
        setSuggestions({query, cities}),
      );
    }
  }, [table, query, matches]);

  if (query.length > MAX_CITY_QUERY_LENGTH) {
    return {status: 'tooLong', cities: []};
  }
  if (!matches) {
    return {status: 'loading', cities: []};
  }
  if (matches.length > 0) {
    return {status: 'matches', cities: matches};
  }
  if (suggestions?.query !== query) {
    return {status: 'suggesting', cities: []};
  }
  const {cities} = suggestions;
  return {status: cities.length > 0 ? 'suggestions' : 'noResults', cities};
}
