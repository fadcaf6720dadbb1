import {applyRules, foldLatinLetters, type Rules} from '../fold';
import type {Folding} from './folding';

/** Arabic loanwords, whose spelling differs between Indonesia, Malaysia and everyday use. */
const SPELLINGS: Rules = [
  [/sh?[ao]lat|sembahyang/, 'salat'],
  [/d[zh](?=[aiou][kbl])|zh/g, 'z'],
  [/([sdt])h/g, '$1'],
  [/q/g, 'k'],
  [/sy?[uo]rga/, 'surga'],
  [/sy?(?:ai|e)t[ao]n/, 'setan'],
  [/ri[zj]e?ki|rejeki/, 'rezeki'],
  [/r[ie]d[ao]/, 'rida'],
];

const ENCLITICS = /(.{4,}?)(?:nya|mu|ku)?(?:lah|kah|pun)?$/;
const SUFFIXES = [/kan$/, /an$/, /i$/];

/** Each prefix, with the root's first letter where the prefix absorbs it. */
const PREFIXES: Rules = [
  [/^(?:di|mem)?per|^(?:ber(?!ikan$)|ter|di)/, ''],
  [/^[mp]e(?:ng(?=[aeioughk])|m(?=[bfp])|n(?=[cdjsz])|(?=[lmnrwy]))/, ''],
  [/^[mp]eng(?=[aeiou])/, 'k'],
  [/^[mp]eny(?=[aeiou])/, 's'],
  [/^[mp]em(?=[aeiou])/, 'p'],
  [/^[mp]en(?=[aeiou])/, 't'],
];
const CIRCUMFIX = /^ke(.{4,})an$/;

/** Frequent roots that begin or end like an affix. */
const UNDERIVED =
  /^(?:mereka|memang|perang|pergi|terang|terima|berita|sekali)$/;

const isPossibleRoot = (root: string): boolean =>
  root.length >= 4 || root === 'doa';

/** Without a dictionary several roots are possible, as "mengenal" gives "enal" and "kenal". */
function listRoots(word: string): string[] {
  const spelling = applyRules(word, SPELLINGS);
  const base = spelling.replace(ENCLITICS, '$1');
  if (UNDERIVED.test(base)) {
    return [base];
  }
  const stems = [
    ...new Set([spelling, base]),
    ...SUFFIXES.filter(suffix => suffix.test(base)).map(suffix =>
      base.replace(suffix, ''),
    ),
  ];
  const roots = PREFIXES.filter(([prefix]) => prefix.test(base)).flatMap(
    ([prefix, firstLetter]) =>
      stems.map(stem => stem.replace(prefix, firstLetter)),
  );
  return [...stems, ...roots, base.replace(CIRCUMFIX, '$1')].filter(
    isPossibleRoot,
  );
}

/** Indonesian and Malay. */
export const malay: Folding = {
  foldLetters: foldLatinLetters,
  getSimilarKeys: listRoots,
  hasVariableSpacing: true,
};
