import type {PickedFile} from '../../types/filesDevice';
import type {Core} from '../core';
import {readBackupFile, serializeBackupFile} from './backupFile';
import {restoreBackup} from './restore';
import {validateBackup, type ValidBackup} from './validation';

export interface ExportedBackup {
  text: string;
  /** Damaged tables, which `text` lacks. */
  unreadableTables: string[];
}

export interface BackupService {
  /** Serializes every record and collection that the services have opened. */
  exportBackup(): Promise<ExportedBackup>;
  /** Changes nothing. Rejects with `BackupRefusedError` if `file` cannot be restored. */
  readBackup(file: PickedFile): Promise<ValidBackup>;
  restoreBackup(backup: ValidBackup): Promise<void>;
}

export function createBackupService({
  storage,
  device,
}: Pick<Core, 'storage' | 'device'>): BackupService {
  async function exportBackup(): Promise<ExportedBackup> {
    const unreadableTables = await storage.loadCollections();
    const records = [...storage.records].map(([key, {definition, record}]) => [
      key,
      definition.schema.parse(record.get()),
    ]);
    const tables = [...storage.collections].map(
      ([table, {definition, collection}]) => [
        table,
        [...(collection.get()?.values() ?? [])].map(definition.buildRow),
      ],
    );
    const text = serializeBackupFile({
      createdAt: device.clock.now(),
      records: Object.fromEntries(records),
      tables: Object.fromEntries(tables),
    });
    return {text, unreadableTables};
  }

  return {
    exportBackup,
    readBackup: async file =>
      validateBackup(storage, await readBackupFile(file, device.clock.now())),
    restoreBackup: backup => restoreBackup(storage, backup),
  };
}
