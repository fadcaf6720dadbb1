/** Letters and spellings that people type for one another, on Arabic, Persian and Urdu keyboards. */
const SAME_LETTERS: [RegExp, string][] = [
  [/[ؤئ]و/g, 'ءو'],
  [/شئ(?= |$)/g, 'شيء'],
  [/[أإآٱٲٳ]/g, 'ا'],
  [/[ىئیےېۓ]/g, 'ي'],
  [/[ةہھۃۂۀە]/g, 'ه'],
  [/[کڪ]/g, 'ك'],
  [/ؤ/g, 'و'],
  [/ں/g, 'ن'],
  [/ياايه/g, 'يا ايه'],
];

/** Vowels, pause marks, tatweel and joiners. */
const MARKS =
  /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff\u0640\u200c]|\u200d/g;

/** Punctuation parts words. Any other symbol is plain text that has to match. */
const GAPS = /[\u00a0\t,.;:!?"“”«»()—–،؛؟۔﴾﴿-]/g;

export const hasArabic = (text: string): boolean =>
  /[\u0621-\u064a\u0671-\u06d3]/.test(text);

const singleSpaced = (text: string): string =>
  text.replace(GAPS, ' ').replace(/ {2,}/g, ' ');

/** Arabic without vowels, and with one form of each letter. A lone hamza stays. */
export function foldArabicLetters(text: string): string {
  return singleSpaced(
    SAME_LETTERS.reduce(
      (folded, [forms, letter]) => folded.replace(forms, letter),
      text.replace(MARKS, ''),
    ),
  );
}

export const foldArabic = (text: string): string =>
  foldArabicLetters(text).replace(/ء/g, '');

export function foldEnglish(text: string): string {
  return singleSpaced(text.toLowerCase().replace(/['‘’`ʿʾ]/g, ''));
}

export const withoutAccents = (text: string): string =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Sounds that romanisations of one Arabic name spell differently. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/ /g, ''],
  [/ee|y/g, 'i'],
  [/ou|o|w|v/g, 'u'],
  [/e/g, 'a'],
  [/q/g, 'k'],
  [/th/g, 's'],
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

/** Reduces folded English to how it sounds: "yaseen" and "ya sin" agree, as do "baqarah" and "bakara". */
export function soundOf(name: string): string {
  return SAME_SOUNDS.reduce(
    (sound, [spellings, one]) => sound.replace(spellings, one),
    name,
  );
}
