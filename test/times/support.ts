import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {act} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import {pressTestId, waitForTimeout} from '../support/interactions';
import {createPhone} from '../support/phone';

type Phone = ReturnType<typeof createPhone>;
type PhoneOptions = Parameters<typeof createPhone>[0];

/** The tab navigator and FlatList each render again from a timer of up to 50 ms. */
export const flushDeferredRenders = () => waitForTimeout(60);

export async function openRamadanTab() {
  await pressTestId('tab-ramadan');
  await flushDeferredRenders();
}

export async function launchApp(
  options: PhoneOptions,
  phone = createPhone(options),
) {
  const app = await phone.launch();
  /** Waits for the scheduler, then returns the pending notifications with `title`. */
  async function getPending(title: string) {
    await act(() => app.services.alarmScheduler.waitUntilIdle());
    return phone.notifications.pending
      .get()
      .filter(pending => pending.title === title);
  }
  await act(() => app.services.alarmScheduler.waitUntilIdle());
  await flushDeferredRenders();
  return {phone, getPending, ...app};
}

export function executeSql(phone: Phone, sql: string) {
  new Database(phone.disk.getDatabasePath('fanous-user')).exec(sql).close();
}

/** Gives `phone` the format 1 fixture's database, changed by `sql`. */
export function installFormat1Database(phone: Phone, sql = '') {
  const dumpPath = join(__dirname, '../storage/fixtures/v1/fanous-user.sql');
  executeSql(phone, readFileSync(dumpPath, 'utf8') + sql);
}

export async function transferBackup(source, target) {
  const {text} = await source.backups.exportBackup();
  const file = {byteCount: text.length, readText: async () => text};
  await target.backups.restoreBackup(await target.backups.readBackup(file));
}
