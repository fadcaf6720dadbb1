import fc from 'fast-check';
import {citationOf, LAST_VERSE} from '../../src/domain/quran/structure';
import {parseCitation} from '../quran/support/citations';
import {
  findCitations,
  findHighlights,
  PROPERTY_OPTIONS,
  readTexts,
  runSearch,
} from './support';

test.each([
  ['الصلاة', 61],
  ['الرحمن', 48],
  ['ابراهيم', 63],
  ['يا أيها', 142],
  ['داود', 16],
])('%s matches %i verses', (query, expectedCount) => {
  expect(findCitations(query)).toHaveLength(expectedCount);
});

test('a word matches with an attached article', () => {
  expect(findCitations('قبور')).toEqual([
    '22:7',
    '35:22',
    '60:13',
    '82:4',
    '100:9',
  ]);
});

test('a word matches inside a longer one', () => {
  expect(findCitations('كفيكهم')).toEqual(['2:137']);
});

test.each([
  ['الكوثر', 'الکوثر'],
  ['الصَّلَاةَ', 'الصلاه'],
  ['الصلاة', 'الصلوة'],
  ['إبراهيم', 'ابراہیم'],
  ['موسى', 'موسیٰ'],
  ['يا أيها', 'ياايها'],
  ['رءوف', 'رؤوف'],
  ['شيء', 'شئ'],
  ['آمنوا', 'ءامنوا'],
  ['السماوات', 'السموات'],
  ['إسماعيل', 'اسمعيل'],
  ['الرحمن', 'الرحمان'],
  ['يسألونك', 'يسئلونك'],
  ['بسم الله', 'باسم الله'],
  ['جبريل', 'جبرائيل'],
])('%s and %s match the same verses', (query, variant) => {
  const expectedCitations = findCitations(query);
  expect(expectedCitations).not.toEqual([]);
  expect(findCitations(variant)).toEqual(expectedCitations);
});

test.each([
  ['مئة', ['2:259', '2:261']],
  ['هرون', ['2:248', '4:163']],
  ['رحمة الله', ['3:107', '39:53', '2:218', '7:56', '11:73', '30:50']],
  ['امرأة فرعون', ['28:9', '66:11']],
  ['ربي زدني علما', ['20:114']],
  ['الحمدلله', ['1:2']],
  ['الحمد الله', ['1:2']],
  ['انشاءالله', ['2:70']],
  ['لااله الا الله', ['37:35', '47:19']],
  ['انا لله و انا اليه راجعون', ['2:156']],
  ['ريب فيه هدى', ['2:2']],
  ['الصبر الصلاة', ['2:45', '2:153']],
  ['الصلاة الصبر', ['2:45', '2:153']],
  ['قال تعالى: ﴿وَقُل رَّبِّ زِدۡنِي عِلۡمٗا﴾ [طه: ١١٤]', ['20:114']],
  ['قل هو الله أحد ﴿١﴾ الله الصمد ﴿٢﴾', ['112:1']],
])('%s lists %j first', (query, expectedCitations) => {
  expect(findCitations(query).slice(0, expectedCitations.length)).toEqual(
    expectedCitations,
  );
});

test('a typed hamza excludes words that lack it', () => {
  expect(findCitations('السماء')).not.toContain('2:255');
});

test('a final hamza is optional', () => {
  expect(findCitations('من السما ما')).toContain('2:22');
});

test.each(['حاسوب', 'تلفاز', 'جامل'])(
  '%s, which the Quran lacks, matches nothing',
  query => {
    expect(findCitations(query)).toEqual([]);
  },
);

test.each(['standard', 'uthmani', 'indopak'] as const)(
  'a verse pasted from the %s text finds itself',
  editionId => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: LAST_VERSE}), verseId => {
        expect(findCitations(readTexts(editionId)[verseId - 1])).toContain(
          citationOf(verseId),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([
  ['الصلاة', '2:3', ['الصلاة']],
  ['السموات', '2:255', ['السماوات', 'السماوات']],
  ['الحمدلله', '1:2', ['الحمد', 'لله']],
  ['الرحيم بسم', '1:1', ['بسم', 'الرحيم']],
])('%s highlights whole words of %s', (query, citation, expectedWords) => {
  expect(findHighlights(query, citation)).toEqual(expectedWords);
});

test.each([
  ['يا أيها الناس اعبدوا', '2:21', [0, 1, 2]],
  ['لا تأخذ بلحيتي', '20:94', [2, 3, 4]],
  ['وأن لو استقاموا', '72:16', [0, 1]],
])(
  '%s highlights the words of %s as the Uthmani text divides them',
  (query, citation, expectedIndexes) => {
    const [group] = runSearch(query).groups;
    expect([...group.findWordIndexes(parseCitation(citation))]).toEqual(
      expectedIndexes,
    );
  },
);
