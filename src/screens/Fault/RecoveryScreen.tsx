import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRestoreFlow} from '../../components/backup/useRestoreFlow';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {NoticeBar} from '../../components/NoticeBar';
import {useServices} from '../../contexts/ServicesContext';
import {isDiskFullError} from '../../domain/errors';
import {reportFailure} from '../../services/failures';
import type {DatabaseFault} from '../../services/storage/userDatabase';
import {FaultScreen} from './FaultScreen';

/** The ways on from a user database that is unreadable or lost. */
export function RecoveryScreen({kind, error}: DatabaseFault): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {device, storage, alarmScheduler} = services;
  const {bottom} = useSafeAreaInsets();
  const restoreFlow = useRestoreFlow();
  const [isConfirming, setIsConfirming] = useState(false);

  async function retryOpening(): Promise<void> {
    // A failure is logged, and replaces the fault that this screen shows.
    await Promise.allSettled([storage.userDb.open()]);
    await alarmScheduler.rebuild();
  }

  async function repairDatabase(): Promise<void> {
    setIsConfirming(false);
    try {
      await storage.repairDatabase();
    } catch (repairError) {
      reportFailure(services, {
        operation: 'Repairing the user database',
        error: repairError,
        text: t('backup.recovery.failed'),
      });
    }
  }

  // A schema migration needs space, and the database is intact without it.
  if (isDiskFullError(error)) {
    return (
      <FaultScreen
        device={device}
        fault="storage"
        error={error}
        onRetry={retryOpening}
      />
    );
  }
  const isUnreadable = kind === 'unreadable';
  return (
    <>
      <FaultScreen
        device={device}
        fault={kind}
        error={error}
        onRetry={isUnreadable ? retryOpening : undefined}
      >
        <Button
          kind={isUnreadable ? 'tonal' : 'primary'}
          label={t('backup.restore.label')}
          onPress={restoreFlow.pickBackup}
        />
        <Button
          kind="text"
          label={t(`backup.recovery.${isUnreadable ? 'reset' : 'continue'}`)}
          onPress={isUnreadable ? () => setIsConfirming(true) : repairDatabase}
        />
      </FaultScreen>
      <NoticeBar style={{bottom}} />
      {restoreFlow.dialog}
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.recovery.resetTitle')}
          text={t('backup.recovery.resetText')}
          confirmLabel={t('backup.recovery.reset')}
          onConfirm={repairDatabase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
