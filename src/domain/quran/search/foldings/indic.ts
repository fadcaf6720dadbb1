import {APOSTROPHES, applyRules, type Rules} from '../fold';
import type {Folding} from './folding';

/** Keyboards differ on joiners, and on whether a nukta is typed, composed or left out. */
const removeOptionalMarks = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/\u093c|\u09bc|\u200c|\u200d/g, '')
    .replace(APOSTROPHES, '');

/** A chandrabindu, or a half nasal before a stop, is also written as an anusvara. */
const HINDI_NASAL = /\u0901|[ङञणन]\u094d(?=[क-घच-झट-ढत-धस])|म\u094d(?=[प-भ])/g;

const HINDI_STEM: Rules = [
  [/(..)(?:ियों|ियां)$/, '$1ी'],
  [/(...)(?:ओं|एं)$/, '$1'],
  [/ये$/, 'ए'],
  [/यी$/, 'ई'],
  [/\u0940/g, '\u093f'],
  [/\u0942/g, '\u0941'],
  [/(.)\u094d?आ/, '$1\u093e'],
];

export const hindi: Folding = {
  foldLetters: text => removeOptionalMarks(text).replace(HINDI_NASAL, '\u0902'),
  getSimilarKeys(word) {
    const stem = applyRules(word, HINDI_STEM);
    return [
      stem.replace(/(...)(?:ों|ें)$/, '$1'),
      stem.replace(/(...)(?:ों|े)$/, '$1\u093e'),
    ];
  },
  hasVariableSpacing: true,
};

const BENGALI_LETTERS: Rules = [
  [/ৰ/g, 'র'],
  [/ৎ/g, 'ত'],
  // Arabic names are written with and without a hasanta after হ.
  [/হ\u09cd/g, 'হ'],
];

const BENGALI_STEM: Rules = [
  // Letters that sound alike.
  [/\u09c0/g, '\u09bf'],
  [/\u09c2/g, '\u09c1'],
  [/ঈ/g, 'ই'],
  [/ণ/g, 'ন'],
  [/[শষ]/g, 'স'],
  [/^য|য(?=\u09be?$)/, 'জ'],
  [/\u0981|\u09cd/g, ''],
  // Plural and case endings.
  [/^(.{3,}?)(?:গন|সমুহ)?(?:দেরকে|দের|ের|কে|রা|তে|ে)?$/, '$1'],
  [/(...[\u09be\u09bf\u09c1])র$/, '$1'],
];

/** The everyday Persian words, for which Zakaria uses the Arabic ones. */
const BENGALI_SYNONYMS: Rules = [
  [/^নামা[জয]/, 'সালাত'],
  [/^র\u09c7\u09be[জয]\u09be/, 'সিযাম'],
  [/^বেহে[শস]\u09cd?ত/, 'জান্নাত'],
  [/^দ\u09c7\u09be[জয]খ/, 'জাহান্নাম'],
  [/^রম[জয]\u09beন/, 'রমাদান'],
  [/^ক\u09c7\u09beর(?:আ|\u09be)ন/, 'কুরআন'],
];

export const bengali: Folding = {
  foldLetters: text => applyRules(removeOptionalMarks(text), BENGALI_LETTERS),
  getSimilarKeys: term => [applyRules(term, BENGALI_STEM)],
  getQueryKeys: word =>
    [word, applyRules(word, BENGALI_SYNONYMS)].map(form =>
      applyRules(form, BENGALI_STEM),
    ),
  hasVariableSpacing: true,
};
