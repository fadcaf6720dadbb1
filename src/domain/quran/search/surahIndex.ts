import type {Surah} from '../../../types/quran';
import {SURAHS} from '../structure';

/** Both methods return surahs in Quran order, once for each matching key. */
export interface SurahIndex {
  findExact(key: string): Surah[];
  /** `prefix` must have at least `BUCKET_KEY_LENGTH` characters. */
  findByPrefix(prefix: string): Surah[];
}

interface IndexEntry {
  key: string;
  surah: Surah;
}

const BUCKET_KEY_LENGTH = 2;

/** Indexes every surah under each string that `getKeys` returns for it. */
export function createSurahIndex(
  getKeys: (surah: Surah) => string[],
): SurahIndex {
  const buckets = new Map<string, IndexEntry[]>();
  const getBucket = (key: string): IndexEntry[] =>
    buckets.get(key.slice(0, BUCKET_KEY_LENGTH)) ?? [];
  for (const surah of SURAHS) {
    for (const key of getKeys(surah)) {
      buckets.set(key.slice(0, BUCKET_KEY_LENGTH), [
        ...getBucket(key),
        {key, surah},
      ]);
    }
  }
  return {
    findExact: key =>
      getBucket(key)
        .filter(entry => entry.key === key)
        .map(entry => entry.surah),
    findByPrefix: prefix =>
      getBucket(prefix)
        .filter(entry => entry.key.startsWith(prefix))
        .map(entry => entry.surah),
  };
}
