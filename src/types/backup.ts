export type RefusalReason =
  | 'empty'
  | 'truncated'
  | 'damaged'
  | 'otherKind'
  | 'noBookmarks'
  | 'newerFormat'
  | 'tooLarge';

/** The contents of a backup file, before its records and rows are migrated and validated. */
export interface BackupFile {
  source: 'fanous' | 'quranAndroid';
  /** The storage format of `records` and `tables`. */
  version: number;
  /** Epoch milliseconds; null if the source does not record it. */
  createdAt: number | null;
  records: Record<string, Record<string, unknown>>;
  tables: Record<string, Record<string, unknown>[]>;
  /** Entries of another app's file that refer to no verse, and are not in `tables`. */
  skippedCount: number;
}
