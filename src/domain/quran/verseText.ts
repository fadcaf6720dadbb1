import type {Verse} from '../../types/quran';
import {toArabicDigits} from '../digits';
import {referenceOf} from './structure';

/** Verse 1:1 of the bundled text. */
export const BASMALA = 'بِسۡمِ ٱللَّهِ ٱلرَّحۡمَٰنِ ٱلرَّحِيمِ';

/** The font draws the ornament round the digits by itself; U+06DD would add a second. */
export function withOrnament({id, arabic}: Verse): string {
  return `${arabic}\u00a0${toArabicDigits(referenceOf(id).ayah)}`;
}
