import type {ReactElement} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {LAST_VERSE} from '../../domain/quran/structure';
import {EndOfQuran} from './EndOfQuran';
import {AnchoredList} from './list/AnchoredList';
import {useReader} from './ReaderContext';
import {roughHeight} from './roughHeight';
import {VerseRow} from './VerseRow';

/** A row's label, padding and part-filled last lines. */
const ROW_TRIM = 100;

export function VerseList(): ReactElement {
  const {verses} = useServices();
  const reader = useReader();
  return (
    <AnchoredList
      rowCount={LAST_VERSE}
      start={reader.start}
      startOffset={0}
      viewport={reader.height}
      guess={row => ROW_TRIM + roughHeight(verses.get(row), reader)}
      Row={VerseRow}
      end={<EndOfQuran />}
      onMove={({row}) => reader.reportScroll(() => Math.min(row, LAST_VERSE))}
    />
  );
}
