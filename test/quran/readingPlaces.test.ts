import fc from 'fast-check';
import {
  begunAgain,
  MAX_PLACES,
  placeAt,
  progressOf,
  readOn,
  readThroughOf,
  withPlace,
  type Places,
} from '../../src/domain/quran/places';
import {
  citationOf,
  endOfDivision,
  JUZ_STARTS,
  LAST_VERSE,
  PAGE_STARTS,
  pageOf,
} from '../../src/domain/quran/structure';
import {parseCitation} from './support/citations';

const LOOKUP_VERSES = ['36:1', '55:1', '67:1', '18:1', '112:1', '97:1'].map(
  parseCitation,
);

let lastId = 0;

const jumpToVerse = (places: Places, verse: number) =>
  withPlace(places, placeAt(verse, ++lastId, 0));

const readToVerse = (places: Places, verse: number) =>
  withPlace(places, readOn(places[0], verse, places, 0));

const readRange = (places: Places, first: string, last: string) =>
  readToVerse(jumpToVerse(places, parseCitation(first)), parseCitation(last));

/** Applies more lookups than `MAX_PLACES`. */
const applyLookups = (places: Places) =>
  LOOKUP_VERSES.reduce(jumpToVerse, places);

const getCitations = (places: Places) =>
  places.map(({verse}) => citationOf(verse));

test('reading moves the current place', () => {
  expect(getCitations(readRange([], '1:1', '4:23'))).toEqual(['4:23']);
});

test('a jump keeps the previous place', () => {
  const places = readRange(readRange([], '1:1', '4:23'), '36:1', '36:3');
  expect(getCitations(places)).toEqual(['36:3', '4:23']);
});

test('lookups alone create no read-through', () => {
  expect(readThroughOf(applyLookups([]))).toBeUndefined();
});

test('the oldest lookup is evicted at the limit', () => {
  expect(getCitations(applyLookups([]))).toEqual([
    '97:1',
    '112:1',
    '18:1',
    '67:1',
    '55:1',
  ]);
});

test('repeated lookups of one verse are deduplicated', () => {
  const verses = ['18:1', ...Array(9).fill('2:255'), '3:1'].map(parseCitation);
  expect(getCitations(verses.reduce(jumpToVerse, []))).toEqual([
    '3:1',
    '2:255',
    '18:1',
  ]);
});

test('consecutive juz opened from the list form one read-through', () => {
  let places: Places = [];
  for (let juz = 1; juz <= 30; juz += 1) {
    const lastVerse = endOfDivision(JUZ_STARTS, juz);
    places = jumpToVerse(places, JUZ_STARTS[juz - 1]);
    places = applyLookups(readToVerse(places, lastVerse));
    expect(readThroughOf(places)!.verse).toBe(lastVerse);
  }
});

test.each([
  ['1:1', 0],
  ['114:6', 1],
])('progress at %s is %i', (citation, expectedProgress) => {
  const [place] = readRange([], '1:1', citation);
  expect(progressOf(place)).toBe(expectedProgress);
});

test('a restarted read-through remains the read-through', () => {
  const finished = readRange(readRange([], '18:1', '18:110'), '1:1', '114:6');
  const restarted = withPlace(finished, begunAgain(finished[0], 0));
  expect(readThroughOf(applyLookups(restarted))).toMatchObject({
    id: finished[0].id,
    verse: 1,
  });
});

test('a second read-through started from the list survives lookups', () => {
  const places = readRange(readRange([], '1:1', '114:6'), '1:1', '2:30');
  expect(getCitations(applyLookups(places))).toContain('2:30');
});

test('a read-through survives a lookup that scrolls past more pages than it has read', () => {
  const places = readRange(readRange([], '1:1', '2:141'), '2:1', '2:255');
  expect(getCitations(applyLookups(places))).toContain('2:141');
});

test('no sequence of lookups evicts the read-through from the bounded list', () => {
  const arbitraryLookup = fc.record({
    verse: fc.integer({min: 1, max: LAST_VERSE}),
    // When not null, the lookup starts this many verses from the read-through instead of at `verse`.
    readThroughOffset: fc.option(fc.integer({min: -2, max: 2}), {freq: 2}),
    pageOffsets: fc.array(fc.integer({min: -2, max: 2}), {maxLength: 3}),
  });
  fc.assert(
    fc.property(
      fc.integer({min: parseCitation('2:30'), max: LAST_VERSE - 2}),
      fc.array(arbitraryLookup, {maxLength: 60, size: 'max'}),
      (readThroughVerse, lookups) => {
        let places = readToVerse(jumpToVerse([], 1), readThroughVerse);
        const [readThrough] = places;
        for (const {verse, readThroughOffset, pageOffsets} of lookups) {
          const startVerse =
            readThroughOffset === null
              ? verse
              : readThroughVerse + readThroughOffset;
          const visitedVerses = pageOffsets.map(
            offset =>
              PAGE_STARTS[pageOf(startVerse) - 1 + offset] ?? startVerse,
          );
          places = visitedVerses.reduce(
            readToVerse,
            jumpToVerse(places, startVerse),
          );
          expect(readThroughOf(places)).toBe(readThrough);
          expect(places.length).toBeLessThanOrEqual(MAX_PLACES);
        }
      },
    ),
    {seed: 1448, numRuns: 200},
  );
});
