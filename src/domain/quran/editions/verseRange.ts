import type {VerseRange} from '../../../types/edition';
import {citationOf, referenceOf} from '../structure';

/** As "94:5–6". A range never crosses a surah's end. */
export function formatVerseRange(range: VerseRange): string {
  return `${citationOf(range.firstVerseId)}–${referenceOf(range.lastVerseId).ayah}`;
}
