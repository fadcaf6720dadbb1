import {LAST_VERSE} from '../../domain/quran/structure';
import type {VerseId} from '../../types/quran';
import type {RowPoint} from './list/RowLayout';
import type {Viewport} from './list/RowWindow';
import type {Reader} from './ReaderContext';

/** Maps the viewport's edges to verses. Either function may return an id past the last verse. */
export interface VerseLocator {
  findTopVerse(top: RowPoint, previousVerseId: VerseId): VerseId;
  findLastCompleteVerse(bottom: RowPoint): VerseId;
}

export interface ViewportReporter {
  report(viewport: Viewport): void;
  /** Reports the visible verses again, after a measurement that the locator depends on. */
  refresh(): void;
}

/** Reports a list's viewport to `reader` as a reading position and a range of visible verses. */
export function createViewportReporter(
  reader: Reader,
  locator: VerseLocator,
): ViewportReporter {
  let topVerseId = reader.startVerseId;
  let bottom: RowPoint | undefined;

  function refresh(): void {
    if (bottom) {
      reader.reportVisibleVerses({
        first: topVerseId,
        last: Math.min(locator.findLastCompleteVerse(bottom), LAST_VERSE),
      });
    }
  }

  return {
    refresh,
    report(viewport) {
      if (viewport.isScroll) {
        const verseId = locator.findTopVerse(viewport.top, topVerseId);
        topVerseId = Math.min(verseId, LAST_VERSE);
        reader.reportScroll(() => topVerseId);
      }
      bottom = viewport.bottom;
      refresh();
    },
  };
}
