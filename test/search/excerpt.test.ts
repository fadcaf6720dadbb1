import {buildExcerpt} from '../../src/domain/quran/search/excerpt';
import {foldText} from '../../src/domain/quran/search/fold';
import {
  removeVerseEnding,
  toIndoPakWordIndexes,
} from '../../src/domain/quran/search/indoPakWords';
import {toUthmaniWordIndexes} from '../../src/domain/quran/search/transliteratedWords';
import {citationOf} from '../../src/domain/quran/structure';
import {readTexts} from './support';

const LETTERS = 'a b c d e f g h i j k l m n o p';

/** Puts each highlight between angle brackets. */
const formatExcerpt = (
  text: string,
  matchIndexes: number[],
  showsEveryMatch = false,
) =>
  buildExcerpt(text, new Set(matchIndexes), {maxWordCount: 6, showsEveryMatch})
    .map(run => (run.kind === 'match' ? `<${run.text}>` : run.text))
    .join('')
    .replace(/\u00a0/g, ' ');

test('without a match, an excerpt is the opening words', () => {
  expect(formatExcerpt(LETTERS, [])).toBe('a b c d e f …');
});

test('an excerpt starts a little before its match', () => {
  expect(formatExcerpt(LETTERS, [7, 8])).toBe('… f g <h i> j k …');
});

test('an excerpt can be cut between distant matches', () => {
  expect(formatExcerpt(LETTERS, [1, 15], true)).toBe('a <b> c … n o <p>');
});

test('a highlight leaves out the punctuation around it', () => {
  expect(formatExcerpt('say, “(peace),” then', [1])).toBe(
    'say, “(<peace>),” then',
  );
});

test('a dash separates words', () => {
  expect(formatExcerpt('light—upon light', [1])).toBe('light—<upon> light');
});

test('each Uthmani word maps to the IndoPak words that have its letters', () => {
  // The two scripts differ in their weak letters, and in one ن of 72:16.
  const getLetters = (text: string) => foldText(text).replace(/[^ب-مه]/g, '');
  const misalignedCitations = readTexts('uthmani').flatMap(
    (text, verseIndex) => {
      const indoPakWords = removeVerseEnding(
        readTexts('indopak')[verseIndex],
      ).split(' ');
      const isAligned = text.split(' ').every((word, wordIndex) => {
        const indexes = toIndoPakWordIndexes(
          verseIndex + 1,
          new Set([wordIndex]),
        );
        const mappedText = [...indexes]
          .map(index => indoPakWords[index])
          .join('');
        return getLetters(mappedText).includes(getLetters(word));
      });
      return isAligned ? [] : citationOf(verseIndex + 1);
    },
  );
  expect(misalignedCitations).toEqual([]);
});

test('a transliterated word maps only to Uthmani words that have its letters', () => {
  const letters = Object.entries({
    d: /[دذت]/,
    f: 'ف',
    g: 'غ',
    j: 'ج',
    z: 'ز',
    q: 'ق',
    ḥ: 'ح',
    ʿ: 'ع',
    k: /[كخ]/,
  });
  const misalignedCitations = readTexts('transliteration').flatMap(
    (text, verseIndex) => {
      const uthmaniText = readTexts('uthmani')[verseIndex];
      const uthmaniWords = uthmaniText.split(' ');
      const isAligned = text.split(' ').every((word, wordIndex) => {
        const indexes = toUthmaniWordIndexes(
          new Set([wordIndex]),
          text,
          uthmaniText,
        );
        const arabic = [...indexes].map(index => uthmaniWords[index]).join(' ');
        return (
          arabic === '' ||
          letters.every(
            ([latin, letter]) => !word.includes(latin) || arabic.match(letter),
          )
        );
      });
      return isAligned ? [] : citationOf(verseIndex + 1);
    },
  );
  // These open with the name of a letter, which has sounds that the letter lacks.
  expect(misalignedCitations).toEqual(['38:1', '50:1']);
});
