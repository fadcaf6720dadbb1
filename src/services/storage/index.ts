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
  records: readonly OpenedRecord<object>[];
  collections: readonly OpenedCollection<unknown, unknown>[];
  userDb: UserDatabase;
  saver: Saver;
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
  const records: OpenedRecord<object>[] = [];
  const collections: OpenedCollection<unknown, unknown>[] = [];

  async function flushPendingRecords(): Promise<void> {
    for (const {definition, record} of records) {
      await keyValue.setItem(definition.key, serializeRecord(record.get()));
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
      records.push(opened);
      if (pending) {
        saver.save(flushPendingRecords);
      }
      return opened.record;
    },
    openCollection(definition) {
      const opened = createCollection({device, userDb, saver}, definition);
      collections.push(opened);
      return opened.collection;
    },
    async repairDatabase() {
      await saver.runExclusively(userDb.rebuild);
      await Promise.all(collections.map(({collection}) => collection.reload()));
    },
  };
}
