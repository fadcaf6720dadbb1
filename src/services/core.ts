import type {Collection, Database, Model} from '@nozbe/watermelondb';
import type {Device} from '../types/device';
import {settingsSchema, type Settings} from '../types/settings';
import type {StoredRecord} from '../types/store';
import {seed, type ContentPack} from './db/seed';
import {createNotices, type Notices} from './notices';
import {once} from './once';
import {loadRecords, type OpenRecord} from './records';
import {createSaver, type Save} from './saver';

/** What every feature's services are built on. */
export interface Core {
  device: Device;
  notices: Notices;
  settings: StoredRecord<Settings>;
  openRecord: OpenRecord;
  /** The user's own records. Write to it inside `save`. */
  userDb: Database;
  save: Save;
  /** Gives a reader for a bundled table, which seeds it on first use. */
  content<Row extends Model>(pack: ContentPack): () => Promise<Collection<Row>>;
  /** Registers what must stop, or finish, before the user's data is erased. */
  onClose(stop: () => unknown): void;
  close(): Promise<void>;
}

export async function openCore(
  device: Device,
  userDb: Database,
  contentDb: () => Promise<Database>,
): Promise<Core> {
  const notices = createNotices();
  const saver = createSaver(notices);
  const openRecord = await loadRecords(device.keyValue, saver.save);
  const stops: (() => unknown)[] = [];
  return {
    device,
    notices,
    settings: openRecord('settings', settingsSchema),
    openRecord,
    userDb,
    save: saver.save,
    content: pack => once(async () => seed(await contentDb(), pack)),
    onClose: stop => stops.push(stop),
    async close() {
      await Promise.allSettled(stops.map(async stop => stop()));
      await saver.close();
    },
  };
}
