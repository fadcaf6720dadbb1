import {useServices} from '../contexts/ServicesContext';
import type {Verse, VerseId} from '../types/quran';
import {useCached} from './useCached';

/** The verses from `first` to `last`, or undefined until all are loaded. */
export function useVerses(
  first: VerseId,
  last: VerseId = first,
): Verse[] | undefined {
  const {verses} = useServices();
  const found = Array.from({length: last - first + 1}, (_, index) =>
    verses.get(first + index),
  );
  return useCached(
    found.every(verse => verse !== undefined) ? found : undefined,
    () => verses.load(first, last),
  );
}
