import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {
  getPageRange,
  PAGE_COUNT,
  pageOf,
} from '../../../domain/quran/structure';
import type {VerseId} from '../../../types/quran';
import {usePageContext} from './PageContext';
import {PageSlot} from './PageSlot';
import {useInitialOffset} from './useInitialOffset';

/** Pages mounted on each side of the current one. */
const OVERSCAN_PAGE_COUNT = 2;
/** Pages on each side whose text is loaded, so that a turn never waits for storage. */
const PREFETCH_PAGE_COUNT = 6;
/** The fraction of a page's width that completes a turn, so that a peek at the next page is not one. */
const TURN_THRESHOLD = 0.9;

interface Props {
  initialVerseId: VerseId;
  openedVerseId: VerseId | null;
  onTurn(): void;
}

/**
 * Turns pages right to left. The app's layout is never mirrored, so page 604 is
 * at offset 0. Padding stands in for the pages that are not mounted.
 */
export function Pager({
  initialVerseId,
  openedVerseId,
  onTurn,
}: Props): ReactElement {
  const {
    actions,
    metrics: {width},
  } = usePageContext();
  const {editions, device} = useServices();
  // The opened page renders ahead of its neighbours. Once swiping starts, low-priority renders would starve.
  const [hasScrolled, setHasScrolled] = useState(false);
  const [currentPage, setCurrentPage] = useState(pageOf(initialVerseId));
  // Several scroll events can arrive before the next render.
  const reportedPage = useRef(currentPage);
  const {ref, contentOffset} = useInitialOffset({
    x: (PAGE_COUNT - currentPage) * width,
    y: 0,
  });

  useEffect(() => {
    if (hasScrolled) {
      const {first} = getPageRange(
        clampPage(currentPage - PREFETCH_PAGE_COUNT),
      );
      const {last} = getPageRange(clampPage(currentPage + PREFETCH_PAGE_COUNT));
      editions
        .load('uthmani', first, last)
        .catch(error => device.logError('prefetch pages', error));
    }
  }, [currentPage, device, editions, hasScrolled]);

  const turnToPage = useCallback(
    (page: number) =>
      ref.current?.scrollTo({
        x: (PAGE_COUNT - clampPage(page)) * width,
        animated: false,
      }),
    [ref, width],
  );

  const handleScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    // A rotation can move the offset before the pager remounts at the new width.
    if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) {
      return;
    }
    const offset = nativeEvent.contentOffset.x;
    if (Math.abs(offset - contentOffset.x) > 1) {
      setHasScrolled(true);
    }
    const exactPage = clampPage(PAGE_COUNT - offset / width);
    if (Math.abs(exactPage - reportedPage.current) < TURN_THRESHOLD) {
      return;
    }
    const page = Math.round(exactPage);
    reportedPage.current = page;
    setCurrentPage(page);
    onTurn();
    actions.reportScroll(() => getPageRange(page).first);
  };

  const firstPage = clampPage(currentPage - OVERSCAN_PAGE_COUNT);
  const lastPage = clampPage(currentPage + OVERSCAN_PAGE_COUNT);
  const pages = Array.from(
    {length: lastPage - firstPage + 1},
    (_, index) => lastPage - index,
  );
  return (
    <ScrollView
      ref={ref}
      testID="mushaf-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      scrollEventThrottle={16}
      contentOffset={contentOffset}
      contentContainerStyle={{
        paddingLeft: (PAGE_COUNT - lastPage) * width,
        paddingRight: (firstPage - 1) * width,
      }}
      onScroll={handleScroll}
    >
      {pages.map(page => (
        <PageSlot
          key={page}
          page={page}
          isCurrent={page === currentPage}
          isUrgent={page === currentPage || hasScrolled}
          openedVerseId={page === currentPage ? openedVerseId : null}
          turnToPage={turnToPage}
        />
      ))}
    </ScrollView>
  );
}

const clampPage = (page: number): number =>
  Math.min(Math.max(page, 1), PAGE_COUNT);
