import {i18n} from '../locales';
import type {Device} from '../types/device';
import type {Store} from '../types/store';
import {openCore} from './core';
import {createContentDatabase} from './db/contentDatabase';
import {reportFailure} from './failures';
import {openServices, type Services} from './services';
import {NewerFormatError} from './storage/formatVersion';
import {deleteUserDatabase} from './storage/userDatabase';
import {createStore} from './store';

export type LaunchFault = 'storage' | 'erase' | 'newerFormat';

export type RuntimeState =
  | {status: 'opening'}
  | {status: 'failed'; fault: LaunchFault; error: unknown}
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
  const withContentDb = createContentDatabase(device);
  let starting: Promise<Services | null> | undefined;

  async function finishErase(keys: string[]): Promise<void> {
    await device.notifications.cancelAll();
    await deleteUserDatabase(device);
    await keyValue.removeMany(keys.filter(key => key !== ERASING));
    await keyValue.removeMany([ERASING]);
  }

  async function openStorage(): Promise<Services | null> {
    let step: LaunchFault = 'storage';
    try {
      const keys = await keyValue.getAllKeys();
      if (keys.includes(ERASING)) {
        step = 'erase';
        await finishErase(keys);
        step = 'storage';
      }
      const services = openServices(await openCore(device, withContentDb));
      set({status: 'ready', services});
      return services;
    } catch (error) {
      device.logError('Opening storage', error);
      starting = undefined;
      const fault = error instanceof NewerFormatError ? 'newerFormat' : step;
      set({status: 'failed', fault, error});
      return null;
    }
  }

  async function eraseUserData(): Promise<void> {
    const state = get();
    if (state.status !== 'ready') {
      return;
    }
    const {services} = state;
    // Not written through `save`, which would retry it later without a confirmation.
    try {
      await keyValue.setItem(ERASING, 'true');
    } catch (error) {
      const text = i18n.t('common.eraseFailed');
      reportFailure(services, {operation: 'Starting to erase', error, text});
      return;
    }
    if (get() === state) {
      set({status: 'opening'});
      starting = services.close().then(openStorage);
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
