import {applyRules, foldLatinLetters, type Rules} from '../fold';
import type {Folding} from './folding';

/** British spellings become American, and Arabic loanwords take one form. */
const SPELLINGS: Rules = [
  [/^(\w{3,}|od)our/, '$1or'],
  [/(\w{3}[^aeiou][iy])s(?=e|ing|ation)/, '$1z'],
  [/(..[tb])re(s?)$/, '$1er$2'],
  [/^(def|off|pret|lic)ence/, '$1ense'],
  [/^practiz/, 'practic'],
  [/dgement/, 'dgment'],
  [/^grey/, 'gray'],
  [/^plough/, 'plow'],
  [/^mould/, 'mold'],
  [/^koran/, 'quran'],
  [/^moslem/, 'muslim'],
  [/^m[ou]hamm?[ae]d/, 'muhammad'],
  [/^mecca$/, 'makkah'],
  [/^medina$/, 'madinah'],
  [/^rama?(?:dh|z)an$/, 'ramadan'],
  [/^zaka+t$/, 'zakah'],
];

/** A short stem keeps its final e, which separates "hate" from "hat". */
const SHORT_STEM_WITH_E = /^[^aeiou]*[aeiou][^aeiouwxy]e$/;

const INFLECTIONS: Rules = [
  [/(..)i(?:es|ed|eth|ful)$/, '$1y'],
  [/(..[^sui])s$/, '$1'],
  [/(.{4})(?:ness|ly)$/, '$1'],
  [/(.{4}[ae]n)ce$/, '$1t'],
  [/^([^aeiou]*[aeiou][^aeiouwxy])(?:ed|ing|eth)$/, '$1e'],
  [/([aeiouy].*[^e]|[aeiou][^aeiou])(?:ed|ing|eth)$/, '$1'],
];

/** Words that only look inflected. */
const UNINFLECTED = /^(?:news|evenings?|goods|hardly|witness|wicked|earring)$/;

function getStem(word: string): string {
  if (UNINFLECTED.test(word)) {
    return word;
  }
  const stem = applyRules(applyRules(word, SPELLINGS), INFLECTIONS);
  return SHORT_STEM_WITH_E.test(stem)
    ? stem
    : stem.replace(/(..[^e])e$/, '$1').replace(/(..)([^aeios])\2$/, '$1$2');
}

/**
 * Itani writes "God" where the other translations have "Allah". In a verse that word keeps its
 * capital, so that "Allah" does not find "gods". Queries are in lower case before they are folded.
 */
const GOD = /\bGod\b|\bgod(?=['’]s)/;

const ALIASES = new Map([
  ['God', ['god', 'allah']],
  ['Gods', ['allahs']],
  ['allah', ['god']],
  ['allahs', ['Gods']],
]);

export const english: Folding = {
  foldLetters: text => text.split(GOD).map(foldLatinLetters).join('God'),
  getAliases: term => ALIASES.get(term) ?? [],
  getSimilarKeys: word =>
    word.startsWith('God') ? ['allah', 'god'] : [getStem(word)],
  getQueryKeys: word => [word === 'Gods' ? 'allah' : getStem(word)],
};
