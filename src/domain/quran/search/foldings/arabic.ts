import {applyRules, foldArabicLetters, type Rules} from '../fold';
import type {Folding} from './folding';

/** Spellings of the hamza, which have to be unified before its seats are folded. */
const HAMZA_SPELLINGS: Rules = [
  [/[\u064b-\u0652]/g, ''],
  [/(^|\s)([وف]?)ءا/g, '$1$2آ'],
  [/[ؤئ]و/g, 'ءو'],
  [/ش[ئي]?ئ(?![ء-ي])/g, 'شيء'],
  [/شي(?:أ|ءا)(?![ء-ي])/g, 'شيئا'],
  [/مائ(?=[ةهۃہ](?![ء-ي])|ت)/g, 'مئ'],
];

const FOLDED_SPELLINGS: Rules = [
  [/[ےۓ]/g, 'ي'],
  [/ں/g, 'ن'],
  [/\u200c/g, ''],
  [/(^|\s)ياا?يه/g, '$1يا ايه'],
  [/(^|\s)و\s+(?=\S)/g, '$1و'],
];

/** The nouns that the Quran also writes with an open ت. */
const OPEN_TA_NOUN =
  /(رحم|نعم|امرا|^[ول]?سن|^لعن|معصي|كلم|^بقي|^قر|^فطر|شجر|جن|^ابن|غياب|مرضا)ت$/;

/** Spellings that differ between the mushaf and everyday writing, or between countries. */
const SIMILAR_SPELLINGS: Rules = [
  [OPEN_TA_NOUN, '$1ه'],
  [/(صل|زك|حي|مشك)وه$/, '$1اه'],
  [/(رحم(?=ان)|^[وفبل]?ه(?=اذ)|ذ(?=الك)|^و?ل(?=اكن)|ول(?=ايك))ا/, '$1'],
  [/ربوا$/, 'ربا'],
  [/([يت]س)يل/, '$1ال'],
  [/الليل/, 'اليل'],
  [/جبراييل/, 'جبريل'],
  [/ميكاييل/, 'ميكال'],
  [/ء(?=.)/g, ''],
  [/وو/, 'و'],
  [/(..و)ا$/, '$1'],
];

/** A conjunction, a preposition and the article, in the order that they attach to a word. */
const PROCLITICS = [/^[وف](?=..)/, /^[بكل](?=...)/, /^ال(?!له$)(?=..)/];

function listFormsWithoutProclitics(term: string): string[] {
  const forms: string[] = [];
  let form = term;
  for (const proclitic of PROCLITICS) {
    if (proclitic.test(form)) {
      form = form.replace(proclitic, '');
      forms.push(form);
    }
  }
  // After the preposition ل, the article loses its alef.
  return /^[وف]?لل../.test(term) ? [...forms, form.slice(1)] : forms;
}

/** People leave out a final hamza, and Urdu and Persian write ة as ت. Neither holds in reverse. */
function listSpellingKeys(form: string): string[] {
  const key = applyRules(form, SIMILAR_SPELLINGS);
  return [key, key.replace(/ء$/, '').replace(/(..ا)ه$/, '$1ت')];
}

export const arabic: Folding = {
  foldLetters: text =>
    applyRules(
      foldArabicLetters(applyRules(text, HAMZA_SPELLINGS)),
      FOLDED_SPELLINGS,
    ),
  getAliases: listFormsWithoutProclitics,
  hasProclitics: true,
  getSimilarKeys: term =>
    [...new Set(listSpellingKeys(term))].flatMap(key => [
      key,
      ...listFormsWithoutProclitics(key),
    ]),
  getQueryKeys: word => [applyRules(word, SIMILAR_SPELLINGS)],
  minInfixLength: 2,
  hasVariableSpacing: true,
};
