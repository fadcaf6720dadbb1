import {z} from 'zod';
import type {Device} from '../../types/device';
import type {StoredRecord} from '../../types/store';
import {createStore} from '../store';
import {FORMAT_VERSION, NewerFormatError} from './formatVersion';
import type {Save} from './saver';

/** A record as parsed from JSON, before validation. */
export type RecordFields = Record<string, unknown>;

/** Serialized records by key. */
export type RecordTexts = Record<string, string | null>;

/** A small object that is stored whole, under one AsyncStorage key. */
export interface RecordDefinition<Value> {
  key: string;
  /** Every field needs a `.catch`, which is also its default. Parsing a valid value must return it unchanged. */
  schema: z.ZodType<Value>;
  /** Overrides the schema's defaults while nothing is stored. */
  initialFields?: Partial<Value>;
  /** `migrations[n]` converts the fields of format `n - 1` to format `n`. It must accept invalid fields. */
  migrations?: Record<number, (fields: RecordFields) => RecordFields>;
  /** Combines a backup's value with the current one, and must be idempotent. By default the backup's wins. */
  merge?(current: Value, restored: Value): Value;
}

export interface OpenedRecord<Value> {
  definition: RecordDefinition<Value>;
  record: StoredRecord<Value>;
  /** Changes the value in memory only. */
  setValue(value: Value): void;
}

const fieldsSchema = z.looseObject({version: z.number().min(1).catch(1)});
type VersionedFields = z.infer<typeof fieldsSchema>;

export function serializeRecord(value: object): string {
  return JSON.stringify({version: FORMAT_VERSION, ...value});
}

export function migrateFields(
  {migrations = {}}: RecordDefinition<object>,
  fields: RecordFields,
  fromVersion: number,
): RecordFields {
  let migrated = fields;
  for (let version = fromVersion + 1; version <= FORMAT_VERSION; version++) {
    migrated = migrations[version]?.(migrated) ?? migrated;
  }
  return migrated;
}

/** Leaves out unparsable records, and throws `NewerFormatError` if any is from a later release. */
export function parseRecords(
  {logError}: Pick<Device, 'logError'>,
  texts: RecordTexts,
): Map<string, VersionedFields> {
  const records = new Map<string, VersionedFields>();
  for (const [key, text] of Object.entries(texts)) {
    try {
      records.set(key, fieldsSchema.parse(JSON.parse(text ?? '')));
    } catch (error) {
      logError(`Parsing the record "${key}"`, error);
    }
  }
  for (const [key, {version}] of records) {
    if (version > FORMAT_VERSION) {
      throw new NewerFormatError(key, version);
    }
  }
  return records;
}

export function createRecord<Value extends object>(
  {device, save}: {device: Device; save: Save},
  definition: RecordDefinition<Value>,
  stored: VersionedFields | undefined,
): OpenedRecord<Value> {
  const {key, schema, initialFields = {}} = definition;
  const {get, set, subscribe} = createStore(
    schema.parse(
      stored
        ? migrateFields(definition, stored, stored.version)
        : initialFields,
    ),
  );
  const writeRecord = (): Promise<void> =>
    device.keyValue.setItem(key, serializeRecord(get()));
  // A migration may depend on the date or on other records, so its result is stored at once.
  if (stored && stored.version < FORMAT_VERSION) {
    save(writeRecord);
  }
  function update(change: Partial<Value>): Promise<boolean> {
    set({...get(), ...change});
    return save(writeRecord);
  }
  return {definition, record: {get, subscribe, update}, setValue: set};
}
