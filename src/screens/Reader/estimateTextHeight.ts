import {surahOf} from '../../domain/quran/structure';
import type {Editions} from '../../services/quran/editions';
import {MAX_FONT_SIZE} from '../../theme';
import type {VerseId} from '../../types/quran';
import type {TextLayout} from './ReaderContext';
import {getVerseContent} from './verseContent';

/** The area of an average character, in squares of the font size. */
const ARABIC_CHARACTER_AREA = 0.48;
const TRANSLATION_CHARACTER_AREA = 0.85;
const HEADING_HEIGHT = 170;

/**
 * Estimates the height of a verse's words, well enough to judge how many rows fill a screen. A
 * verse that is not loaded yet gives Infinity, which ends a batch of rows there.
 */
export function estimateTextHeight(
  editions: Editions,
  layout: TextLayout,
  verseId: VerseId,
): number {
  const content = getVerseContent(editions, layout, verseId);
  if (!content) {
    return Infinity;
  }
  const {arabic, transliteration, translation} = content;
  const {fontScale, width} = layout;
  const arabicSize = Math.min(
    layout.arabicSize * fontScale,
    MAX_FONT_SIZE.arabic,
  );
  const translationSize = Math.min(
    layout.translationSize * fontScale,
    MAX_FONT_SIZE.translation,
  );
  const otherLength =
    (transliteration?.text.length ?? 0) + (translation?.text.length ?? 0);
  const area =
    arabic.text.length * ARABIC_CHARACTER_AREA * arabicSize ** 2 +
    otherLength * TRANSLATION_CHARACTER_AREA * translationSize ** 2;
  const hasHeading = surahOf(verseId).firstVerse === verseId;
  return area / width + (hasHeading ? HEADING_HEIGHT : 0);
}
