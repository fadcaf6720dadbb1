import {useState, type ReactElement} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {LAST_VERSE} from '../../domain/quran/structure';
import type {VerseId} from '../../types/quran';
import {EndOfQuran} from './EndOfQuran';
import {estimateTextHeight} from './estimateTextHeight';
import {AnchoredList} from './list/AnchoredList';
import type {RowPoint} from './list/RowLayout';
import {VERSE_PADDING} from './PressableVerse';
import {useReader, type TextLayout} from './ReaderContext';
import {FooterHeightsContext} from './VerseFooter';
import {VerseRow} from './VerseRow';
import {createViewportReporter, type VerseLocator} from './viewportReporter';

/** A row's label, padding and part-filled last lines. */
const ROW_OVERHEAD = 100;

function createVerseLocator(
  layout: TextLayout,
  footerHeights: Map<VerseId, number>,
): VerseLocator {
  const endsInArabic = !layout.translationId && !layout.showTransliteration;
  // About half of a row's last line.
  const minLegibleHeight =
    (endsInArabic ? layout.arabicSize : layout.translationSize) *
    layout.fontScale;
  const getTextHeightBelow = ({row, offset, rowHeight}: RowPoint): number =>
    rowHeight - (footerHeights.get(row) ?? 0) - VERSE_PADDING - offset;
  return {
    findTopVerse: top =>
      getTextHeightBelow(top) < minLegibleHeight ? top.row + 1 : top.row,
    findLastCompleteVerse: bottom =>
      getTextHeightBelow(bottom) > 0 ? bottom.row - 1 : bottom.row,
  };
}

export function VerseList({onReflow}: {onReflow(): void}): ReactElement {
  const {editions} = useServices();
  const reader = useReader();
  const [footerHeights] = useState(() => new Map<VerseId, number>());
  const [reporter] = useState(() =>
    createViewportReporter(reader, createVerseLocator(reader, footerHeights)),
  );
  return (
    <FooterHeightsContext value={footerHeights}>
      <AnchoredList
        rowCount={LAST_VERSE}
        startRow={reader.startVerseId}
        startOffset={0}
        estimateRowHeight={row =>
          ROW_OVERHEAD + estimateTextHeight(editions, reader, row)
        }
        Row={VerseRow}
        footer={<EndOfQuran />}
        onViewportChange={reporter.report}
        onReflow={onReflow}
      />
    </FooterHeightsContext>
  );
}
