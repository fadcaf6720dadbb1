import {
  PASSAGE_COUNT,
  verseAtOffset,
  versesOfPassage,
  versesOnLines,
} from '../../src/domain/quran/passages';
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
  surahOf,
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

describe('passages', () => {
  const passages = createRange(1, PASSAGE_COUNT).map(versesOfPassage);

  test('contain every verse once', () => {
    expect(
      passages.flatMap(({first, last}) => createRange(first, last)),
    ).toEqual(VERSE_IDS);
  });

  test('cross no page or surah boundary', () => {
    const crossingPassages = passages.filter(
      ({first, last}) =>
        pageOf(first) !== pageOf(last) || surahOf(first) !== surahOf(last),
    );
    expect(crossingPassages).toEqual([]);
  });
});

describe('passage lines', () => {
  const lineTexts = [
    'أ ب ',
    'ج\u00a0١ د\u00a0٢ ه ',
    'و ز ',
    'ح\u00a0٣ ',
    'ط\u00a0٤',
  ];
  const lines = versesOnLines(
    1,
    lineTexts.map((text, index) => ({text, y: index * 60, height: 60})),
  );

  test('a verse begins on the line of its first word', () => {
    expect(lines.map(line => line.begins)).toEqual([[1], [2, 3], [], [], [4]]);
  });

  test.each([
    [0, 1],
    [29, 1],
    [31, 2],
    [120, 3],
    [180, 3],
    [240, 4],
  ])('offset %i maps to verse %i', (offset, expectedVerse) => {
    expect(verseAtOffset(1, lines, offset, 1)).toBe(expectedVerse);
  });

  test('an offset past the last line maps to the next passage', () => {
    expect(verseAtOffset(1, lines, 290, 1)).toBe(parseCitation('2:1'));
  });

  test('the current verse is kept when an earlier verse begins on the same line', () => {
    expect(verseAtOffset(1, lines, 62, 3)).toBe(3);
  });
});
