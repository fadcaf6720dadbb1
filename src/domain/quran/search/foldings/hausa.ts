import {applyRules, foldLatinLetters, type Rules} from '../fold';
import type {Folding} from './folding';

/** Most keyboards lack the hooked letters. Gumi's text has ¡, ¦ and ¥ for their capitals. */
const HOOKED_LETTERS: Rules = [
  [/[ƙ¡]/g, 'k'],
  [/[ɗ¦]/g, 'd'],
  [/[ɓ¥]/g, 'b'],
  [/ƴ/g, 'y'],
];

/** The linker -n or -r, alone or with a possessive. */
const GENITIVE = /(...[aeiou])[nr](?:s[au]|k[aiu]|mu|ta)?$/;

export const hausa: Folding = {
  foldLetters: text => applyRules(foldLatinLetters(text), HOOKED_LETTERS),
  getSimilarKeys: word => [word.replace(/ah$/, 'a').replace(GENITIVE, '$1')],
  hasVariableSpacing: true,
};
