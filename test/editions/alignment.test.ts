import {toArabicDigits} from '../../src/domain/digits';
import {removeMarkers} from '../../src/domain/quran/editions/footnotes';
import {
  EDITION_IDS,
  getEdition,
  type EditionId,
} from '../../src/domain/quran/editions/registry';
import {citationOf, referenceOf} from '../../src/domain/quran/structure';
import {parseCitation} from '../quran/support/citations';
import {readBundledTexts, readBundledVerses} from './support';

const WINDOW_SIZE = 6;
/** A window is shifted if its squared error exceeds this, and a shift divides it by `MIN_ERROR_RATIO`. */
const MIN_SQUARED_ERROR = 0.8;
const MIN_ERROR_RATIO = 5;

const computeSum = (values: number[]) => values.reduce((a, b) => a + b, 0);

/** The logarithm of each verse's length without the translator's glosses, less the edition's mean. */
function computeLengthProfile(editionId: EditionId) {
  const logLengths = readBundledTexts(editionId).map(text => {
    const literalText = removeMarkers(editionId, text).replace(
      /\([^()]*\)/g,
      '',
    );
    return Math.log(literalText.length + 15);
  });
  const mean = computeSum(logLengths) / logLengths.length;
  return logLengths.map(logLength => logLength - mean);
}

const editionIds = EDITION_IDS.filter(id => !getEdition(id).isCommentary);
const profiles = editionIds.map(computeLengthProfile);
const meanProfile = profiles[0].map(
  (_, index) =>
    computeSum(profiles.map(profile => profile[index])) / profiles.length,
);

/** The first verse of each window whose lengths match those of the adjacent verses better than their own. */
function findShiftedWindows(profile: number[]) {
  const citations: string[] = [];
  for (let start = 1; start < profile.length - WINDOW_SIZE; start++) {
    const window = profile.slice(start, start + WINDOW_SIZE);
    const [backError, ownError, forwardError] = [-1, 0, 1].map(shift =>
      computeSum(
        window.map(
          (value, offset) => (value - meanProfile[start + offset + shift]) ** 2,
        ),
      ),
    );
    const shiftedError = Math.min(backError, forwardError);
    if (
      ownError > Math.max(MIN_SQUARED_ERROR, shiftedError * MIN_ERROR_RATIO)
    ) {
      citations.push(citationOf(start + 1));
    }
  }
  return citations;
}

test.each(editionIds)('%s has no run of shifted verses', editionId => {
  expect(findShiftedWindows(computeLengthProfile(editionId))).toEqual([]);
});

test('six verses that each hold the next are detected as shifted', () => {
  const profile = computeLengthProfile('kuliev');
  const start = parseCitation('27:49') - 1;
  profile.copyWithin(start, start + 1, start + 1 + WINDOW_SIZE);
  expect(findShiftedWindows(profile)).toContain('27:49');
});

describe('IndoPak', () => {
  const verses = readBundledVerses('indopak');
  const getPrintedNumber = ({text}) => text.match(/ \u06dd([٠-٩]*)\S*$/)[1];

  test('ends each verse after Al-Fatihah with its own number', () => {
    const laterVerses = verses.slice(7);
    expect(laterVerses.map(getPrintedNumber)).toEqual(
      laterVerses.map(({id}) => toArabicDigits(referenceOf(id).ayah)),
    );
  });

  test('numbers Al-Fatihah as South Asian prints do', () => {
    expect(verses.slice(0, 7).map(getPrintedNumber).join()).toBe(
      ',١,٢,٣,٤,٥,٧',
    );
  });

  test('keeps the 558 ruku signs', () => {
    expect(verses.filter(({text}) => text.includes('\u08d6'))).toHaveLength(
      558,
    );
  });

  test('closes every bidi override within its word', () => {
    const unclosed = /\u202e(?!\S*\u202c)/;
    expect(verses.filter(({text}) => unclosed.test(text))).toEqual([]);
  });

  test('has no U+089C, at which old HarfBuzz breaks letter joining', () => {
    expect(verses.filter(({text}) => text.includes('\u089c'))).toEqual([]);
  });
});

test('the Uthmani text has the basmala only in 1:1 and 27:30', () => {
  const verses = readBundledVerses('uthmani');
  const citations = verses
    .filter(({text}) => text.includes(verses[0].text))
    .map(({id}) => citationOf(id));
  expect(citations).toEqual(['1:1', '27:30']);
});
