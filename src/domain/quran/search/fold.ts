import {toLatinDigits} from '../../digits';

/** Replacements, applied in order. */
export type Rules = readonly (readonly [RegExp, string])[];

export function applyRules(text: string, rules: Rules): string {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

/** Vowels, recitation marks, tatweel and the invisible joiners. */
const ARABIC_MARKS =
  /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0898-\u089f\u08ca-\u08ff\u0640\u0674]|\u034f|\u200d/g;

/** Letters that people type for one another, on Arabic, Persian and Urdu keyboards. */
const ARABIC_LETTERS: Rules = [
  [ARABIC_MARKS, ''],
  [/[أإآٱٲٳ]/g, 'ا'],
  [/[ىئیې]/g, 'ي'],
  [/[ةہھۃۂۀە]/g, 'ه'],
  [/[کڪ]/g, 'ك'],
  [/ؤ/g, 'و'],
];

/** Punctuation separates words. Any other symbol is plain text that has to match. */
const SEPARATORS = /[\s,.;:!?"“”„«»()[\]{}/…—–‐‑،؛؟۔﴾﴿।॥৷॰ॽ-]+/g;

export const APOSTROPHES = /['‘’`´ʼʻʿʾ]/g;

export const hasArabic = (text: string): boolean =>
  /[\u0621-\u064a\u0671-\u06d3]/.test(text);

export const isAscii = (text: string): boolean => !/[^ -~]/.test(text);

/** Removes the accents of Latin letters, and keeps those of other scripts. */
export function removeAccents(text: string): string {
  return isAscii(text)
    ? text
    : text
        .normalize('NFD')
        .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
        .normalize('NFC');
}

/** Arabic script without marks, and with one form of each letter. A lone hamza stays. */
export const foldArabicLetters = (text: string): string =>
  applyRules(text, ARABIC_LETTERS);

/** Lower case without accents, apostrophes or soft hyphens. */
export const foldLatinLetters = (text: string): string =>
  removeAccents(text.toLowerCase())
    .replace(APOSTROPHES, '')
    .replace(/\u00ad/g, '');

export const splitAtPunctuation = (text: string): string[] =>
  text.split(SEPARATORS).filter(word => word !== '');

/** Folds case, accents, Arabic marks and letter forms, digits and punctuation in `text` of any script. */
export function foldText(text: string): string {
  const letters = isAscii(text)
    ? text
    : foldArabicLetters(toLatinDigits(text.normalize('NFKC')))
        .replace(/ı/g, 'i')
        .replace(/\u200c/g, '');
  return splitAtPunctuation(foldLatinLetters(letters)).join(' ');
}
