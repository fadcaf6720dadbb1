import {useCallback, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {
  PASSAGE_COUNT,
  passageOf,
  verseAtOffset,
  versesOfPassage,
  type PassageLine,
} from '../../domain/quran/passages';
import {LAST_VERSE} from '../../domain/quran/structure';
import {EndOfQuran} from './EndOfQuran';
import {AnchoredList} from './list/AnchoredList';
import type {ViewTop} from './list/RowWindow';
import {PassageLinesContext, PassageRow, type ReportLines} from './PassageRow';
import {useReader} from './ReaderContext';
import {roughHeight} from './roughHeight';

/** The Arabic as continuous text. Its rows are passages, so the position comes from their lines. */
export function RecitationList(): ReactElement {
  const {verses} = useServices();
  const reader = useReader();
  const startPassage = passageOf(reader.start);
  const [linesByPassage] = useState(() => new Map<number, PassageLine[]>());
  const [startOffset, setStartOffset] = useState(
    versesOfPassage(startPassage).first === reader.start ? 0 : undefined,
  );

  const reportLines = useCallback<ReportLines>(
    (passage, lines) => {
      linesByPassage.set(passage, lines);
      if (passage === startPassage) {
        const startLine = lines.find(({begins}) =>
          begins.includes(reader.start),
        );
        setStartOffset(startLine?.y ?? 0);
      }
    },
    [linesByPassage, reader.start, startPassage],
  );

  const estimateHeight = (passage: number): number => {
    const {first, last} = versesOfPassage(passage);
    let height = 0;
    for (let verse = first; verse <= last; verse += 1) {
      height += roughHeight(verses.get(verse), reader);
    }
    return height;
  };

  const reportPosition = ({row, offset}: ViewTop): void =>
    reader.reportScroll(currentVerse => {
      const lines = linesByPassage.get(row);
      if (!lines) {
        return row > PASSAGE_COUNT ? LAST_VERSE : currentVerse;
      }
      return verseAtOffset(row, lines, offset, currentVerse);
    });

  return (
    <PassageLinesContext value={reportLines}>
      {startOffset === undefined ? (
        // Measures `startOffset` before the list mounts. The ScrollView leaves the height unconstrained.
        <ScrollView aria-hidden style={styles.measurement}>
          <PassageRow row={startPassage} />
        </ScrollView>
      ) : (
        <AnchoredList
          rowCount={PASSAGE_COUNT}
          start={startPassage}
          startOffset={startOffset}
          viewport={reader.height}
          guess={estimateHeight}
          Row={PassageRow}
          end={<EndOfQuran />}
          onMove={reportPosition}
        />
      )}
    </PassageLinesContext>
  );
}

const styles = StyleSheet.create({
  measurement: {opacity: 0, pointerEvents: 'none'},
});
