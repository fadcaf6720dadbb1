import {APOSTROPHES, applyRules, removeAccents, type Rules} from '../fold';
import type {Folding} from './folding';

const STEM: Rules = [
  [/(..)aux$/, '$1al'],
  [/euses?$/, 'eu'],
  [/(...)[sx]$/, '$1'],
  [/(.{4})(?:er|ez|ee|aient|ait)$/, '$1e'],
  [/(.{5})e$/, '$1'],
];

/** Hamidullah keeps these words in Arabic. */
const LOANWORDS: Rules = [
  [/^dieu$/, 'allah'],
  [/^pri[eè]res?$/, 'salat'],
  [/^je[uû]ne$/, 'siyam'],
];

/** The circumflex is all that separates fasting from youth. */
const getStem = (word: string): string =>
  applyRules(removeAccents(word.replace(/jeûn|jeun(?=e[rz])/, 'jeuun')), STEM);

/** Accents are optional in a query, but "jeûne" with its accent does not find "jeune". */
export const french: Folding = {
  foldLetters: text =>
    text.toLowerCase().replace(APOSTROPHES, ' ').replace(/œ/g, 'oe'),
  getAliases: term => [removeAccents(term)],
  getSimilarKeys: term => [getStem(term)],
  getQueryKeys: word => [word, applyRules(word, LOANWORDS)].map(getStem),
  getSubstitute: removeAccents,
};
