import fc from 'fast-check';
import uthmani from '../../assets/data/editions/uthmani.json';
import {
  justifyLine,
  MAX_SCALE_X,
} from '../../src/domain/quran/mushaf/justifyLine';
import {buildPageLines} from '../../src/domain/quran/mushaf/pageLines';
import {
  computePageMetrics,
  LINES_PER_PAGE,
  PAGE_FOOTER_HEIGHT,
} from '../../src/domain/quran/mushaf/pageMetrics';
import {
  findLastVisibleVerse,
  getVerseSpans,
} from '../../src/domain/quran/mushaf/verseSpans';
import {
  citationOf,
  getPageRange,
  hasBasmalaHeading,
  PAGE_COUNT,
  QUARTER_STARTS,
  referenceOf,
  SURAHS,
} from '../../src/domain/quran/structure';
import {formatVerseText} from '../../src/domain/quran/verseText';

const PAGES = Array.from({length: PAGE_COUNT}, (_, index) => {
  const {first, last} = getPageRange(index + 1);
  return buildPageLines(index + 1, uthmani.slice(first - 1, last));
});
const VERSE_LINES = PAGES.flat().filter(line => line.kind === 'verses');

const getWords = line => line.segments.flatMap(({words}) => words);
const splitAtSpaces = (text: string) => text.split(/[ \u00a0]/);

describe('the 604 pages', () => {
  test('hold every word and verse number of the Quran once, in order', () => {
    const expectedWords = uthmani.flatMap((text, index) =>
      splitAtSpaces(formatVerseText(index + 1, text, 'uthmani')),
    );
    expect(VERSE_LINES.flatMap(getWords).flatMap(splitAtSpaces)).toEqual(
      expectedWords,
    );
  });

  test('have 15 lines each, after two opening pages of 8', () => {
    expect(PAGES.map(lines => lines.length)).toEqual([
      8,
      8,
      ...Array(602).fill(15),
    ]);
  });

  test('open each surah with its heading, its basmala if it has one, and its first verse', () => {
    const lines = PAGES.flat();
    for (const surah of SURAHS) {
      const headingIndex = lines.findIndex(
        line => line.kind === 'heading' && line.surah === surah,
      );
      const expectedLines = [
        ...(hasBasmalaHeading(surah) ? ['basmala'] : []),
        surah.firstVerse,
      ];
      const nextLines = lines
        .slice(headingIndex + 1, headingIndex + 1 + expectedLines.length)
        .map(line =>
          line.kind === 'verses' ? line.segments[0].verseId : line.kind,
        );
      expect(nextLines).toEqual(expectedLines);
    }
  });

  test('have 114 headings and 112 basmalas', () => {
    const countLines = (kind: string) =>
      PAGES.flat().filter(line => line.kind === kind).length;
    expect([countLines('heading'), countLines('basmala')]).toEqual([114, 112]);
  });

  test('open 566 lines with a verse number, as the print does', () => {
    expect(
      VERSE_LINES.filter(line => /[٠-٩]/.test(getWords(line)[0])),
    ).toHaveLength(566);
  });

  test('print ۞ at every quarter that does not start a surah, and nowhere else', () => {
    const signedVerseIds = uthmani.flatMap((text, index) =>
      text.includes('۞') ? [index + 1] : [],
    );
    expect(signedVerseIds).toEqual(
      QUARTER_STARTS.filter(verseId => referenceOf(verseId).ayah > 1),
    );
  });
});

describe.each([17.5, 20])('justification to %d em', textWidthEm => {
  const justifications = VERSE_LINES.filter(
    line => line.widthFraction === 1,
  ).map(line => justifyLine(line, textWidthEm));

  test('fills every line that is not centred', () => {
    const errors = justifications.map(({segmentBounds}) =>
      Math.abs(
        segmentBounds[0].rightEm - segmentBounds.at(-1).leftEm - textWidthEm,
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-9);
  });

  test('keeps the distortion of letters within bounds', () => {
    const scales = justifications.map(({scaleX}) => scaleX);
    expect(Math.min(...scales)).toBeGreaterThan(0.79);
    expect(Math.max(...scales)).toBeLessThanOrEqual(MAX_SCALE_X);
  });
});

describe('page metrics', () => {
  const viewports = fc.record({
    width: fc.double({min: 280, max: 1400, noNaN: true}),
    height: fc.double({min: 200, max: 1400, noNaN: true}),
    pixelRatio: fc.constantFrom(1, 1.5, 2, 2.625, 2.75, 3, 3.5),
  });
  const assertForViewports = (predicate, arbitrary = viewports) =>
    fc.assert(
      fc.property(arbitrary, viewport =>
        predicate(computePageMetrics(viewport), viewport),
      ),
      {seed: 604, numRuns: 300},
    );

  test('fit a portrait page and its footer on one screen', () => {
    assertForViewports(
      ({lineHeight, height}) =>
        expect(
          LINES_PER_PAGE * lineHeight + PAGE_FOOTER_HEIGHT,
        ).toBeLessThanOrEqual(height),
      viewports.filter(({width, height}) => width <= height),
    );
  });

  test('fill the width in landscape', () => {
    assertForViewports(
      ({textWidth, width}) => expect(textWidth / width).toBeGreaterThan(0.93),
      viewports.filter(({width, height}) => width > height),
    );
  });

  test('give a font size that Android does not enlarge when it rounds up to a pixel', () => {
    assertForViewports(({fontSize}, {pixelRatio}) => {
      const pixelSize = Math.fround(Math.fround(fontSize) * pixelRatio);
      expect(Math.ceil(pixelSize) - pixelSize).toBeLessThan(0.01);
    });
  });

  test('give a whole line height that holds the tallest marks', () => {
    const INK_HEIGHT_EM = 1.86;
    assertForViewports(({lineHeight, enlargedFontSize}) => {
      expect(lineHeight % 1).toBe(0);
      expect(lineHeight).toBeGreaterThan(INK_HEIGHT_EM * enlargedFontSize);
    });
  });

  test('leave a line 6% of slack before it would wrap', () => {
    assertForViewports(({textWidth, width}) =>
      expect(width / textWidth).toBeGreaterThan(1.06),
    );
  });
});

test.each([
  [1.9, '2:5'],
  [2, '2:6'],
  [14.9, '2:15'],
  [15, '2:16'],
])(
  'with %d lines of page 3 in view, the last whole verse is %s',
  (lineCount, expectedCitation) => {
    expect(
      citationOf(findLastVisibleVerse(getVerseSpans(PAGES[2]), lineCount)),
    ).toBe(expectedCitation);
  },
);
