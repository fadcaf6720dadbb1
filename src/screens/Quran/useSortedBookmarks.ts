import {useMemo} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import type {Marks} from '../../services/quran/bookmarks';
import type {VerseId} from '../../types/quran';

const NONE: Marks = new Map();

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
            .sort((a, b) => a[1] - b[1])
            .map(([verse]) => verse)
            .reverse()),
    [marks, order],
  );
}
