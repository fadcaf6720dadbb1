import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';
import {once} from '../../services/once';
import {CHANNELS} from '../../types/alarms';
import type {
  Delivery,
  NotificationCenter,
  NotificationPermissions,
} from '../../types/alarmsDevice';
import {
  buildChannels,
  buildNotification,
  buildTrigger,
  getChannelId,
  STOP_ACTION_ID,
  supportsInsistent,
} from './notifeePayloads';

type DeliveryListener = (delivery: Delivery) => Promise<void>;

const STATUSES: Record<AuthorizationStatus, NotificationPermissions['status']> =
  {
    [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
    [AuthorizationStatus.DENIED]: 'denied',
    [AuthorizationStatus.AUTHORIZED]: 'granted',
    [AuthorizationStatus.PROVISIONAL]: 'granted',
  };

/** Creating a trigger also emits an event, so an unfiltered `listener` that schedules would loop. */
function createEventHandler(
  listener: DeliveryListener,
): (event: Event) => Promise<void> {
  return async ({type, detail: {notification, pressAction}}) => {
    if (!notification?.id) {
      return;
    }
    if (type === EventType.DELIVERED) {
      await listener({id: notification.id, at: Number(notification.data?.at)});
    } else if (
      type === EventType.ACTION_PRESS &&
      pressAction?.id === STOP_ACTION_ID
    ) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  };
}

/** Android runs `listener` as a headless task with a 60 s timeout. iOS never calls it. */
export function onBackgroundDelivery(listener: DeliveryListener): void {
  notifee.onBackgroundEvent(createEventHandler(listener));
}

export function createNotificationCenter(): NotificationCenter {
  const createChannels = once(() => notifee.createChannels(buildChannels()));
  return {
    // Notifee documents limits of 50 triggers on Android and 64 on iOS.
    capacity: Platform.OS === 'android' ? 50 : 60,
    supportsInsistent: supportsInsistent(),
    async getPermissions() {
      const [settings, channels] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.getChannels(),
      ]);
      return {
        status: STATUSES[settings.authorizationStatus],
        canScheduleExact:
          settings.android.alarm !== AndroidNotificationSetting.DISABLED,
        blockedChannels: CHANNELS.filter(channel =>
          channels.some(
            ({id, blocked}) => blocked && id === getChannelId(channel),
          ),
        ),
      };
    },
    async requestPermission() {
      await requestNotifications(['alert', 'sound']);
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({notification}) => ({
        id: String(notification.id),
        at: Number(notification.data?.at),
        fingerprint: String(notification.data?.fingerprint),
      }));
    },
    async schedule(notification, isExact) {
      await createChannels();
      await notifee.createTriggerNotification(
        buildNotification(notification),
        buildTrigger(notification.at, isExact),
      );
    },
    cancelPending: ids => notifee.cancelTriggerNotifications(ids),
    dismissDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onDelivery: listener =>
      notifee.onForegroundEvent(createEventHandler(listener)),
  };
}
