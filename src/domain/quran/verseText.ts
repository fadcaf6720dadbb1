import type {VerseId} from '../../types/quran';
import {toArabicDigits} from '../digits';
import type {ScriptId} from './editions/registry';
import {referenceOf} from './structure';

/** Verse 1:1 of the bundled Uthmani text. */
export const BASMALA = 'بِسۡمِ ٱللَّهِ ٱلرَّحۡمَٰنِ ٱلرَّحِيمِ';

/** Verse 1:1 in each script, without its ending, for headings. */
export const BASMALAS: Record<ScriptId, string> = {
  uthmani: BASMALA,
  indopak: 'بِسْمِ اللّٰهِ الرَّحْمٰنِ الرَّحِيْمِ',
};

const NO_BREAK_SPACE = '\u00a0';
const RIGHT_TO_LEFT_OVERRIDE = '\u202e';
const POP_DIRECTIONAL_FORMATTING = '\u202c';

/** An IndoPak verse's last word: U+06DD, the number, then any pause and ruku signs. */
const INDOPAK_ENDING = /\s(\u06dd\S*)$/;

/**
 * Both fonts draw a verse number as a ligature of its digits. The bidi algorithm makes digits a
 * left-to-right run, which the HarfBuzz of Android 7 to 12 reverses before it forms ligatures, so
 * that 12 becomes 21. Every version shapes a right-to-left run correctly.
 */
const forceRightToLeft = (text: string): string =>
  `${RIGHT_TO_LEFT_OVERRIDE}${text}${POP_DIRECTIONAL_FORMATTING}`;

/** The Uthmani verse ending. The font draws the ornament round the digits; U+06DD would add a second. */
export const formatVerseNumber = (ayah: number): string =>
  forceRightToLeft(toArabicDigits(ayah));

/**
 * A verse's `text` with its ending, for display in the font of `script`. The ending never wraps
 * onto a line of its own. The result holds bidi controls, so it is not for copying or searching.
 */
export function formatVerseText(
  verseId: VerseId,
  text: string,
  script: ScriptId,
): string {
  if (script === 'indopak') {
    // Android splits shaping at bidi controls, so the override covers the signs too.
    return text.replace(
      INDOPAK_ENDING,
      (_, ending: string) => `${NO_BREAK_SPACE}${forceRightToLeft(ending)}`,
    );
  }
  return `${text}${NO_BREAK_SPACE}${formatVerseNumber(referenceOf(verseId).ayah)}`;
}
