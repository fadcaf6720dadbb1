import fc from 'fast-check';
import {toArabicDigits} from '../../src/domain/digits';
import {
  citationOf,
  LAST_VERSE,
  referenceOf,
} from '../../src/domain/quran/structure';
import {findDestinations, PROPERTY_OPTIONS, runSearch} from './support';

test.each([
  '2:255',
  '۲ : ۲۵۵',
  '\u200f2.255',
  '2-255',
  '[2:255]',
  '(Q2:255)',
  '2:255-257',
  '2:255–3:4',
  'baqarah 255',
  'baqra 255',
  'baqarah 255-257',
  'baqarah 255, 256',
  '2:255 baqarah',
  'البقرة ٢٥٥',
  'Quran, Al-Baqara 2:255',
  'Q.S. Al-Baqarah [2]: 255',
  'Surah 2 verse 255',
  'verse 255 of surah 2',
  'Bakara suresi 255. ayet',
  'сура 2 аят 255',
  'সূরা বাকারা আয়াত ২৫৫',
  'Ayatul Kursi',
])('%j resolves to 2:255', query => {
  expect(findDestinations(query)).toEqual(['2:255']);
});

test.each([
  ['fatiha 1-7', '1:1'],
  ['baqarah 2 to 5', '2:2'],
  ['ikhlas 112', 'surah 112'],
  ['juz 30', 'juz 30'],
  ['Para30', 'juz 30'],
  ['30th juz', 'juz 30'],
  ['جزء ٣٠', 'juz 30'],
  ['PAGE 50', 'page 50'],
  ['صفحة ٥٠', 'page 50'],
  ['hizb 5', 'hizb 5'],
  ['الحزب ٥', 'hizb 5'],
  ['juz 3 hizb 2', 'hizb 6'],
  ['quarter 18', 'quarter 18'],
  ['¼ Hizb 5', 'quarter 18'],
  ['hizb 5 quarter 2', 'quarter 18'],
  ['hizb 5½', 'quarter 19'],
  ['نصف الحزب ٥', 'quarter 19'],
  ['hizb 5 3/4', 'quarter 20'],
  ['ثلاثة أرباع الحزب ٥', 'quarter 20'],
])('%j resolves to %s', (query, expectedDestination) => {
  expect(findDestinations(query)).toEqual([expectedDestination]);
});

test.each([
  ['2:287', {kind: 'ayah', name: 'Al-Baqarah', max: 286}],
  ['nas 7', {kind: 'ayah', name: 'An-Nas', max: 6}],
  ['115:1', {kind: 'surah', max: 114}],
  ['juz 31', {kind: 'juz', max: 30}],
  ['hizb 61', {kind: 'hizb', max: 60}],
  ['hizb 5 quarter 5', {kind: 'hizbQuarter', max: 4}],
  ['quarter 241', {kind: 'quarter', max: 240}],
  ['page 0', {kind: 'page', max: 604}],
  [
    'nisa 2:255',
    {kind: 'mismatch', name: 'An-Nisa', number: 4, citedNumber: 2},
  ],
  [
    'surah 19 kahf',
    {kind: 'mismatch', name: 'Al-Kahf', number: 18, citedNumber: 19},
  ],
  ['a', {kind: 'tooShort'}],
])('%j is refused with its cause', (query, problem) => {
  expect(runSearch(query)).toEqual({destinations: [], groups: [], problem});
});

test('a query of 5,000 characters is accepted', () => {
  expect(runSearch('z'.repeat(5000)).problem).toBeUndefined();
});

test('a query of 5,001 characters is refused', () => {
  expect(runSearch('z'.repeat(5001)).problem).toEqual({
    kind: 'tooLong',
    max: 5000,
  });
});

test('a bare number ranks the verse of the open surah first', () => {
  expect(findDestinations('25', 'itani', 2)).toEqual([
    '2:25',
    'surah 25',
    'page 25',
    'juz 25',
  ]);
});

test('"verse 25" is a verse of the open surah', () => {
  expect(findDestinations('verse 25', 'itani', 2)).toEqual(['2:25']);
});

test('any reference resolves with any separator, in Latin or Arabic digits', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: LAST_VERSE}),
      fc.constantFrom(':', ' ', '.', '، '),
      fc.constantFrom(String, toArabicDigits),
      (verseId, separator, formatNumber) => {
        const {surah, ayah} = referenceOf(verseId);
        const query = `${formatNumber(surah)}${separator}${formatNumber(ayah)}`;
        expect(findDestinations(query)).toEqual([citationOf(verseId)]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
