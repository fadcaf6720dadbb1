import type {Database} from '@nozbe/watermelondb';
import {userMigrations, userModels, userSchema} from '../../model/userSchema';
import type {Device} from '../../types/device';
import type {Store} from '../../types/store';
import {openDatabase} from '../db/openDatabase';
import {once} from '../once';
import {createStore} from '../store';
import {FORMAT_VERSION, NewerFormatError} from './formatVersion';
import {serializeRecord} from './records';

const DB_NAME = 'fanous-user';
/** Holds the readable tables while the main database is recreated. */
const COPY_DB_NAME = 'fanous-user-copy';

/** An AsyncStorage key, and a key inside the database. Only the first survives the loss of the file. */
const CREATED_KEY = 'databaseCreated';
/** An AsyncStorage key that exists from when the copy is complete until it has been copied back. */
const REBUILDING_KEY = 'databaseRebuilding';

export interface DatabaseFault {
  /** `lost`: a native driver replaced a corrupt file with an empty one, and reported no error. */
  kind: 'unreadable' | 'lost';
  error: unknown;
}

export interface UserDatabase {
  /** Rejects if the database is unreadable; the next call tries again. */
  open(): Promise<Database>;
  fault: Store<DatabaseFault | null>;
  /** Recreates the database with only its readable tables. If killed, the next `open` finishes it. */
  rebuild(): Promise<void>;
}

/** WatermelonDB empties a database of a newer schema when it opens one, so this must come first. */
export async function assertSupportedDatabase(device: Device): Promise<void> {
  const version = await device
    .readDatabaseVersion(DB_NAME)
    .catch((error: unknown) => {
      // Opening the database reports the fault, if there is one.
      device.logError('Reading the database version', error);
      return 0;
    });
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(DB_NAME, version);
  }
}

export async function deleteUserDatabase(device: Device): Promise<void> {
  await device.deleteDatabase(DB_NAME);
  await device.deleteDatabase(COPY_DB_NAME);
}

export function createUserDatabase(device: Device): UserDatabase {
  const {keyValue} = device;
  const fault = createStore<DatabaseFault | null>(null);

  const hasKey = async (key: string): Promise<boolean> =>
    (await keyValue.getAllKeys()).includes(key);

  const connect = (dbName: string): Promise<Database> =>
    openDatabase(
      device,
      {dbName, schema: userSchema, migrations: userMigrations},
      userModels,
    );

  /** Replaces the database `dbName` with the readable tables of `source`. */
  async function recreateDatabase(
    dbName: string,
    source: Promise<Database>,
  ): Promise<Database> {
    const results = await Promise.allSettled(
      userModels.map(async ({table}) => ({
        table,
        rows: await (await source).get(table).query().unsafeFetchRaw(),
      })),
    );
    const tables = results.flatMap(result =>
      result.status === 'fulfilled' ? result.value : [],
    );
    await device.deleteDatabase(dbName);
    const target = await connect(dbName);
    await target.write(() =>
      target.batch(
        tables.flatMap(({table, rows}) =>
          rows.map(row => target.get(table).prepareCreateFromDirtyRaw(row)),
        ),
      ),
    );
    await target.localStorage.set(CREATED_KEY, true);
    return target;
  }

  async function finishRebuild(): Promise<Database> {
    const database = await recreateDatabase(DB_NAME, connect(COPY_DB_NAME));
    await keyValue.removeMany([REBUILDING_KEY]);
    await device.deleteDatabase(COPY_DB_NAME);
    return database;
  }

  async function detectLoss(database: Database): Promise<DatabaseFault | null> {
    const [wasCreated, isMarked] = await Promise.all([
      hasKey(CREATED_KEY),
      database.localStorage.get(CREATED_KEY),
    ]);
    if (wasCreated) {
      const error = new Error(`"${DB_NAME}" was replaced by an empty database`);
      return isMarked ? null : {kind: 'lost', error};
    }
    try {
      await database.localStorage.set(CREATED_KEY, true);
      await keyValue.setItem(CREATED_KEY, serializeRecord({}));
    } catch (error) {
      // The database is still readable on a full disk. The next launch writes the keys.
      device.logError('Marking the database as created', error);
    }
    return null;
  }

  async function openChecked(): Promise<Database> {
    try {
      const database = (await hasKey(REBUILDING_KEY))
        ? await finishRebuild()
        : await connect(DB_NAME);
      fault.set(await detectLoss(database));
      return database;
    } catch (error) {
      device.logError('Opening the user database', error);
      fault.set({kind: 'unreadable', error});
      throw error;
    }
  }

  let openOnce = once(openChecked);

  async function rebuild(): Promise<void> {
    const current = openOnce();
    await Promise.allSettled([current]);
    // If the key exists, an earlier rebuild is unfinished, and the copy is the only one with the rows.
    if (!(await hasKey(REBUILDING_KEY))) {
      await recreateDatabase(COPY_DB_NAME, current);
      await keyValue.setItem(REBUILDING_KEY, serializeRecord({}));
    }
    openOnce = once(openChecked);
    await openOnce();
  }

  return {open: () => openOnce(), fault, rebuild};
}
