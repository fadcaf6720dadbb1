import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';
import isEqual from 'fast-deep-equal';
import {userSchema} from '../../model/userSchema';
import type {BackupFile} from '../../types/backup';
import type {UserStorage} from '../storage';
import {
  mergeItem,
  type CollectionDefinition,
  type Row,
} from '../storage/collection';
import {
  migrateFields,
  type RecordDefinition,
  type RecordFields,
} from '../storage/records';
import {BackupRefusedError} from './refusal';

/** A backup in the current format, with every record and row valid. */
export interface ValidBackup extends Pick<
  BackupFile,
  'source' | 'createdAt' | 'skippedCount'
> {
  /** By record key. A field that the file lacks is absent, and keeps its current value. */
  records: Map<string, RecordFields>;
  /** By table name, then by item key. */
  items: Map<string, Map<unknown, unknown>>;
}

/** A schema replaces an invalid field by its default, which must not overwrite the user's current value. */
function validateRecord(
  definition: RecordDefinition<object>,
  fields: RecordFields,
): RecordFields {
  const parsed: RecordFields = {...definition.schema.parse(fields)};
  for (const [name, value] of Object.entries(fields)) {
    if (!isEqual(parsed[name], value)) {
      const detail = `"${definition.key}.${name}" is invalid`;
      throw new BackupRefusedError('damaged', detail);
    }
  }
  return fields;
}

function validateRows(
  definition: CollectionDefinition<unknown, unknown>,
  rows: Row[],
): Map<unknown, unknown> {
  const {table, getKey, parseRow, migrateRow} = definition;
  const items = new Map<unknown, unknown>();
  rows.forEach((fileRow, index) => {
    // A missing id would otherwise be random, and a second restore would add the row again.
    const rowWithId = {id: `restored-${index}`, ...fileRow};
    const row = {...sanitizedRaw(rowWithId, userSchema.tables[table])};
    const item = parseRow(migrateRow?.(row) ?? row);
    if (item === undefined) {
      const detail = `Row ${index} of "${table}" is invalid`;
      throw new BackupRefusedError('damaged', detail);
    }
    const key = getKey(item);
    items.set(key, mergeItem(definition, items.get(key), item));
  });
  return items;
}

function refuseUnknownName(name: string): never {
  throw new BackupRefusedError('damaged', `"${name}" is not a record or table`);
}

/** Throws `BackupRefusedError` unless all of `file` can be restored. */
export function validateBackup(
  storage: UserStorage,
  {version, records, tables, ...metadata}: BackupFile,
): ValidBackup {
  const backup: ValidBackup = {
    ...metadata,
    records: new Map(),
    items: new Map(),
  };
  for (const [key, fields] of Object.entries(records)) {
    const {definition} = storage.records.get(key) ?? refuseUnknownName(key);
    const migrated = migrateFields(definition, fields, version);
    backup.records.set(key, validateRecord(definition, migrated));
  }
  for (const [table, rows] of Object.entries(tables)) {
    const {definition} =
      storage.collections.get(table) ?? refuseUnknownName(table);
    backup.items.set(table, validateRows(definition, rows));
  }
  return backup;
}
