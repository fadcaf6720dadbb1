import type {Database} from '@nozbe/watermelondb';
import isEqual from 'fast-deep-equal';
import type {UserStorage} from '../storage';
import {
  mergeItem,
  type Changes,
  type OpenedCollection,
} from '../storage/collection';
import {
  fetchPendingRows,
  preparePendingRecord,
} from '../storage/pendingRecords';
import type {OpenedRecord} from '../storage/records';
import type {ValidBackup} from './validation';

function findChangedItems(
  {definition, collection}: OpenedCollection<unknown, unknown>,
  backup: ValidBackup,
): Changes<unknown, unknown> {
  const changes = new Map<unknown, unknown>();
  backup.items.get(definition.table)?.forEach((restored, key) => {
    const current = collection.get()?.get(key);
    const merged = mergeItem(definition, current, restored);
    if (!isEqual(merged, current)) {
      changes.set(key, merged);
    }
  });
  return changes;
}

/** Returns the current value itself if the backup does not change it. */
function mergeRecord(
  {definition, record}: OpenedRecord<object>,
  backup: ValidBackup,
): object {
  const current = record.get();
  const fields = backup.records.get(definition.key);
  if (!fields) {
    return current;
  }
  const restored = {...current, ...fields};
  const merged = definition.merge?.(current, restored) ?? restored;
  return isEqual(merged, current) ? current : merged;
}

/** Commits the merged rows and records in one transaction, then updates the stores. */
async function commitMerge(
  storage: UserStorage,
  database: Database,
  backup: ValidBackup,
): Promise<void> {
  const staleRows = await fetchPendingRows(database);
  const writes = await Promise.all(
    [...storage.collections.values()].map(opened =>
      opened.stageWrite(database, findChangedItems(opened, backup)),
    ),
  );
  const records = [...storage.records.values()].map(opened => ({
    ...opened,
    previous: opened.record.get(),
    merged: mergeRecord(opened, backup),
  }));
  await database.batch([
    ...writes.flatMap(write => write.prepareOperations()),
    ...staleRows.map(row => row.prepareDestroyPermanently()),
    ...records.map(({definition, merged}) =>
      preparePendingRecord(database, definition.key, merged),
    ),
  ]);
  writes.forEach(write => write.commit());
  records
    .filter(({previous, merged}) => merged !== previous)
    .forEach(({setValue, merged}) => setValue(merged));
}

/** Merges `backup` into `storage`. If it rejects or is killed before its one transaction, no data has changed. */
export async function restoreBackup(
  storage: UserStorage,
  backup: ValidBackup,
): Promise<void> {
  const unreadableTables = await storage.loadCollections();
  if (unreadableTables.length > 0 || storage.userDb.fault.get()) {
    await storage.repairDatabase();
  }
  await storage.saver.runExclusively(async () => {
    const database = await storage.userDb.open();
    await database.write(() => commitMerge(storage, database, backup));
  });
  await storage.flushPendingRecords();
}
