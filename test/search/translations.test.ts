import fc from 'fast-check';
import {TRANSLATION_IDS} from '../../src/domain/quran/editions/registry';
import {splitWords} from '../../src/domain/quran/search/matches';
import {LAST_VERSE} from '../../src/domain/quran/structure';
import {
  findCitations,
  findHighlights,
  PROPERTY_OPTIONS,
  readTexts,
  runSearch,
} from './support';

describe('English query', () => {
  test.each([
    ['  NIGHT  of decree ', ['97:1', '97:2', '97:3']],
    ['no doubt a guide', ['2:2']],
    ['Abraham Ishmael', ['2:133', '2:140', '2:125']],
    ['slumber throne', ['2:255']],
    ['spider 🙏', ['29:41']],
    ['spide', ['29:41']],
    ['praise be to Allah', ['1:2']],
  ])('%j lists %j first', (query, expectedCitations) => {
    expect(findCitations(query).slice(0, expectedCitations.length)).toEqual(
      expectedCitations,
    );
  });

  test('does not match a word suffix', () => {
    expect(findCitations('pider')).toEqual([]);
  });

  test('lists a whole word before longer words that begin with it', () => {
    const citations = findCitations('sin');
    expect(citations.indexOf('2:173')).toBeLessThan(citations.indexOf('2:31'));
  });

  test('"Allah" matches "God" but not "god"', () => {
    expect(findHighlights('Allah', '2:255')).toEqual(['God!']);
  });

  test('highlights each of the words apart once', () => {
    expect(findHighlights('throne the', '2:255')).toEqual(['Throne', 'the']);
  });
});

test.each([
  ['itani', "God's mercy", '39:53'],
  ['itani', "Allah's mercy", '39:53'],
  ['itani', 'honour', '3:26'],
  ['itani', 'wrong doers', '2:35'],
  ['pickthall', 'neighbor', '4:36'],
  ['saheeh', 'ramadan', '2:185'],
  ['saheeh', 'Ramadhan', '2:185'],
  ['saheeh', 'fasting for a limited number', '2:184'],
  ['saheeh', 'mecca', '48:24'],
  ['kemenag', 'puasa', '2:183'],
  ['kemenag', 'sholat', '2:3'],
  ['kemenag', 'tolong', '1:5'],
  ['basmeih', 'takwa', '2:183'],
  ['jalandhry', 'روزہ', '2:183'],
  ['jalandhry', 'زکات', '9:103'],
  ['jalandhry', 'کر لے', '2:184'],
  ['makarem', 'آورده اید روزه', '2:183'],
  ['makarem', 'میکنند', '2:3'],
  ['muyassar', 'بعبادته وحده', '6:71'],
  ['hamidullah', 'miséricordieux', '1:1'],
  ['hamidullah', 'misericordieux', '1:1'],
  ['hamidullah', 'coeur', '2:7'],
  ['hamidullah', 'prière', '2:3'],
  ['ozek', 'ORUC', '2:183'],
  ['ozek', 'İBRAHİM', '2:124'],
  ['ozek', 'sabır', '2:155'],
  ['ozek', 'kitap', '2:44'],
  ['kuliev', 'ПОСТ', '2:183'],
  ['kuliev', 'огонь', '2:24'],
  ['omari', 'रोजा', '2:187'],
  ['omari', 'कुरान', '2:185'],
  ['zakaria', 'আল্লাহর', '1:1'],
  ['zakaria', 'রোজা', '2:183'],
  ['zakaria', 'মুসা', '2:51'],
  ['gumi', 'kiyama', '2:85'],
  ['gumi', 'hakuri', '2:45'],
  ['barwani', 'mlioamini', '2:183'],
  ['barwani', 'swala', '2:3'],
] as const)('in %s, %j finds %s', (translationId, query, expectedCitation) => {
  expect(findCitations(query, translationId)).toContain(expectedCitation);
});

test.each([
  ['hamidullah', 'jeûne', '18:10'],
  ['kemenag', 'ikan', '2:3'],
  ['jalandhry', 'روزہ', '2:8'],
  ['jalandhry', 'میں', '1:2'],
] as const)(
  'in %s, %j does not find the unrelated word in %s',
  (translationId, query, citation) => {
    const citations = findCitations(query, translationId);
    expect(citations).not.toEqual([]);
    expect(citations).not.toContain(citation);
  },
);

test('an Urdu word lists its own form first', () => {
  expect(findCitations('روزہ', 'jalandhry')[0]).toBe('2:184');
});

test.each(['jalandhry', 'makarem', 'muyassar'] as const)(
  'the exact matches in the Quran stay first with %s',
  translationId => {
    expect(findCitations('الرحمن', translationId).slice(0, 48)).toEqual(
      findCitations('الرحمن'),
    );
  },
);

test.each(TRANSLATION_IDS)(
  'any four words of %s find their verse, with a highlight',
  translationId => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: LAST_VERSE}),
        fc.nat(),
        (verseId, randomIndex) => {
          const words = splitWords(readTexts(translationId)[verseId - 1]);
          fc.pre(words.length > 4);
          const start = randomIndex % (words.length - 4);
          const {groups} = runSearch(
            words.slice(start, start + 4).join(' '),
            translationId,
          );
          const group = groups.find(({verseIds}) => verseIds.includes(verseId));
          expect(group?.findWordIndexes(verseId).size).toBeGreaterThan(0);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

describe('any query', () => {
  const arbitraryQuery = fc.string({
    unit: fc.constantFrom(...'aehlnst .*(\\2:-٣المنهءَ'),
    maxLength: 6,
  });

  test.each(['.*', '[a-z]+', '(', '\\', '^In', '%', 'a|b', 'constructor'])(
    '%j is matched literally',
    query => {
      expect(findCitations(query)).toEqual([]);
    },
  );

  test('lists each verse once', () => {
    fc.assert(
      fc.property(arbitraryQuery, query => {
        const citations = findCitations(query);
        expect(new Set(citations).size).toBe(citations.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has a highlight in the first verse of each group', () => {
    fc.assert(
      fc.property(arbitraryQuery, query =>
        runSearch(query).groups.every(
          ({verseIds, findWordIndexes}) =>
            findWordIndexes(verseIds[0]).size > 0,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
