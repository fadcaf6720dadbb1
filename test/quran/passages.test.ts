import {
  PASSAGE_COUNT,
  passageOf,
  versesOfPassage,
} from '../../src/domain/quran/passages';
import {
  isSajdah,
  JUZ_STARTS,
  LAST_VERSE,
  PAGE_STARTS,
  QUARTER_STARTS,
  SURAHS,
} from '../../src/domain/quran/structure';
import {
  findLastCompleteVerse,
  findTopVerse,
  findVerseBounds,
} from '../../src/domain/quran/verseBounds';

const createRange = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

describe('passages', () => {
  const passages = createRange(1, PASSAGE_COUNT).map(versesOfPassage);

  test('contain every verse once', () => {
    expect(
      passages.flatMap(({first, last}) => createRange(first, last)),
    ).toEqual(createRange(1, LAST_VERSE));
  });

  test.each([
    ['surah', SURAHS.map(surah => surah.firstVerse)],
    ['page', PAGE_STARTS],
    ['juz', JUZ_STARTS],
    ['quarter', QUARTER_STARTS],
  ])('start at every %s', (_, verseIds) => {
    expect(passages.map(({first}) => first)).toEqual(
      expect.arrayContaining([...verseIds]),
    );
  });

  test('end at every sajdah', () => {
    const sajdahs = createRange(1, LAST_VERSE).filter(isSajdah);
    expect(
      sajdahs.map(verseId => versesOfPassage(passageOf(verseId)).last),
    ).toEqual(sajdahs);
  });
});

describe('verse bounds', () => {
  const layOut = (verseTexts: string[], lineTexts: string[]) =>
    findVerseBounds(
      1,
      verseTexts,
      lineTexts.map((text, index) => ({text, y: 100 + index * 60, height: 60})),
    );

  const passage = layOut(
    ['a b c1', 'd2', 'e f g h3', 'i4'],
    ['a b ', 'c1 d2 e ', 'f g ', 'h3 ', 'i4'],
  );

  test('a verse spans the lines of its first and last word', () => {
    expect(
      passage.map(({firstLine, lastLine}) => [firstLine.y, lastLine.y]),
    ).toEqual([
      [100, 160],
      [160, 160],
      [160, 280],
      [340, 340],
    ]);
  });

  test('a number inside a verse, as in IndoPak 1:7, does not end it', () => {
    const [verse] = layOut(
      ['a\u202e٦\u202c b\u00a0\u202e٧\u202c'],
      ['a\u202e٦ ', 'b\u00a0\u202e٧'],
    );
    expect(verse.lastLine.y).toBe(160);
  });

  test('the strips divide the text in verse order', () => {
    expect(
      passage.map(({stripTop, stripBottom}) => [stripTop, stripBottom]),
    ).toEqual([
      [100, 184],
      [184, 208],
      [208, 340],
      [340, 400],
    ]);
  });

  test.each([
    ['above the text', 0, 4, 1],
    ['12 points above a line', 148, 1, 2],
    ['on a line where two verses begin', 160, 1, 2],
    ['on the line where the previous position begins', 160, 3, 3],
    ['inside a verse', 220, 1, 3],
    ['on the last line of a verse', 280, 4, 3],
    ['below the text', 380, 4, 5],
  ])('the top verse %s', (_, y, previousVerseId, expectedVerseId) => {
    expect(findTopVerse(passage, y, previousVerseId)).toBe(expectedVerseId);
  });

  test.each([
    [219, 0],
    [220, 2],
    [399, 3],
    [400, 4],
  ])('the last complete verse above %i is %i', (y, expectedVerseId) => {
    expect(findLastCompleteVerse(passage, y)).toBe(expectedVerseId);
  });
});
