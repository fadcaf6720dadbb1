import {foldArabic, foldEnglish} from '../quran/search/fold';

/** Latin letters that have no Unicode decomposition into a base letter and a mark. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

/** Splits `name` into lower-case words without diacritics or punctuation. */
export function tokenizeName(name: string): string[] {
  return foldArabic(foldEnglish(name))
    .normalize('NFKD')
    .replace(/[\p{M}\p{Lm}\p{Cf}]/gu, '')
    .replace(/[^ -~]/g, letter => ASCII_EQUIVALENTS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== '');
}

/** Omits spaces, so that "Dar es Salaam" and "Daressalaam" have the same key. */
export function createSearchKey(name: string): string {
  return tokenizeName(name).join('');
}
