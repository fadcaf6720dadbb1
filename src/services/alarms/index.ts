import {alarmSettingsSchema, type AlarmSettings} from '../../types/alarms';
import type {NotificationPermissions} from '../../types/alarmsDevice';
import type {Store, StoredRecord} from '../../types/store';
import type {Core} from '../core';
import {createPermissionsStore} from './permissions';

export interface AlarmsServices {
  alarmSettings: StoredRecord<AlarmSettings>;
  notificationPermissions: Store<NotificationPermissions>;
  /** Shows the system prompt and resolves to whether notifications are allowed. Never rejects. */
  requestNotificationPermission(): Promise<boolean>;
}

export function openAlarmsServices(core: Core): AlarmsServices {
  const {notifications, lifecycle} = core.device;
  const permissions = createPermissionsStore(notifications);
  core.onClose(lifecycle.onForeground(permissions.refresh));
  permissions.refresh();
  return {
    alarmSettings: core.openRecord('alarms', alarmSettingsSchema),
    notificationPermissions: permissions,
    async requestNotificationPermission() {
      await Promise.allSettled([
        notifications.requestPermission().then(permissions.refresh),
      ]);
      return permissions.get().status === 'granted';
    },
  };
}
