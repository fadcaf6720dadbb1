import {z} from 'zod';
import {MAX_TIMESTAMP} from '../../domain/calendar/dates';
import type {BackupFile} from '../../types/backup';
import type {PickedFile} from '../../types/filesDevice';
import {FORMAT_VERSION} from '../storage/formatVersion';
import {convertQuranAndroidFile, quranAndroidSchema} from './quranAndroid';
import {BackupRefusedError} from './refusal';

export const MAX_BACKUP_MEGABYTES = 32;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FILE_KIND = 'fanous-backup';

const objectSchema = z.record(z.string(), z.unknown());

/** WatermelonDB does not escape every character of an id. */
const rowSchema = z.looseObject({
  id: z
    .string()
    .regex(/^[\w.-]+$/)
    .optional(),
});

const fanousSchema = z.object({
  version: z.int().min(1),
  createdAt: z.number().min(0).max(MAX_TIMESTAMP),
  records: z.record(z.string(), objectSchema),
  tables: z.record(z.string(), z.array(rowSchema)),
});

export function serializeBackupFile(
  contents: Pick<BackupFile, 'createdAt' | 'records' | 'tables'>,
): string {
  return JSON.stringify({
    kind: FILE_KIND,
    version: FORMAT_VERSION,
    ...contents,
  });
}

function parseJsonObject(text: string): Record<string, unknown> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (!json.startsWith('{')) {
    throw new BackupRefusedError(json === '' ? 'empty' : 'otherKind');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupRefusedError('truncated', String(error));
  }
}

function parseOrRefuse<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new BackupRefusedError('damaged', `${path.join('.')}: ${message}`);
  }
  return result.data;
}

/** Reads a Fanous or Quran for Android file, or rejects with `BackupRefusedError`. */
export async function readBackupFile(
  file: PickedFile,
  now: number,
): Promise<BackupFile> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupRefusedError('tooLarge', `${file.byteCount} bytes`);
  }
  const json = parseJsonObject(await file.readText());
  if (json.kind === FILE_KIND) {
    // Checked first, since a newer format may have another shape.
    if (Number(json.version) > FORMAT_VERSION) {
      throw new BackupRefusedError('newerFormat', `Format ${json.version}`);
    }
    const contents = parseOrRefuse(fanousSchema, json);
    return {...contents, source: 'fanous', skippedCount: 0};
  }
  if (Array.isArray(json.bookmarks)) {
    const contents = parseOrRefuse(quranAndroidSchema, json);
    const converted = convertQuranAndroidFile(contents, now);
    if (converted.skippedCount < contents.bookmarks.length) {
      return converted;
    }
    throw new BackupRefusedError('noBookmarks');
  }
  throw new BackupRefusedError('otherKind');
}
