import {useServices} from '../../contexts/ServicesContext';
import {belongsToReminder} from '../../domain/alarms/notificationIds';
import {useStore} from '../../hooks/useStore';
import type {Channel} from '../../types/alarms';

/** Returns why a notification on `channel`, or the saved reminder `reminderId`, will not ring. */
export function useDeliveryProblem(
  channel: Channel,
  reminderId?: string,
): 'denied' | 'blocked' | 'failed' | null {
  const {notificationPermissions, alarmScheduler} = useServices();
  const {status, blockedChannels} = useStore(notificationPermissions);
  const {failedIds} = useStore(alarmScheduler.status);
  if (status !== 'granted') {
    return 'denied';
  }
  if (blockedChannels.includes(channel)) {
    return 'blocked';
  }
  const hasFailed =
    reminderId !== undefined &&
    (failedIds?.some(id => belongsToReminder(id, reminderId)) ?? true);
  return hasFailed ? 'failed' : null;
}
