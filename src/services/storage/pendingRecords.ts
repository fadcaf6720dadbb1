import type {Database, Model} from '@nozbe/watermelondb';
import {PendingRecord} from '../../model/PendingRecord';
import {serializeRecord, type RecordTexts} from './records';

/**
 * No transaction spans AsyncStorage and the database. A change to both therefore commits its records as
 * rows, in the database's transaction. Until they are cleared, they take precedence over AsyncStorage.
 */
export function preparePendingRecord(
  database: Database,
  key: string,
  value: object,
): Model {
  return database
    .get(PendingRecord.table)
    .prepareCreateFromDirtyRaw({record_key: key, json: serializeRecord(value)});
}

export function fetchPendingRows(database: Database): Promise<PendingRecord[]> {
  return database.get<PendingRecord>(PendingRecord.table).query().fetch();
}

export async function readPendingRecords(
  database: Database,
): Promise<RecordTexts> {
  const rows = await fetchPendingRows(database);
  return Object.fromEntries(rows.map(row => [row.recordKey, row.json]));
}

export function clearPendingRecords(database: Database): Promise<void> {
  return database.write(async () => {
    const rows = await fetchPendingRows(database);
    await database.batch(rows.map(row => row.prepareDestroyPermanently()));
  });
}
