import {useCallback, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {
  PASSAGE_COUNT,
  passageOf,
  versesOfPassage,
} from '../../domain/quran/passages';
import {LAST_VERSE} from '../../domain/quran/structure';
import {
  findLastCompleteVerse,
  findTopVerse,
  type VerseBounds,
} from '../../domain/quran/verseBounds';
import {EndOfQuran} from './EndOfQuran';
import {estimateTextHeight} from './estimateTextHeight';
import {AnchoredList} from './list/AnchoredList';
import {PassageRow, ReportBoundsContext, type ReportBounds} from './PassageRow';
import {useReader} from './ReaderContext';
import {createViewportReporter, type VerseLocator} from './viewportReporter';

function createVerseLocator(
  boundsByPassage: Map<number, VerseBounds[]>,
): VerseLocator {
  return {
    findTopVerse({row, offset}, previousVerseId) {
      if (row > PASSAGE_COUNT) {
        return LAST_VERSE;
      }
      const bounds = boundsByPassage.get(row);
      return bounds
        ? findTopVerse(bounds, offset, previousVerseId)
        : previousVerseId;
    },
    findLastCompleteVerse({row, offset}) {
      if (row > PASSAGE_COUNT) {
        return LAST_VERSE;
      }
      const bounds = boundsByPassage.get(row);
      return bounds
        ? findLastCompleteVerse(bounds, offset)
        : versesOfPassage(row).first - 1;
    },
  };
}

/** The Arabic as continuous text. Its rows are passages, so the position comes from their lines. */
export function FlowingList({onReflow}: {onReflow(): void}): ReactElement {
  const {editions} = useServices();
  const reader = useReader();
  const startPassage = passageOf(reader.startVerseId);
  const startIndex = reader.startVerseId - versesOfPassage(startPassage).first;
  const [startOffset, setStartOffset] = useState(
    startIndex === 0 ? 0 : undefined,
  );
  const [boundsByPassage] = useState(() => new Map<number, VerseBounds[]>());
  const [reporter] = useState(() =>
    createViewportReporter(reader, createVerseLocator(boundsByPassage)),
  );

  const reportBounds = useCallback<ReportBounds>(
    (passage, bounds) => {
      boundsByPassage.set(passage, bounds);
      reporter.refresh();
      if (passage === startPassage) {
        setStartOffset(offset => offset ?? bounds[startIndex].firstLine.y);
      }
    },
    [boundsByPassage, reporter, startIndex, startPassage],
  );

  const estimatePassageHeight = (passage: number): number => {
    const {first, last} = versesOfPassage(passage);
    let height = 0;
    for (let verseId = first; verseId <= last; verseId += 1) {
      height += estimateTextHeight(editions, reader, verseId);
    }
    return height;
  };

  return (
    <ReportBoundsContext value={reportBounds}>
      {startOffset === undefined ? (
        // Measures `startOffset` before the list mounts. The ScrollView leaves the height unconstrained.
        <ScrollView aria-hidden style={styles.measurement}>
          <PassageRow row={startPassage} />
        </ScrollView>
      ) : (
        <AnchoredList
          rowCount={PASSAGE_COUNT}
          startRow={startPassage}
          startOffset={startOffset}
          estimateRowHeight={estimatePassageHeight}
          Row={PassageRow}
          footer={<EndOfQuran />}
          onViewportChange={reporter.report}
          onReflow={onReflow}
        />
      )}
    </ReportBoundsContext>
  );
}

const styles = StyleSheet.create({
  measurement: {opacity: 0, pointerEvents: 'none'},
});
