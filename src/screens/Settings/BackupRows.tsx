import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRestoreFlow} from '../../components/backup/useRestoreFlow';
import {MenuRow} from '../../components/MenuRow';
import {useServices} from '../../contexts/ServicesContext';
import {useClock} from '../../hooks/useClock';
import {reportFailure} from '../../services/failures';

export function BackupRows(): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {device, backups, notices} = services;
  const today = useClock('today');
  const restoreFlow = useRestoreFlow();

  async function saveBackup(): Promise<void> {
    try {
      const {text, unreadableTables} = await backups.exportBackup();
      if (
        await device.files.saveJsonFile(`fanous-backup-${today}.json`, text)
      ) {
        notices.show(
          unreadableTables.length > 0
            ? {text: t('backup.save.partial'), sticky: true}
            : {text: t('backup.save.done')},
        );
      }
    } catch (error) {
      const text = t('backup.save.failed');
      reportFailure(services, {operation: 'Saving a backup', error, text});
    }
  }

  return (
    <>
      <MenuRow
        testID="settings-save-backup"
        icon="content-save"
        title={t('backup.save.label')}
        detail={t('backup.save.detail')}
        onPress={saveBackup}
      />
      <MenuRow
        testID="settings-restore-backup"
        icon="backup-restore"
        title={t('backup.restore.label')}
        detail={t('backup.restore.detail')}
        onPress={restoreFlow.pickBackup}
      />
      {restoreFlow.dialog}
    </>
  );
}
