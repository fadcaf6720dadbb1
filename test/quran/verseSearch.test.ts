import fc from 'fast-check';
import {excerptOf} from '../../src/domain/quran/search/excerpt';
import {LAST_VERSE} from '../../src/domain/quran/structure';
import {bundledText} from '../../src/services/quran/bundledText';
import {parseCitation} from './support/citations';
import {findCitations, runSearch, searchQuran} from './support/search';

const PROPERTY_OPTIONS = {seed: 1448, numRuns: 300};

describe('Arabic query', () => {
  test.each([
    ['الصلاة', 61],
    ['الرحمن', 48],
    ['ابراهيم', 63],
    ['يا أيها', 142],
  ])('R12: %s matches %i verses', (query, expectedCount) => {
    expect(findCitations(query)).toHaveLength(expectedCount);
  });

  test('R13: matches inside words', () => {
    expect(findCitations('قبور')).toEqual([
      '22:7',
      '35:22',
      '60:13',
      '82:4',
      '100:9',
    ]);
  });

  test('R13: accepts the Persian kaf', () => {
    expect(findCitations('الکوثر')).toEqual(['108:1']);
  });

  test.each([
    ['الصَّلَاةَ', 'الصلاه'],
    ['إبراهيم', 'ابراہیم'],
    ['موسى', 'موسیٰ'],
    ['يا أيها', 'ياايها'],
    ['رءوف', 'رؤوف'],
    ['شيء', 'شئ'],
    ['آمنوا', 'ءامنوا'],
  ])('%s and %s match the same verses', (query, variant) => {
    const expectedCitations = findCitations(query);
    expect(expectedCitations).not.toEqual([]);
    expect(findCitations(variant)).toEqual(expectedCitations);
  });

  test('matches across pause marks', () => {
    expect(findCitations('ريب فيه هدى')).toEqual(['2:2']);
  });

  test('with a hamza excludes words that lack it', () => {
    expect(findCitations('السماء')).not.toContain('2:255');
  });

  test('without a hamza matches words that have it', () => {
    expect(findCitations('من السما ما')).toContain('2:22');
  });

  test.each(['plain', 'standard', 'arabic'] as const)(
    'copied from the %s edition matches the copied words',
    edition => {
      const verseTexts = bundledText[edition]();
      fc.assert(
        fc.property(fc.integer({min: 1, max: LAST_VERSE}), verse => {
          const words = verseTexts[verse - 1].split(' ').slice(0, 8);
          fc.pre(words.length > 1);
          const matches = runSearch(words.join(' ')).matches!;
          expect(matches.verses).toContain(verse);
          expect([...matches.wordsIn(verse)].slice(0, 2)).toEqual([0, 1]);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test.each([
    ['الصلاة', '2:3', [4]],
    ['يا أيها الناس', '2:21', [0, 1]],
    ['لا تأخذ', '20:94', [2, 3]],
    ['وأن لو', '72:16', [0]],
  ])(
    '%s highlights whole displayed words of %s',
    (query, citation, expectedIndexes) => {
      const wordIndexes = runSearch(query).matches!.wordsIn(
        parseCitation(citation),
      );
      expect([...wordIndexes]).toEqual(expectedIndexes);
    },
  );
});

describe('English query', () => {
  test('ignores case and spacing', () => {
    expect(findCitations('  NIGHT  of decree ')).toEqual([
      '97:1',
      '97:2',
      '97:3',
    ]);
  });

  test('matches across punctuation', () => {
    expect(findCitations('no doubt a guide')).toEqual(['2:2']);
  });

  test('matches a typographic apostrophe with an ASCII one', () => {
    expect(findCitations("God's mercy")).toContain('39:53');
  });

  test('matches words in any order when no verse contains the phrase', () => {
    expect(findCitations('slumber throne')).toEqual(['2:255']);
  });

  test('matches a word prefix', () => {
    expect(findCitations('spide')).toEqual(['29:41']);
  });

  test('does not match a word suffix', () => {
    expect(findCitations('pider')).toEqual([]);
  });

  test('searches only the selected translation', () => {
    expect(searchQuran('whispereth', 'itani').matches!.verses).toEqual([]);
    expect(searchQuran('whispereth', 'pickthall').matches!.verses).toContain(
      parseCitation('114:5'),
    );
  });

  test('matches "God" for "Allah" in Itani', () => {
    expect(findCitations('praise be to Allah')).toContain('1:2');
  });
});

describe('any query', () => {
  const arbitraryQuery = fc.string({
    unit: fc.constantFrom(...'aehlnst .*(\\2:٣المنهءَ'),
    maxLength: 5,
  });

  test.each(['.*', '[a-z]+', '(', '\\', '^In', '%', 'a|b'])(
    '%j is matched literally',
    query => {
      expect(findCitations(query)).toEqual([]);
    },
  );

  test('is accepted at 200 characters', () => {
    expect(runSearch('z'.repeat(200)).problem).toBeUndefined();
  });

  test('is rejected at 201 characters', () => {
    expect(runSearch('z'.repeat(201)).problem).toEqual({
      kind: 'tooLong',
      max: 200,
    });
  });

  test('returns distinct verses in ascending order', () => {
    fc.assert(
      fc.property(arbitraryQuery, query => {
        const verses = runSearch(query).matches?.verses ?? [];
        expect(verses).toEqual([...new Set(verses)].sort((a, b) => a - b));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has a highlighted word in the excerpt of each match', () => {
    fc.assert(
      fc.property(arbitraryQuery, query => {
        const {matches} = runSearch(query);
        fc.pre(matches !== undefined);
        const edition = matches.language === 'arabic' ? 'arabic' : 'itani';
        const verseTexts = bundledText[edition]();
        for (const verse of matches.verses.slice(0, 5)) {
          const {runs} = excerptOf(
            verseTexts[verse - 1],
            matches.wordsIn(verse),
            10,
          );
          expect(runs.some(run => run.marked)).toBe(true);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
