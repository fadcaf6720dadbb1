import type {Surah} from '../../src/types/quran';
import type {Erratum} from './texTranslation';

export const PICKTHALL_ERRATA: Erratum[] = [
  ['3:1', 'Alim.', 'Alif.'],
  ['4:88', 'MUhammad', 'Muhammad'],
  ['4:153', '(even) after that)', '(even after that)'],
  ['11:69', ' cam ', ' came '],
  ['12:22', 'And And ', 'And '],
  ['22:76', ' $$A', ''],
  ['24:12', 'own own', 'own'],
  ['27:45', '(then became', '(then) became'],
  ['33:55', 'wives) to converse', 'wives) (to converse'],
  ['36:12', '(them, and', '(them), and'],
  ['47:36', 'wordly', 'worldly'],
  ['72:6', 'revolt against Allah)', 'revolt (against Allah)'],
  ['74:6', 'wordly', 'worldly'],
];

/** quran-meta ends surah 42's name in a dotted ya, and gives surah 40's an article that it lacks. */
export const SURAH_ERRATA: Record<number, Partial<Surah>> = {
  40: {nameEn: 'Ghaafir'},
  42: {nameAr: 'الشُّورى'},
};
