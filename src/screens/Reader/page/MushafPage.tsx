import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {ScrollView, View} from 'react-native';
import {
  buildPageLines,
  isOpeningPage,
} from '../../../domain/quran/mushaf/pageLines';
import {getFirstLineTop} from '../../../domain/quran/mushaf/pageMetrics';
import {
  findLastVisibleVerse,
  getVerseSpans,
} from '../../../domain/quran/mushaf/verseSpans';
import {getPageRange} from '../../../domain/quran/structure';
import type {VerseId} from '../../../types/quran';
import {AccessibleVerses} from './AccessibleVerses';
import {OpeningFrame} from './OpeningFrame';
import {usePageContext} from './PageContext';
import {PageFooter} from './PageFooter';
import {PageLines} from './PageLines';
import {useInitialOffset} from './useInitialOffset';

export interface PageProps {
  page: number;
  isCurrent: boolean;
  /** The verse to mark, if it is on this page. */
  openedVerseId: VerseId | null;
  turnToPage(page: number): void;
}

export function MushafPage({
  page,
  isCurrent,
  openedVerseId,
  turnToPage,
  verseTexts,
}: PageProps & {verseTexts: readonly string[]}): ReactElement {
  const {actions, metrics} = usePageContext();
  const {height, lineHeight, bodyHeight, isScrollable} = metrics;
  const [lines] = useState(() => buildPageLines(page, verseTexts));
  // The text is painted first.
  const hasControls = useDeferredValue(isCurrent, false);
  const verseSpans = getVerseSpans(lines);
  const firstLineTop = getFirstLineTop(metrics, lines.length);

  // One line of context stays above the opened verse, and a heading stays with its first verse.
  const openedSpan = verseSpans.find(({verseId}) => verseId === openedVerseId);
  const initialOffset =
    openedSpan && openedSpan !== verseSpans[0]
      ? firstLineTop + (Math.floor(openedSpan.start) - 1) * lineHeight
      : firstLineTop - lineHeight;
  const scrollProps = useInitialOffset({
    x: 0,
    y: Math.max(0, Math.min(initialOffset, metrics.maxScrollOffset)),
  });
  const scrollOffset = useRef(scrollProps.contentOffset.y);

  const reportVisibleVerses = (): void => {
    if (isCurrent) {
      const visibleLineCount =
        (scrollOffset.current + height - firstLineTop) / lineHeight;
      actions.reportVisibleVerses({
        first: getPageRange(page).first,
        last: findLastVisibleVerse(verseSpans, visibleLineCount),
      });
    }
  };
  useEffect(reportVisibleVerses);

  const content = (
    <View testID={`mushaf-page-${page}`}>
      <View style={{height: bodyHeight, paddingTop: firstLineTop}}>
        {isOpeningPage(page) && <OpeningFrame lineCount={lines.length} />}
        <View>
          {hasControls && (
            <AccessibleVerses
              lines={lines}
              verseSpans={verseSpans}
              verseTexts={verseTexts}
            />
          )}
          <PageLines lines={lines} openedVerseId={openedVerseId} />
        </View>
      </View>
      <PageFooter
        page={page}
        showsPortionEnd={hasControls}
        turnToPage={turnToPage}
      />
    </View>
  );
  if (!isScrollable) {
    return content;
  }
  return (
    <ScrollView
      {...scrollProps}
      testID={`mushaf-scroll-${page}`}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
        reportVisibleVerses();
      }}
    >
      {content}
    </ScrollView>
  );
}
