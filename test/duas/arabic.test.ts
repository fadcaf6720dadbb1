import phrases from '../../src/assets/duas/zikr.json';
import {duasPack, namesPack} from '../../src/services/duas/contentPacks';

const entries = [...duasPack.rows(), ...namesPack.rows(), ...phrases].filter(
  entry => entry.ar,
);

/** Letters that take no vowel mark in fully vowelled NFC text. */
const UNMARKED_LETTER_PATTERNS = [
  // Lam of the article before a letter with shadda.
  /ل(?=\p{L}\p{M}?\u0651)/gu,
  // Waw after damma and yeh after kasra, as long vowels.
  /(?<=\u064f\u0651?)و(?!\p{M})|(?<=\u0650\u0651?)ي(?!\p{M})/gu,
  /[اآى]/gu,
];

function isFullyVowelled(word: string) {
  const markedLetters = UNMARKED_LETTER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    word.normalize('NFC'),
  );
  return !/\p{L}(?![\u064b-\u0650\u0652])/u.test(markedLetters);
}

test.each(['سبحان', 'سُبحَانَ', 'سُبْحَان', 'رَبّ'])(
  'isFullyVowelled rejects %s',
  word => {
    expect(isFullyVowelled(word)).toBe(false);
  },
);

test('every Arabic word is fully vowelled', () => {
  const words = entries.flatMap(entry => entry.ar.split(' '));
  expect(words.filter(word => !isFullyVowelled(word))).toEqual([]);
});

test('Arabic text has only standard letters, marks, commas and spaces', () => {
  const otherCharacter = /[^\u0621-\u063a\u0641-\u0652\u0670\u060c ]/;
  expect(entries.filter(entry => otherCharacter.test(entry.ar))).toEqual([]);
});

/** Consonants whose transliteration is unaffected by assimilation and pausal forms. */
const LATIN_CONSONANTS = {
  ب: 'b',
  ج: 'j',
  خ: 'k',
  د: 'd',
  ذ: 'd',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 's',
  ص: 's',
  ض: 'd',
  ظ: 'z',
  ع: '‘',
  غ: 'g',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  م: 'm',
};

/** Returns the `LATIN_CONSONANTS` of Arabic or Latin `text` in order, without consecutive duplicates. */
function extractConsonants(text: string) {
  return [...text.toLowerCase()]
    .map(character => LATIN_CONSONANTS[character] ?? character)
    .filter(character => Object.values(LATIN_CONSONANTS).includes(character))
    .join('')
    .replace(/(.)\1+/g, '$1');
}

test('every transliteration has the consonants of its Arabic text', () => {
  const mismatches = entries.filter(
    ({ar, translit}) => extractConsonants(ar) !== extractConsonants(translit),
  );
  expect(mismatches).toEqual([]);
});
