import {
  citationOf,
  endOfDivision,
  HIZB_STARTS,
  HIZBS_PER_JUZ,
  isSajdah,
  JUZ_STARTS,
  juzOf,
  LAST_VERSE,
  PAGE_STARTS,
  pageOf,
  QUARTER_STARTS,
  referenceOf,
  SURAHS,
  verseAt,
} from '../../src/domain/quran/structure';
import {parseCitation} from './support/citations';

const createRange = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const VERSE_IDS = createRange(1, LAST_VERSE);

test.each([
  [114, 'surahs', SURAHS],
  [86, 'Meccan surahs', SURAHS.filter(surah => surah.meccan)],
  [30, 'juz', JUZ_STARTS],
  [60, 'hizbs', HIZB_STARTS],
  [240, 'quarters', QUARTER_STARTS],
  [604, 'pages', PAGE_STARTS],
  [15, 'sajdahs', VERSE_IDS.filter(isSajdah)],
])('there are %i %s', (expectedCount, _name, items) => {
  expect(items).toHaveLength(expectedCount);
});

test('2:255 is in juz 3 on page 42', () => {
  const verse = parseCitation('2:255');
  expect({juz: juzOf(verse), page: pageOf(verse)}).toEqual({juz: 3, page: 42});
});

test('every verse id round-trips through its reference', () => {
  expect(VERSE_IDS.map(id => verseAt(referenceOf(id)))).toEqual(VERSE_IDS);
});

test.each(['0:1', '2:0', '2:287', '115:1', '2:1.5'])(
  '%s has no verse id',
  citation => {
    expect(parseCitation(citation)).toBeUndefined();
  },
);

test.each([
  [4, '3:93'],
  [11, '9:93'],
  [23, '36:28'],
])('juz %i starts at %s', (juz, expectedCitation) => {
  expect(citationOf(JUZ_STARTS[juz - 1])).toBe(expectedCitation);
});

test('the 30 juz contain every verse once', () => {
  const verseIds = JUZ_STARTS.flatMap((first, index) =>
    createRange(first, endOfDivision(JUZ_STARTS, index + 1)),
  );
  expect(verseIds).toEqual(VERSE_IDS);
});

test('every juz starts with a hizb', () => {
  expect(HIZB_STARTS.filter((_, index) => index % HIZBS_PER_JUZ === 0)).toEqual(
    JUZ_STARTS,
  );
});

test('quarter 106 starts at 15:49, where the text prints its sign', () => {
  expect(citationOf(QUARTER_STARTS[106 - 1])).toBe('15:49');
});

test.each([
  [1, 'Al-Fatihah', 'The Opening'],
  [3, "Ali 'Imran", 'The Family of Imran'],
  [10, 'Yunus', 'Jonah'],
  [24, 'An-Nur', 'The Light'],
  [97, 'Al-Qadr', 'The Night of Decree'],
  [114, 'An-Nas', 'Mankind'],
])('surah %i is named %s, %s', (number, nameEn, meaning) => {
  expect(SURAHS[number - 1]).toMatchObject({nameEn, meaning});
});
