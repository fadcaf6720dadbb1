import {useServices} from '../contexts/ServicesContext';
import type {EditionId} from '../domain/quran/editions/registry';
import type {EditionVerse} from '../types/edition';
import type {VerseId} from '../types/quran';
import {useCached} from './useCached';

/** The verses of a range, or undefined until all are loaded. A null `editionId` gives no verses. */
export function useEditionVerses(
  editionId: EditionId | null,
  firstVerseId: VerseId,
  lastVerseId: VerseId = firstVerseId,
): EditionVerse[] | undefined {
  const {editions} = useServices();
  const verses = editionId
    ? Array.from({length: lastVerseId - firstVerseId + 1}, (_, offset) =>
        editions.get(editionId, firstVerseId + offset),
      )
    : [];
  return useCached(
    verses.every(verse => verse !== undefined) ? verses : undefined,
    async () =>
      editionId && editions.load(editionId, firstVerseId, lastVerseId),
  );
}
