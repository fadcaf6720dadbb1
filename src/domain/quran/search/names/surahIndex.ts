import type {Surah} from '../../../../types/quran';
import {SURAHS} from '../../structure';

/** Both methods return surahs in Quran order, once for each matching key. */
export interface SurahIndex {
  findExact(key: string): Surah[];
  /** Finds nothing for fewer than `BUCKET_KEY_LENGTH` characters. */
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
  const surahsByKey = new Map<string, Surah[]>();
  const buckets = new Map<string, IndexEntry[]>();
  const findExact = (key: string): Surah[] => surahsByKey.get(key) ?? [];
  const getBucket = (key: string): IndexEntry[] =>
    buckets.get(key.slice(0, BUCKET_KEY_LENGTH)) ?? [];
  for (const surah of SURAHS) {
    for (const key of new Set(getKeys(surah))) {
      surahsByKey.set(key, findExact(key).concat(surah));
      buckets.set(
        key.slice(0, BUCKET_KEY_LENGTH),
        getBucket(key).concat({key, surah}),
      );
    }
  }
  return {
    findExact,
    findByPrefix: prefix =>
      prefix.length < BUCKET_KEY_LENGTH
        ? []
        : getBucket(prefix)
            .filter(entry => entry.key.startsWith(prefix))
            .map(entry => entry.surah),
  };
}
