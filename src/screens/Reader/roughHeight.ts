import {surahOf} from '../../domain/quran/structure';
import type {Verse} from '../../types/quran';
import type {Reader} from './ReaderContext';

/** The area of an average character, in squares of the font size. */
const ARABIC_AREA = 0.48;
const ENGLISH_AREA = 1;
const HEADING = 220;

/** About how much room a verse's words take: enough to judge how many rows fill a screen. */
export function roughHeight(
  verse: Verse | undefined,
  {arabicSize, translationSize, translation, width, height}: Reader,
): number {
  if (!verse) {
    return height;
  }
  const arabic = verse.arabic.length * ARABIC_AREA * arabicSize ** 2;
  const english = translation
    ? verse[translation].length * ENGLISH_AREA * translationSize ** 2
    : 0;
  return (
    (arabic + english) / width +
    (surahOf(verse.id).firstVerse === verse.id ? HEADING : 0)
  );
}
