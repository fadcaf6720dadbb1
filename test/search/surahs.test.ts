import {SURAHS} from '../../src/domain/quran/structure';
import surahNames from './fixtures/surahNames.json';
import {findDestinations} from './support';

test.each([
  ['yaseen', 36],
  ['bakara', 2],
  ['nas', 114],
  [' YA-SIN ', 36],
  ['Al-Fātiḥah', 1],
  ['fateha', 1],
  ['surah fateh', 48],
  ['surah al kahf', 18],
  ['kahf surah', 18],
  ['Yasin Suresi', 36],
  ['surah-e-yaseen', 36],
  ['alkahf', 18],
  ['annisa', 4],
  ['Rehman', 55],
  ['Kausar', 108],
  ['Tehreem', 66],
  ['Al-Insyirah', 94],
  ['Ath-Thariq', 86],
  ['Adz-Dzariyat', 51],
  ['sourate youssouf', 12],
  ['Al-Baqoroh', 2],
  ['Al-Insyiroh', 94],
  ['At Tine', 95],
  ['Al Adiyate', 100],
  ['Mohammad', 47],
  ['baqra', 2],
  ['baqarha', 2],
  ['baka', 2],
  ['the cow', 2],
  ['سورة الكهف', 18],
  ['سورہ یٰسین', 36],
  ['ص', 38],
  ['الکوثر', 108],
  ['সূরা ইয়াসিন', 36],
  ['फ़ुरक़ान', 25],
  ['٣٦', 36],
  ['surah 9', 9],
])('%j ranks surah %i first', (query, expectedSurah) => {
  expect(findDestinations(query)[0]).toBe(`surah ${expectedSurah}`);
});

test.each([
  'aaa',
  'Allah',
  'honour',
  'musa',
  'zakat',
  'the',
  'father',
  'come',
  'grass',
  'الله',
])('%j matches no surah', query => {
  expect(findDestinations(query)).toEqual([]);
});

test.each(['saheeh', 'ozek', 'jalandhry'] as const)(
  '"Allah" matches no surah with %s chosen',
  translationId => {
    expect(findDestinations('Allah', translationId)).toEqual([]);
  },
);

test('every surah ranks first for its own number, names and meaning', () => {
  const failedQueries = SURAHS.flatMap(({number, nameEn, nameAr, meaning}) =>
    [String(number), nameEn, nameAr, meaning].filter(
      query => findDestinations(query)[0] !== `surah ${number}`,
    ),
  );
  expect(failedQueries).toEqual([]);
});

test.each([
  ['itani', surahNames.english],
  ['hamidullah', surahNames.french],
  ['kuliev', surahNames.russian],
  ['ozek', surahNames.turkish],
] as const)(
  "with %s, every surah ranks first for quran-meta's name in that language",
  (translationId, names) => {
    const failedSurahs = SURAHS.filter(
      ({number}) =>
        findDestinations(names.split('|')[number - 1], translationId)[0] !==
        `surah ${number}`,
    );
    expect(failedSurahs).toEqual([]);
  },
);

test("every surah is found by quran-meta's English meaning", () => {
  const meanings = surahNames.englishMeanings.split('|');
  const failedSurahs = SURAHS.filter(
    ({number}) =>
      !findDestinations(meanings[number - 1]).includes(`surah ${number}`),
  );
  expect(failedSurahs).toEqual([]);
});
