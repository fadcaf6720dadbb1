import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {parseUserVersion, SQLITE_HEADER_BYTES} from '../domain/sqliteHeader';
import type {StorageDevice} from '../types/storageDevice';

const {fs} = BlobUtil;

/** The journals come first, so that a kill never leaves one for SQLite to apply to a new file. */
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** Where WatermelonDB's native drivers put the file. On Android, `MainBundleDir` is the app's data directory. */
function getDatabasePath(dbName: string): string {
  const directory =
    Platform.OS === 'android' ? fs.dirs.MainBundleDir : fs.dirs.DocumentDir;
  return `${directory}/${dbName}.db`;
}

async function readDatabaseVersion(dbName: string): Promise<number> {
  const path = getDatabasePath(dbName);
  if (!(await fs.exists(path))) {
    return 0;
  }
  const headerPath = `${fs.dirs.CacheDir}/${dbName}.header`;
  await fs.slice(path, headerPath, 0, SQLITE_HEADER_BYTES);
  const header: number[] = await fs.readFile(headerPath, 'ascii');
  return parseUserVersion(Uint8Array.from(header));
}

async function deleteDatabase(dbName: string): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    const path = getDatabasePath(dbName) + suffix;
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }
}

function readAsset(path: string): Promise<string> {
  return fs.readFile(
    Platform.OS === 'android'
      ? fs.asset(`data/${path}`)
      : `${fs.dirs.MainBundleDir}/data/${path}`,
    'utf8',
  );
}

export function createStorageDevice(): StorageDevice {
  return {
    keyValue: createAsyncStorage('fanous'),
    openDatabase: setup => new SQLiteAdapter({...setup, jsi: false}),
    readDatabaseVersion,
    deleteDatabase,
    readAsset,
  };
}
