import {readFileSync} from 'node:fs';
import {
  getEditionPath,
  parseSearchTexts,
} from '../../src/domain/quran/editions/files';
import {
  getEdition,
  type EditionId,
  type TranslationId,
} from '../../src/domain/quran/editions/registry';
import {splitWords} from '../../src/domain/quran/search/matches';
import type {Destination} from '../../src/domain/quran/search/references/destinations';
import {
  buildQuranIndex,
  buildTranslationIndex,
  buildTransliterationIndex,
} from '../../src/domain/quran/search/searchIndexes';
import {searchQuran} from '../../src/domain/quran/search/searchQuran';
import {citationOf} from '../../src/domain/quran/structure';
import {parseCitation} from '../quran/support/citations';

export const PROPERTY_OPTIONS = {seed: 1448, numRuns: 200};

function memoize<Value>(compute: (editionId: EditionId) => Value) {
  const values = new Map<EditionId, Value>();
  return (editionId: EditionId) => {
    values.set(editionId, values.get(editionId) ?? compute(editionId));
    return values.get(editionId)!;
  };
}

export const readTexts = memoize(editionId =>
  parseSearchTexts(
    editionId,
    readFileSync(`assets/data/${getEditionPath(editionId)}`, 'utf8'),
  ),
);

const getIndex = memoize(editionId => {
  const build =
    {plain: buildQuranIndex, transliteration: buildTransliterationIndex}[
      editionId
    ] ?? buildTranslationIndex;
  const builder = build(readTexts(editionId), getEdition(editionId).folding);
  let step = builder.next();
  while (!step.done) {
    step = builder.next();
  }
  return step.value;
});

/** Builds each index when a search first reads it. */
export const runSearch = (
  query: string,
  translationId: TranslationId = 'itani',
  openSurah?: number,
) =>
  searchQuran(query, {
    openSurah,
    translation: getEdition(translationId),
    indexes: {
      get quran() {
        return getIndex('plain');
      },
      get translation() {
        return getIndex(translationId);
      },
      get transliteration() {
        return getIndex('transliteration');
      },
    },
  });

export const findCitations = (...args: Parameters<typeof runSearch>) =>
  runSearch(...args).groups.flatMap(({verseIds}) => verseIds.map(citationOf));

/** Returns the words of the searched text that `query` highlights in the verse `citation`. */
export function findHighlights(
  query: string,
  citation: string,
  translationId: TranslationId = 'itani',
) {
  const verseId = parseCitation(citation);
  const {source, findWordIndexes} = runSearch(query, translationId).groups.find(
    ({verseIds}) => verseIds.includes(verseId),
  )!;
  const editionId =
    {quran: 'plain', translation: translationId}[source] ?? source;
  const wordIndexes = findWordIndexes(verseId);
  return splitWords(readTexts(editionId)[verseId - 1]).filter((_, index) =>
    wordIndexes.has(index),
  );
}

function formatDestination(destination: Destination) {
  switch (destination.kind) {
    case 'verse':
      return citationOf(destination.verseId);
    case 'surah':
      return `surah ${destination.surah.number}`;
    default:
      return `${destination.kind} ${destination.number}`;
  }
}

/** Returns the destinations of a query, formatted as "2:255", "surah 36" or "juz 30". */
export const findDestinations = (...args: Parameters<typeof runSearch>) =>
  runSearch(...args).destinations.map(formatDestination);
