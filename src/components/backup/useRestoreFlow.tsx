import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {MAX_BACKUP_MEGABYTES} from '../../services/backup/backupFile';
import {BackupRefusedError} from '../../services/backup/refusal';
import type {ValidBackup} from '../../services/backup/validation';
import {reportFailure} from '../../services/failures';
import {RestoreDialog} from './RestoreDialog';

interface RestoreFlow {
  /** Opens the file picker. A refused file shows a notice with the reason. */
  pickBackup(): Promise<void>;
  /** The confirmation of the picked backup, for the caller to render. */
  dialog: ReactNode;
}

export function useRestoreFlow(onRestored?: () => unknown): RestoreFlow {
  const {t} = useTranslation();
  const services = useServices();
  const {device, backups, notices} = services;
  const [pickedBackup, setPickedBackup] = useState<ValidBackup | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);

  async function pickBackup(): Promise<void> {
    try {
      const file = await device.files.pickFile();
      setPickedBackup(file && (await backups.readBackup(file)));
    } catch (error) {
      const text =
        error instanceof BackupRefusedError
          ? t(`backup.refusals.${error.reason}`, {
              megabytes: MAX_BACKUP_MEGABYTES,
            })
          : t('backup.restore.unreadable');
      reportFailure(services, {operation: 'Reading a backup', error, text});
    }
  }

  async function restoreBackup(backup: ValidBackup): Promise<void> {
    setIsRestoring(true);
    try {
      await backups.restoreBackup(backup);
      notices.show({text: t('backup.restore.done')});
      onRestored?.();
    } catch (error) {
      const text = t('backup.restore.failed');
      reportFailure(services, {operation: 'Restoring a backup', error, text});
    }
    setIsRestoring(false);
    setPickedBackup(null);
  }

  const dialog = pickedBackup && (
    <RestoreDialog
      backup={pickedBackup}
      isRestoring={isRestoring}
      onConfirm={() => restoreBackup(pickedBackup)}
      onCancel={() => setPickedBackup(null)}
    />
  );
  return {pickBackup, dialog};
}
