import fc from 'fast-check';
import {toArabicDigits} from '../../src/domain/digits';
import {
  citationOf,
  LAST_VERSE,
  referenceOf,
  SURAHS,
} from '../../src/domain/quran/structure';
import {findDestinations, runSearch} from './support/search';

describe('surah search', () => {
  test.each([
    ['yaseen', 36],
    ['bakara', 2],
    ['nas', 114],
    [' YA-SIN ', 36],
    ['Al-Fātiḥah', 1],
    ['surah al kahf', 18],
    ['alkahf', 18],
    ['Rehman', 55],
    ['Kausar', 108],
    ['baqra', 2],
    ["Ali 'Imran", 3],
    ['the cow', 2],
    ['سورة الكهف', 18],
    ['يس', 36],
    ['الشورى', 42],
    ['الکوثر', 108],
    ['٣٦', 36],
    ['surah 9', 9],
  ])('R10: %j ranks surah %i first', (query, expectedSurah) => {
    expect(findDestinations(query)[0]).toBe(`surah ${expectedSurah}`);
  });

  test('R10: "aaa" matches no surah', () => {
    expect(findDestinations('aaa')).toEqual([]);
  });

  test('a misspelled name with a verse number resolves', () => {
    expect(findDestinations('baqra 255')[0]).toBe('2:255');
  });

  test('every surah ranks first for its own number and names', () => {
    const failedQueries = SURAHS.flatMap(({number, nameEn, nameAr}) =>
      [String(number), nameEn, nameAr].filter(
        query => findDestinations(query)[0] !== `surah ${number}`,
      ),
    );
    expect(failedQueries).toEqual([]);
  });
});

describe('reference search', () => {
  test.each([
    ['30:12', '30:12'],
    ['٣٠:١٢', '30:12'],
    ['30 12', '30:12'],
    ['۳۰ : ۱۲', '30:12'],
    ['\u200f30.12', '30:12'],
    ['30,12', '30:12'],
    ['baqarah 255', '2:255'],
    ['البقرة ٢٥٥', '2:255'],
    ['Quran, Al-Baqara 2:255', '2:255'],
    ['Surah 2 verse 255', '2:255'],
    ['2:255-257', '2:255'],
    ['Ayatul Kursi', '2:255'],
    ['juz 30', 'juz 30'],
    ['Para30', 'juz 30'],
    ['جزء ٣٠', 'juz 30'],
    ['PAGE 50', 'page 50'],
    ['صفحة ٥٠', 'page 50'],
  ])('R11: %j resolves to %s', (query, expectedDestination) => {
    expect(findDestinations(query)).toEqual([expectedDestination]);
  });

  test.each([
    ['2:287', {kind: 'ayah', name: 'Al-Baqara', max: 286}],
    ['nas 7', {kind: 'ayah', name: 'An-Naas', max: 6}],
    ['115:1', {kind: 'surah', max: 114}],
    ['juz 31', {kind: 'juz', max: 30}],
    ['page 0', {kind: 'page', max: 604}],
  ])('R11: %j reports the valid range', (query, problem) => {
    expect(runSearch(query)).toEqual({destinations: [], problem});
  });

  test('a bare number ranks the verse of the open surah first', () => {
    expect(findDestinations('25', 2)).toEqual([
      '2:25',
      'surah 25',
      'page 25',
      'juz 25',
    ]);
  });

  test('any reference resolves with any separator, in Latin or Arabic digits', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: LAST_VERSE}),
        fc.constantFrom(':', ' ', '.', '، '),
        fc.constantFrom(String, toArabicDigits),
        (verse, separator, formatNumber) => {
          const {surah, ayah} = referenceOf(verse);
          const query = `${formatNumber(surah)}${separator}${formatNumber(ayah)}`;
          expect(findDestinations(query)).toEqual([citationOf(verse)]);
        },
      ),
      {seed: 1448, numRuns: 300},
    );
  });
});
