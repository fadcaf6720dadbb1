import {useEffect, useMemo} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useServices} from '../../../contexts/ServicesContext';
import {getEdition} from '../../../domain/quran/editions/registry';
import {getSearchedTranslationId} from '../../../domain/quran/search/scope';
import {
  searchQuran,
  type SearchResult,
} from '../../../domain/quran/search/searchQuran';
import {useStore, useStorePart} from '../../../hooks/useStore';

/** Searches for `query`, and again once any index that it lacked is built. */
export function useSearchResult(
  query: string,
  openSurah?: number,
): SearchResult {
  const {quranSearch, settings} = useServices();
  const indexes = useStore(quranSearch.indexes);
  const translationId = useStorePart(settings, getSearchedTranslationId);
  const result = useMemo(
    () =>
      searchQuran(query, {
        indexes,
        openSurah,
        translation: translationId && getEdition(translationId),
      }),
    [query, indexes, openSurah, translationId],
  );
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    if (result.missingSource) {
      quranSearch.loadIndex(result.missingSource).catch(showBoundary);
    }
  }, [result, quranSearch, showBoundary]);
  return result;
}
