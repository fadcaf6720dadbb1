import type {Services} from '../../src/services/services';
import {createPhoneWithUserData} from './userData';

export async function restoreText({backups}: Services, text: string) {
  const file = {byteCount: Buffer.byteLength(text), readText: async () => text};
  await backups.restoreBackup(await backups.readBackup(file));
}

/** Returns the text of a backup with a record of every kind, and those records as `storedData`. */
export async function createBackupText() {
  const {phone, storedData} = await createPhoneWithUserData();
  const {services} = await phone.start();
  const {text} = await services.backups.exportBackup();
  return {text, storedData};
}
