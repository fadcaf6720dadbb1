import type {AppSchema, DatabaseAdapter} from '@nozbe/watermelondb';
import type {SchemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface DatabaseSetup {
  dbName: string;
  schema: AppSchema;
  migrations?: SchemaMigrations;
  onSetUpError(error: Error): void;
}

export interface StorageDevice {
  keyValue: KeyValueStorage;
  openDatabase(setup: DatabaseSetup): DatabaseAdapter;
  /** The schema version on disk, read without opening the database; 0 if there is none. */
  readDatabaseVersion(dbName: string): Promise<number>;
  /** Works on a corrupt database too. Adapters opened earlier must not be used again. */
  deleteDatabase(dbName: string): Promise<void>;
  /** Reads a UTF-8 file that ships with the app. `path` is relative to `assets/data`. */
  readAsset(path: string): Promise<string>;
}
