import type {PageLine} from '../../../types/mushaf';
import type {VerseId} from '../../../types/quran';

/** A verse's extent, in lines from the top of its page: 2.5 is halfway along the third line. */
export interface VerseSpan {
  verseId: VerseId;
  start: number;
  end: number;
}

/** Returns the spans of the verses in `lines`, in reading order. They never overlap. */
export function getVerseSpans(lines: readonly PageLine[]): VerseSpan[] {
  const spans: VerseSpan[] = [];
  let start = 0;
  lines.forEach((line, lineIndex) => {
    const segments = line.kind === 'verses' ? line.segments : [];
    segments.forEach(({verseId, startsVerse, endsVerse}, index) => {
      if (startsVerse) {
        start = lineIndex + index / segments.length;
      }
      if (endsVerse) {
        spans.push({
          verseId,
          start,
          end: lineIndex + (index + 1) / segments.length,
        });
      }
    });
  });
  return spans;
}

/** Returns the last verse that ends on a wholly visible line, or else the verse before the page. */
export function findLastVisibleVerse(
  spans: readonly VerseSpan[],
  visibleLineCount: number,
): VerseId {
  const visibleSpans = spans.filter(
    ({end}) => Math.ceil(end) <= visibleLineCount,
  );
  return spans[0].verseId - 1 + visibleSpans.length;
}
