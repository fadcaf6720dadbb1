import type {Device} from '../types/device';
import type {Settings} from '../types/settings';
import type {StoredRecord} from '../types/store';
import type {WithContentDb} from './db/contentDatabase';
import {createNotices, type Notices} from './notices';
import {defineSettingsRecord} from './settings';
import {openUserStorage, type UserStorage} from './storage';

/** What every feature's services are built on. */
export interface Core {
  device: Device;
  notices: Notices;
  settings: StoredRecord<Settings>;
  storage: UserStorage;
  withContentDb: WithContentDb;
  /** Registers what must stop, or finish, before the user's data is erased. */
  onClose(stop: () => unknown): void;
  close(): Promise<void>;
}

export async function openCore(
  device: Device,
  withContentDb: WithContentDb,
): Promise<Core> {
  const notices = createNotices();
  const storage = await openUserStorage(device, notices);
  const stops: (() => unknown)[] = [];
  return {
    device,
    notices,
    settings: storage.openRecord(defineSettingsRecord(device)),
    storage,
    withContentDb,
    onClose: stop => stops.push(stop),
    async close() {
      await Promise.allSettled(stops.map(async stop => stop()));
      await storage.saver.close();
    },
  };
}
