import {APOSTROPHES, applyRules, removeAccents, type Rules} from '../fold';
import type {Folding} from './folding';

const STEM: Rules = [
  [/(..)aux$/, '$1al'],
  [/euses?$/, 'eu'],
  [/(...)[sx]$/, '$1'],
  [/(.{4})(?:er|ez|ee|aient|ait)$/, '$1e'],
  [/(.{5})e$/, '$1'],
];

/** Accents are optional in a query, but one that has them ranks "jeûne" before "jeune". */
export const french: Folding = {
  foldLetters: text =>
    text.toLowerCase().replace(APOSTROPHES, ' ').replace(/œ/g, 'oe'),
  getAliases: term => [removeAccents(term)],
  getSimilarKeys: word => [
    // The circumflex is all that separates fasting from youth.
    applyRules(removeAccents(word.replace('jeûn', 'jeuun')), STEM),
  ],
  getSubstitute: removeAccents,
};
