import {APOSTROPHES, applyRules, removeAccents, type Rules} from '../fold';
import type {Folding} from './folding';

/** Case does not round-trip for the dotted and dotless i, and most writers omit the circumflex. */
const LETTERS: Rules = [
  [APOSTROPHES, ''],
  [/i\u0307|[ıî]/g, 'i'],
  [/â/g, 'a'],
  [/û/g, 'u'],
];

/** Before a vowel a stem changes, as in "orucu" and "sabret", so a prefix match misses it. */
const SUFFIX_AFTER_CHANGED_STEM =
  /^(.{3,}?[bcdğ]|.{2,}?[^aeiouöü][rlmsz])(?:[ae]|[iuü](?:[mn](?:[iuü]z)?(?:[aeiuü]n?|d[ae]n?)?)?|e[dt].*)$/;

const DICTIONARY_FORM: Rules = [
  [/b$/, 'p'],
  [/d$/, 't'],
  [/ğ$/, 'k'],
];

/** The vowel that "sabır" and "şükür" lose before a suffix. */
const UNSTABLE_VOWEL = /(..[^aeiou])[iu]([rlmsz])$/;

export const turkish: Folding = {
  foldLetters: text => applyRules(text.toLowerCase(), LETTERS),
  getAliases: term => [removeAccents(term)],
  getSimilarKeys(term) {
    const stem = SUFFIX_AFTER_CHANGED_STEM.exec(term)?.[1];
    return stem ? [removeAccents(applyRules(stem, DICTIONARY_FORM))] : [];
  },
  getQueryKeys: word => [removeAccents(word).replace(UNSTABLE_VOWEL, '$1$2')],
  getSubstitute: removeAccents,
};
