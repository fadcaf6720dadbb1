import type {EditionId} from '../../src/domain/quran/editions/registry';
import {citationOf} from '../../src/domain/quran/structure';
import type {SourceVerse} from './sources';

/** A typing error in a digitisation. */
type Erratum = [citation: string, error: string, correction: string];

/** Only a text in the public domain may be corrected. */
const ERRATA: Partial<Record<EditionId, Erratum[]>> = {
  pickthall: [
    ['3:1', 'Alim.', 'Alif.'],
    ['4:88', 'MUhammad', 'Muhammad'],
    ['4:153', '(even) after that)', '(even after that)'],
    ['5:44', 'And My revelations', 'And barter not My revelations'],
    ['11:69', ' cam ', ' came '],
    ['12:22', 'And And ', 'And '],
    [
      '17:59',
      'portent save',
      'portent - but they did wrong in respect of her. We send not portents save',
    ],
    ['22:76', ' $$A', ''],
    ['24:12', 'own own', 'own'],
    ['27:45', '(then became', '(then) became'],
    [
      '30:47',
      'folk. Then',
      'folk. They brought them clear proofs (of Allah’s Sovereignty). Then',
    ],
    ['33:55', 'wives) to converse', 'wives) (to converse'],
    ['36:12', '(them, and', '(them), and'],
    ['47:36', 'wordly', 'worldly'],
    ['72:6', 'revolt against Allah)', 'revolt (against Allah)'],
    ['74:6', 'wordly', 'worldly'],
  ],
};

export function applyErrata(
  editionId: EditionId,
  verses: SourceVerse[],
): SourceVerse[] {
  const corrected = [...verses];
  const citations = verses.map((_, index) => citationOf(index + 1));
  for (const [citation, error, correction] of ERRATA[editionId] ?? []) {
    const index = citations.indexOf(citation);
    const verse = corrected[index];
    if (!verse?.text.includes(error)) {
      throw new Error(
        `${citation} of "${editionId}" does not contain "${error}"`,
      );
    }
    corrected[index] = {
      ...verse,
      text: verse.text.replace(error, () => correction),
    };
  }
  return corrected;
}
