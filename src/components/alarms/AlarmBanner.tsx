import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import type {NotificationPermissions} from '../../types/alarmsDevice';
import {Banner} from '../Banner';

type Problem =
  'denied' | 'undetermined' | 'channelBlocked' | 'inexact' | 'failed';

function findProblem(
  permissions: NotificationPermissions,
  hasFailed: boolean,
): Problem | null {
  if (permissions.status !== 'granted') {
    return permissions.status;
  }
  if (hasFailed) {
    return 'failed';
  }
  if (!permissions.canScheduleExact) {
    return 'inexact';
  }
  return permissions.blockedChannels.length > 0 ? 'channelBlocked' : null;
}

/** Shows the most severe condition that blocks or delays alarms, with its fix. */
export function AlarmBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {
    device,
    alarmScheduler,
    notificationPermissions,
    requestNotificationPermission,
  } = useServices();
  const problem = findProblem(
    useStore(notificationPermissions),
    useStore(alarmScheduler.status).hasFailed,
  );
  if (!problem) {
    return null;
  }
  const fixes: Record<Problem, () => Promise<unknown>> = {
    denied: device.openSettings,
    undetermined: requestNotificationPermission,
    failed: alarmScheduler.rebuild,
    channelBlocked: device.openSettings,
    inexact: device.notifications.openExactAlarmSettings,
  };
  return (
    <Banner
      testID="alarm-banner"
      tone="warning"
      icon="bell-alert-outline"
      text={t(`alarms.banner.${problem}.text`)}
      actions={[
        {
          label: t(`alarms.banner.${problem}.action`),
          onPress: () => fixes[problem](),
        },
      ]}
    />
  );
}
