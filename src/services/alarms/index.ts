import {alarmSettingsSchema, type AlarmSettings} from '../../types/alarms';
import type {NotificationPermissions} from '../../types/alarmsDevice';
import type {Store, StoredRecord} from '../../types/store';
import type {Core} from '../core';
import type {TimesServices} from '../times';
import {createPermissionsStore} from './permissions';
import {openReminderStore, type ReminderStore} from './reminders';
import {startAlarmScheduler, type AlarmScheduler} from './scheduler';

export interface AlarmsServices {
  alarmSettings: StoredRecord<AlarmSettings>;
  reminders: ReminderStore;
  alarmScheduler: AlarmScheduler;
  notificationPermissions: Store<NotificationPermissions>;
  /** Shows the system prompt and resolves to whether notifications are allowed. Never rejects. */
  requestNotificationPermission(): Promise<boolean>;
}

export function openAlarmsServices(
  core: Core & Pick<TimesServices, 'timesSettings'>,
): AlarmsServices {
  const {notifications} = core.device;
  const alarmSettings = core.storage.openRecord({
    key: 'alarms',
    schema: alarmSettingsSchema,
  });
  const reminders = openReminderStore(core);
  const permissions = createPermissionsStore(notifications);
  const alarmScheduler = startAlarmScheduler(core, {
    timesSettings: core.timesSettings,
    alarmSettings,
    reminders,
    permissions,
  });
  return {
    alarmSettings,
    reminders,
    alarmScheduler,
    notificationPermissions: permissions,
    async requestNotificationPermission() {
      // The request rejects on Android if the app has just left the foreground.
      await Promise.allSettled([notifications.requestPermission()]);
      await alarmScheduler.rebuild();
      return permissions.get().status === 'granted';
    },
  };
}
