import {useCallback, useRef, useState, type ReactElement} from 'react';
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
import type {RowWindow, ViewTop} from './list/RowWindow';
import {PassageLinesContext, PassageRow, type ReportLines} from './PassageRow';
import {useReader} from './ReaderContext';
import {roughHeight} from './roughHeight';

/** The Arabic as continuous text. Its rows are passages, so the position comes from their lines. */
export function RecitationList(): ReactElement {
  const {verses} = useServices();
  const reader = useReader();
  const list = useRef<Pick<RowWindow, 'land'>>(null);
  const [linesOf] = useState(() => new Map<number, PassageLine[]>());
  const start = passageOf(reader.start);

  const reportLines = useCallback<ReportLines>(
    (passage, lines) => {
      linesOf.set(passage, lines);
      if (passage === start) {
        list.current?.land(
          lines.find(({begins}) => begins.includes(reader.start))?.y ?? 0,
        );
      }
    },
    [linesOf, reader.start, start],
  );

  const guess = (passage: number): number => {
    const {first, last} = versesOfPassage(passage);
    let height = 0;
    for (let verse = first; verse <= last; verse += 1) {
      height += roughHeight(verses.get(verse), reader);
    }
    return height;
  };

  const follow = ({row, offset}: ViewTop): void =>
    reader.scrolled(current => {
      const lines = linesOf.get(row);
      if (!lines) {
        return row > PASSAGE_COUNT ? LAST_VERSE : current;
      }
      return verseAtOffset(row, lines, offset, current);
    });

  return (
    <PassageLinesContext value={reportLines}>
      <AnchoredList
        ref={list}
        rowCount={PASSAGE_COUNT}
        start={start}
        startOffset={
          versesOfPassage(start).first === reader.start ? 0 : undefined
        }
        viewport={reader.height}
        guess={guess}
        Row={PassageRow}
        end={<EndOfQuran />}
        onMove={follow}
      />
    </PassageLinesContext>
  );
}
