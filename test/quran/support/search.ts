import {citationOf} from '../../../src/domain/quran/structure';
import {createSearch} from '../../../src/services/quran/search';

export const searchQuran = createSearch();

export const runSearch = (query: string, openSurah?: number) =>
  searchQuran(query, 'itani', openSurah);

export const findCitations = (query: string) =>
  runSearch(query).matches!.verses.map(citationOf);

function formatDestination(destination) {
  switch (destination.kind) {
    case 'verse':
      return citationOf(destination.verse);
    case 'surah':
      return `surah ${destination.surah.number}`;
    default:
      return `${destination.kind} ${destination.number}`;
  }
}

/** Returns the destinations for `query`, formatted as "2:255", "surah 36" or "juz 30". */
export const findDestinations = (query: string, openSurah?: number) =>
  runSearch(query, openSurah).destinations.map(formatDestination);
