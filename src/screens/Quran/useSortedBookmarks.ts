import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import type {VerseId} from '../../types/quran';
import type {VerseBookmark} from '../../types/reading';

const NONE = new Map<VerseId, VerseBookmark>();

/** The bookmarked verses in the chosen order; undefined while loading. Costs nothing unless `wanted`. */
export function useSortedBookmarks(wanted: boolean): VerseId[] | undefined {
  const {bookmarks} = useServices();
  const order = useSetting('bookmarkOrder');
  const marks = useCached(
    useStorePart(bookmarks, all => (wanted ? all : NONE)),
    bookmarks.load,
  );
  return useMemo(
    () =>
      marks &&
      (order === 'quran'
        ? Array.from(Uint16Array.from(marks.keys()).sort())
        : [...marks]
            .sort((a, b) => a[1].createdAt - b[1].createdAt)
            .map(([verse]) => verse)
            .reverse()),
    [marks, order],
  );
}
