import type {Device} from '../../types/device';
import type {StoredRecord} from '../../types/store';
import type {Notices} from '../notices';
import {
  createCollection,
  type CollectionDefinition,
  type OpenedCollection,
  type PersistedCollection,
} from './collection';
import {clearPendingRecords, readPendingRecords} from './pendingRecords';
import {
  createRecord,
  parseRecords,
  serializeRecord,
  type OpenedRecord,
  type RecordDefinition,
} from './records';
import {createSaver, type Saver} from './saver';
import {
  assertSupportedDatabase,
  createUserDatabase,
  type UserDatabase,
} from './userDatabase';

/** All user data. Whatever a service opens here, while the services open, is part of a backup. */
export interface UserStorage {
  openRecord<Value extends object>(
    definition: RecordDefinition<Value>,
  ): StoredRecord<Value>;
  openCollection<Key, Item>(
    definition: CollectionDefinition<Key, Item>,
  ): PersistedCollection<Key, Item>;
  /** By key. */
  records: ReadonlyMap<string, OpenedRecord<object>>;
  /** By table name. */
  collections: ReadonlyMap<string, OpenedCollection<unknown, unknown>>;
  userDb: UserDatabase;
  saver: Saver;
  /** Loads every readable collection, and resolves to the table names of the others. */
  loadCollections(): Promise<string[]>;
  /** Writes every record to AsyncStorage, then clears the pending ones. Retried like any write. */
  flushPendingRecords(): Promise<boolean>;
  /** Discards the unreadable tables, so that they can be written again, and reloads every collection. */
  repairDatabase(): Promise<void>;
}

/** Rejects with `NewerFormatError` before any write. A database fault is left in `userDb.fault`. */
export async function openUserStorage(
  device: Device,
  notices: Notices,
): Promise<UserStorage> {
  const {keyValue} = device;
  const [storedTexts] = await Promise.all([
    keyValue.getAllKeys().then(keys => keyValue.getMany(keys)),
    assertSupportedDatabase(device),
  ]);
  const storedRecords = parseRecords(device, storedTexts);
  const userDb = createUserDatabase(device);
  const pendingTexts = await userDb
    .open()
    .then(readPendingRecords)
    .catch((error: unknown) => {
      device.logError('Reading the pending records', error);
      return {};
    });
  const pendingRecords = parseRecords(device, pendingTexts);
  const saver = createSaver(device, notices);
  const records = new Map<string, OpenedRecord<object>>();
  const collections = new Map<string, OpenedCollection<unknown, unknown>>();

  async function flushPendingRecords(): Promise<void> {
    for (const [key, {record}] of records) {
      await keyValue.setItem(key, serializeRecord(record.get()));
    }
    await clearPendingRecords(await userDb.open());
  }

  return {
    records,
    collections,
    userDb,
    saver,
    flushPendingRecords: () => saver.save(flushPendingRecords),
    openRecord(definition) {
      const pending = pendingRecords.get(definition.key);
      const stored = pending ?? storedRecords.get(definition.key);
      const opened = createRecord(
        {device, save: saver.save},
        definition,
        stored,
      );
      records.set(definition.key, opened);
      if (pending) {
        saver.save(flushPendingRecords);
      }
      return opened.record;
    },
    openCollection(definition) {
      const opened = createCollection({device, userDb, saver}, definition);
      collections.set(definition.table, opened);
      return opened.collection;
    },
    async loadCollections() {
      const results = await Promise.allSettled(
        [...collections.values()].map(({collection}) => collection.load()),
      );
      return [...collections.keys()].filter(
        (_, index) => results[index].status === 'rejected',
      );
    },
    async repairDatabase() {
      await saver.runExclusively(userDb.rebuild);
      await Promise.all(
        [...collections.values()].map(({collection}) => collection.reload()),
      );
    },
  };
}
