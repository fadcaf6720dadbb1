import {Database} from '@nozbe/watermelondb';
import type {Device} from '../../types/device';
import type {DatabaseSetup} from '../../types/storageDevice';

type ModelClasses = ConstructorParameters<typeof Database>[0]['modelClasses'];

/** Resolves once the database has answered a read. One that fails to set up never answers. */
export function openDatabase(
  device: Device,
  setup: Omit<DatabaseSetup, 'onSetUpError'>,
  modelClasses: ModelClasses,
): Promise<Database> {
  return new Promise((resolve, reject) => {
    const adapter = device.openDatabase({...setup, onSetUpError: reject});
    const database = new Database({adapter, modelClasses});
    database.localStorage.get('open').then(() => resolve(database), reject);
  });
}
