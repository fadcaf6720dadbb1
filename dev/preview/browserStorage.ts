import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type {ResultCallback} from '@nozbe/watermelondb/utils/fp/Result';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DatabaseSetup, StorageDevice} from '../../src/types/storageDevice';

interface Loki {
  saveDatabase(callback: (error?: Error) => void): void;
}

/** LokiJS acknowledges a write before IndexedDB has it. This adapter waits, as SQLite does. */
class DurableAdapter extends LokiJSAdapter {
  batch(
    operations: Parameters<LokiJSAdapter['batch']>[0],
    callback: ResultCallback<void>,
  ): void {
    super.batch(operations, this.saveBefore(callback));
  }

  setLocal(key: string, value: string, callback: ResultCallback<void>): void {
    super.setLocal(key, value, this.saveBefore(callback));
  }

  private saveBefore(callback: ResultCallback<void>): ResultCallback<void> {
    return result => {
      const saveDatabase = (loki: Loki): void =>
        loki.saveDatabase(error => callback(error ? {error} : result));
      this.unsafeExecute({loki: saveDatabase}, () => {});
    };
  }
}

function createAdapter(setup: DatabaseSetup): LokiJSAdapter {
  // Content can be seeded again, so its writes need not wait for the whole database to be saved.
  const Adapter = setup.dbName.includes('content')
    ? LokiJSAdapter
    : DurableAdapter;
  return new Adapter({
    ...setup,
    useWebWorker: false,
    // The incremental store races with its own first set-up, and logs an error.
    useIncrementalIndexedDB: false,
  });
}

/** Databases in memory, persisted to IndexedDB, and assets from the preview's server. */
export function createBrowserStorage(): StorageDevice {
  // Two adapters on one name would overwrite each other's saves.
  const adapters = new Map<string, LokiJSAdapter>();
  return {
    keyValue: createAsyncStorage('fanous'),
    openDatabase(setup) {
      const adapter = adapters.get(setup.dbName) ?? createAdapter(setup);
      adapters.set(setup.dbName, adapter);
      return adapter;
    },
    // LokiJS has no file header, so only the records' versions reveal a newer store.
    readDatabaseVersion: async () => 0,
    deleteDatabase: dbName =>
      new Promise((resolve, reject) => {
        const adapter = adapters.get(dbName);
        if (!adapter) {
          resolve();
          return;
        }
        adapter.unsafeResetDatabase(result =>
          'error' in result ? reject(result.error) : resolve(),
        );
      }),
    async readAsset(path) {
      const response = await fetch(`/data/${path}`);
      if (!response.ok) {
        throw new Error(`The asset "${path}" has status ${response.status}`);
      }
      return response.text();
    },
  };
}
