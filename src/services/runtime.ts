import {i18n} from '../locales';
import {contentModels, contentSchema} from '../model/contentSchema';
import {userMigrations, userModels, userSchema} from '../model/userSchema';
import type {Device} from '../types/device';
import type {Store} from '../types/store';
import {openCore} from './core';
import {openDatabase} from './db/openDatabase';
import {once} from './once';
import {openServices, type Services} from './services';
import {createStore} from './store';

export type RuntimeState =
  | {status: 'opening'}
  | {status: 'failed'; during: 'storage' | 'erase'}
  | {status: 'ready'; services: Services};

/** Opens the user's storage and the services on it, and starts them afresh after an erase. */
export interface Runtime extends Store<RuntimeState> {
  /** Resolves to null when storage will not open; calling again retries. */
  start(): Promise<Services | null>;
  /** Deletes everything the user has stored. Bundled content is in another database, and stays. */
  erase(): Promise<void>;
}

/** Stored first and removed last, so that an interrupted erase finishes at the next launch. */
const ERASING = 'erasing';

function createRuntime(device: Device): Runtime {
  const {keyValue} = device;
  const {get, set, subscribe} = createStore<RuntimeState>({status: 'opening'});
  const userDb = once(() =>
    openDatabase(
      device,
      {dbName: 'fanous-user', schema: userSchema, migrations: userMigrations},
      userModels,
    ),
  );
  const contentDb = once(() =>
    openDatabase(
      device,
      {dbName: 'fanous-content', schema: contentSchema},
      contentModels,
    ),
  );
  let starting: Promise<Services | null> | undefined;

  async function openStorage(): Promise<Services | null> {
    let erasing = false;
    try {
      const keys = await keyValue.getAllKeys();
      erasing = keys.includes(ERASING);
      const database = await userDb();
      if (erasing) {
        await device.notifications.cancelAll();
        await database.write(() => database.unsafeResetDatabase());
        await keyValue.removeMany(keys.filter(key => key !== ERASING));
        await keyValue.removeMany([ERASING]);
      }
      const services = openServices(
        await openCore(device, database, contentDb),
      );
      set({status: 'ready', services});
      return services;
    } catch {
      starting = undefined;
      set({status: 'failed', during: erasing ? 'erase' : 'storage'});
      return null;
    }
  }

  async function eraseUserData(): Promise<void> {
    const state = get();
    if (state.status !== 'ready') {
      return;
    }
    const {notices, close} = state.services;
    // Not written through `save`, which would retry it later without a confirmation.
    try {
      await keyValue.setItem(ERASING, 'true');
    } catch {
      notices.show({text: i18n.t('common.eraseFailed'), sticky: true});
      return;
    }
    if (get() === state) {
      set({status: 'opening'});
      starting = close().then(openStorage);
    }
    await starting;
  }

  return {
    get,
    subscribe,
    erase: eraseUserData,
    start: () => (starting ??= openStorage()),
  };
}

const runtimes = new WeakMap<Device, Runtime>();

/** Screens and background tasks run in one JavaScript engine, and must share a device's databases. */
export function runtimeOf(device: Device): Runtime {
  const runtime = runtimes.get(device) ?? createRuntime(device);
  runtimes.set(device, runtime);
  return runtime;
}
