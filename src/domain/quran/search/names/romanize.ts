import {applyRules, type Rules} from '../fold';

/** Parses pairs of a letter and its Latin spelling, as in "аa шsh". */
const parseLetters = (pairs: string): [string, string][] =>
  pairs.split(' ').map(pair => [pair[0], pair.slice(1)]);

const CYRILLIC =
  'аa бb вv гg дd еe ёe жj зz иi йy кk лl мm нn оo пp рr сs тt уu фf хh цs чch шsh щsh ъ ыi ь эe юyu яya';
const DEVANAGARI_CONSONANTS =
  'कk खkh गg घgh चch छs जj झj टt ठt डd ढd णn तt थt दd धd नn पp फf बb भb मm यy रr लl वw शsh षsh सs हh';
const DEVANAGARI_VOWELS =
  'अa आa इi ईi उu ऊu एe ऐai ओo औau \u093ea \u093fi \u0940i \u0941u \u0942u \u0947e \u0948ai \u094bo \u094cau \u0902n \u0901 \u0903h \u094d';

const LATIN_BY_LETTER = new Map(
  [CYRILLIC, DEVANAGARI_CONSONANTS, DEVANAGARI_VOWELS].flatMap(parseLetters),
);

/** Unicode lays Bengali out as it does Devanagari, at this distance. */
const BENGALI_OFFSET = 0x80;

const BENGALI_SPELLINGS: Rules = [
  // A joined ব marks an emphatic consonant, and য without a nukta is z.
  [/([কতদসছ])\u09cdব/g, '$1'],
  [/ওয\u09bc/g, 'व'],
  [/(^|[^\u09cd])য(?!\u09bc)/g, '$1জ'],
];

const CONTEXTUAL_SPELLINGS: Rules = [
  [/([лк])я/g, '$1а'],
  [/\u093c/g, ''],
  // A consonant with no vowel sign has an inherent vowel, which is often silent.
  [/([क-ह])(?=[अ-ह]|\u0902|\u0903)/g, '$1A'],
];

/** Spells the Cyrillic, Devanagari and Bengali letters of folded `text` in Latin ones, with A for an inherent vowel. */
export function romanize(text: string): string {
  const devanagari = applyRules(text, BENGALI_SPELLINGS).replace(
    /[\u0980-\u09ff]/g,
    letter => String.fromCharCode(letter.charCodeAt(0) - BENGALI_OFFSET),
  );
  return applyRules(devanagari, CONTEXTUAL_SPELLINGS).replace(
    /[^ -~]/g,
    letter => LATIN_BY_LETTER.get(letter) ?? letter,
  );
}
