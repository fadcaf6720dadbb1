import {useDeferredValue, useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {filterBookmarks} from '../../domain/quran/reading/filterBookmarks';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import type {VerseId} from '../../types/quran';
import type {VerseBookmark} from '../../types/reading';

type Comparator = (a: VerseBookmark, b: VerseBookmark) => number;

const COMPARATORS: Record<'quran' | 'newest', Comparator> = {
  quran: (a, b) => a.verseId - b.verseId,
  newest: (a, b) => b.createdAt - a.createdAt || a.verseId - b.verseId,
};

/** The bookmarked verses that match `filter`, in the chosen order. Empty, at no cost, unless `isShown`. */
export function useListedBookmarks(
  isShown: boolean,
  filter: string,
): VerseId[] {
  const {bookmarks} = useServices();
  const order = useSetting('bookmarkOrder');
  const query = useDeferredValue(filter);
  const items = useStorePart(bookmarks, all => (isShown ? all : undefined));
  const sorted = useMemo(
    () => [...(items?.values() ?? [])].sort(COMPARATORS[order]),
    [items, order],
  );
  return useMemo(
    () => filterBookmarks(sorted, query).map(({verseId}) => verseId),
    [sorted, query],
  );
}
