import fc from 'fast-check';
import {foldText} from '../../src/domain/quran/search/fold';
import {citationOf, LAST_VERSE} from '../../src/domain/quran/structure';
import {
  findCitations,
  findHighlights,
  PROPERTY_OPTIONS,
  readTexts,
  runSearch,
} from './support';

test.each([
  ['qul huwa allahu ahad', '112:1'],
  ['kul hu allahu ahadun', '112:1'],
  ['alhamdulillah', '1:2'],
  ['elhamdülillah', '1:2'],
  ['Al Hamdu Lillahi Rabb al-Alameen', '1:2'],
  ['bismillah al rahman al rahim', '1:1'],
  ['Bismillah hir rahman nir raheem', '1:1'],
  ['innalillahi wainnailaihi rojiun', '2:156'],
  ['allah hu samad', '112:2'],
  ['inshallah', '2:70'],
  ['insyaallah', '2:70'],
  ['hasbunallah wa nimal wakeel', '3:173'],
  ['rabbana atina fid dunya hasanah wa fil akhirati hasanah', '2:201'],
  ['rabbi zidni 3ilman', '20:114'],
  ['fabi ayyi ala i rabbikuma tukazziban', '55:13'],
  ['hudan lil muttaqin', '2:2'],
  ['lailatul qadar', '97:1'],
  ['kun faya koon', '2:117'],
  ['iyyaka nab', '1:5'],
])('%j lists %s first', (query, expectedCitation) => {
  expect(findCitations(query)[0]).toBe(expectedCitation);
});

test.each([
  ['musa', '20:9'],
  ['musa', '20:11'],
  ['zakat', '2:43'],
  ['zakah', '2:43'],
  ['isa', '2:87'],
])('%j finds %s', (query, expectedCitation) => {
  expect(findCitations(query)).toContain(expectedCitation);
});

test.each([
  ['lailatul qadr', '97:1'],
  ['rabbul alamin', '1:2'],
  ['ahlul kitab', '3:64'],
  ['yawmud din', '1:4'],
  ['rasulullah', '33:21'],
  ['yaumuddin', '1:4'],
  ['zulqarnain', '18:83'],
])(
  '%j finds %s, where it has another case ending',
  (query, expectedCitation) => {
    expect(findCitations(query)).toContain(expectedCitation);
  },
);

test.each(['jalandhry', 'kuliev', 'muyassar'] as const)(
  'Latin letters find the Arabic with %s chosen',
  translationId => {
    expect(findCitations('qul huwa allahu ahad', translationId)).toEqual([
      '112:1',
    ]);
  },
);

test('a word does not match a longer word that begins alike', () => {
  expect(findCitations('musa')).not.toContain('2:282');
});

test.each(['computer', 'internet', 'pizza', 'salad', 'zzzz', 'the lion king'])(
  '%j matches nothing',
  query => {
    expect(findCitations(query)).toEqual([]);
  },
);

test.each(['man', 'in', 'ant', 'mud'])(
  'the English word %j is not read as Arabic',
  query => {
    const sources = new Set(runSearch(query).groups.map(({source}) => source));
    expect([...sources]).toEqual(['translation']);
  },
);

test('the transliterated words are highlighted', () => {
  expect(findHighlights('al hayyu al qayyum', '2:255')).toEqual([
    'al-ḥayyul-qayyūm,',
  ]);
});

test('a verse typed without diacritics finds itself', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: LAST_VERSE}), verseId => {
      const query = foldText(readTexts('transliteration')[verseId - 1]);
      expect(findCitations(query, 'jalandhry')).toContain(citationOf(verseId));
    }),
    PROPERTY_OPTIONS,
  );
});
