import type {TFunction} from 'i18next';
import {
  hizbOf,
  quarterOf,
  QUARTERS_PER_HIZB,
} from '../../domain/quran/structure';
import type {VerseId} from '../../types/quran';

/** How much of its hizb precedes each quarter. */
export const QUARTER_FRACTIONS = ['', '¼', '½', '¾'];

/** Names the quarter that holds `verseId` as the print's margin does: "Hizb 5", then "¼ Hizb 5" to "¾ Hizb 5". */
export function formatQuarter(t: TFunction, verseId: VerseId): string {
  const number = hizbOf(verseId);
  const fraction =
    QUARTER_FRACTIONS[(quarterOf(verseId) - 1) % QUARTERS_PER_HIZB];
  return fraction
    ? t('quran.hizbQuarter', {fraction, number})
    : t('quran.hizb', {number});
}
