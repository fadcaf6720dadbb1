import {useEffect, useMemo, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {MAX_CITY_QUERY_LENGTH} from '../../domain/cities/cityQuery';
import type {City} from '../../types/place';

interface CitySearchState {
  status: 'matches' | 'suggesting' | 'suggestions' | 'noResults' | 'tooLong';
  cities: City[];
}

/** Returns prefix matches synchronously; if there are none, typo suggestions follow asynchronously. */
export function useCitySearch(query: string): CitySearchState {
  const {geocoder} = useServices();
  const matches = useMemo(
    () => geocoder.searchCities(query),
    [geocoder, query],
  );
  const [suggestions, setSuggestions] = useState<{
    query: string;
    cities: City[];
  }>();

  useEffect(() => {
    if (matches.length === 0) {
      return geocoder.suggestCities(query, cities =>
        setSuggestions({query, cities}),
      );
    }
  }, [geocoder, query, matches]);

  if (query.length > MAX_CITY_QUERY_LENGTH) {
    return {status: 'tooLong', cities: []};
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
