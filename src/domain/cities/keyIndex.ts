/**
 * Search keys, partitioned into buckets by their first character. A bucket is
 * one string with a line per city, in ascending id order: `|mecca|makkah|12\n`,
 * where 12 is the city id. A lookup is a native `indexOf` over one bucket.
 */
export type KeyIndex = Record<string, string>;

export interface KeyMatch {
  cityId: number;
  key: string;
}

function getBucketName(key: string): string {
  return [...key][0];
}

/** Returns the only bucket that can contain keys starting with `prefix`. */
export function getBucket(index: KeyIndex, prefix: string): string {
  return index[getBucketName(prefix)] ?? '';
}

export function buildKeyIndex(keysByCityId: string[][]): KeyIndex {
  const index: KeyIndex = {};
  keysByCityId.forEach((keys, cityId) => {
    for (const name of new Set(keys.map(getBucketName))) {
      const bucketKeys = keys.filter(key => getBucketName(key) === name);
      index[name] = `${index[name] ?? ''}|${bucketKeys.join('|')}|${cityId}\n`;
    }
  });
  return index;
}

/**
 * Calls `visitMatch` for each key in `bucket` that contains `pattern`, until it
 * returns false. In `pattern`, `|` anchors the start or the end of the key.
 */
export function scanBucket(
  bucket: string,
  pattern: string,
  visitMatch: (match: KeyMatch) => boolean,
): void {
  let offset = bucket.indexOf(pattern);
  while (offset >= 0) {
    const lineEnd = bucket.indexOf('\n', offset);
    const keysEnd = bucket.lastIndexOf('|', lineEnd);
    // A numeric pattern can also match the city id, which is not a key.
    if (offset < keysEnd) {
      const shouldContinue = visitMatch({
        cityId: Number(bucket.slice(keysEnd + 1, lineEnd)),
        key: bucket.slice(
          bucket.lastIndexOf('|', offset) + 1,
          bucket.indexOf('|', offset + 1),
        ),
      });
      if (!shouldContinue) {
        return;
      }
    }
    offset = bucket.indexOf(pattern, offset + 1);
  }
}
