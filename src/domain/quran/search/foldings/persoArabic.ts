import {applyRules, foldArabicLetters, type Rules} from '../fold';
import type {Folding} from './folding';

/** A zero-width non-joiner stands where other writers put a space. */
const foldLetters = (text: string): string =>
  foldArabicLetters(text)
    .replace(/[\u200cﷺ]/g, ' ')
    .replace(/ۓ/g, 'يے')
    .replace(/ء/g, '');

/** Arabic loanwords, which keep or drop the mushaf's spelling. */
const LOANWORDS: Rules = [
  [/^(زك|صل)(?:و[هت]|واه|اه)$/, '$1ات'],
  [/^(رحم(?=ان)|اسم(?=اعيل)|اسح(?=اق)|سليم(?=ان))ا/, '$1'],
];

const URDU_STEM: Rules = [
  ...LOANWORDS,
  [/(..ي)[او]ں$/, '$1'],
  [/(..ا)(?:وں|ييں)$/, '$1'],
  [/(...)[وي]ں$/, '$1'],
];

export const urdu: Folding = {
  foldLetters,
  getSimilarKeys: term => [
    applyRules(term, URDU_STEM),
    term.replace(/(...)(?:ے|وں)$/, '$1ه'),
    term.replace(/(...)(?:ے|وں)$/, '$1ا'),
    // An Arabic or Persian keyboard has neither letter.
    term.replace(/ے/g, 'ي').replace(/ں/g, 'ن'),
  ],
  getQueryKeys: word => [
    applyRules(word, URDU_STEM),
    word.replace(/(...)(?:ے|وں)$/, '$1ه'),
  ],
  hasVariableSpacing: true,
};

const PERSIAN_STEM: Rules = [
  ...LOANWORDS,
  [/(...)گان$/, '$1ه'],
  [/(...)ها(?:ي|يي)?$/, '$1'],
  [/(....)اني?$/, '$1'],
];

export const persian: Folding = {
  foldLetters,
  getSimilarKeys: word => [applyRules(word, PERSIAN_STEM)],
  hasVariableSpacing: true,
};
