import {getFingerprint} from '../../src/domain/alarms/fingerprint';
import {createStore} from '../../src/services/store';
import type {PlannedNotification} from '../../src/types/alarms';
import type {
  Delivery,
  NotificationCenter,
  NotificationPermissions,
} from '../../src/types/alarmsDevice';
import type {Store} from '../../src/types/store';
import type {World} from './world';

export interface Trigger extends PlannedNotification {
  isExact: boolean;
  /** False after a force-stop: the trigger is still listed but never fires. */
  isArmed: boolean;
}

export interface DeliveredNotification extends Trigger {
  deliveredAt: number;
}

type DeliveryHandler = (delivery: Delivery) => Promise<void>;

export interface NotificationCenterStandIn extends NotificationCenter {
  /** Sorted by `at`. */
  pending: Store<Trigger[]>;
  /** Delivered and not dismissed. */
  displayed: Store<DeliveredNotification[]>;
  /** Every delivery, in order. */
  delivered: Store<DeliveredNotification[]>;
  /** Android's headless task: receives deliveries while there is no `onDelivery` listener. iOS has none. */
  setBackgroundHandler(handler: DeliveryHandler): void;
  /** Moves the clock to `time`, delivering each trigger at its own time and awaiting its handler. */
  advanceTo(time: number): Promise<void>;
  /** Delivers all overdue triggers at once, as Android does at boot. */
  deliverOverdue(): Promise<void>;
  /** Disarms every trigger, as an Android force-stop does. */
  disarmAll(): void;
}

export function createNotificationCenter({
  clock,
  lifecycle,
  switches,
}: World): NotificationCenterStandIn {
  const pending = createStore<Trigger[]>([]);
  const displayed = createStore<DeliveredNotification[]>([]);
  const delivered = createStore<DeliveredNotification[]>([]);
  let foregroundHandler: DeliveryHandler | undefined;
  let backgroundHandler: DeliveryHandler | undefined;

  function getStatus(): NotificationPermissions['status'] {
    const value = switches.get().notifications;
    return value === 'denied' || value === 'undetermined' ? value : 'granted';
  }

  const listDue = (time: number): Trigger[] =>
    pending.get().filter(({at, isArmed}) => isArmed && at <= time);

  async function fireTrigger(
    trigger: Trigger,
    deliveredAt: number,
  ): Promise<void> {
    pending.set(pending.get().filter(({id}) => id !== trigger.id));
    if (getStatus() === 'granted') {
      const notification = {...trigger, deliveredAt};
      const others = displayed.get().filter(({id}) => id !== trigger.id);
      displayed.set([...others, notification]);
      delivered.set([...delivered.get(), notification]);
    }
    const handler = foregroundHandler ?? backgroundHandler;
    await handler?.({id: trigger.id, at: trigger.at});
  }

  const center: NotificationCenterStandIn = {
    capacity: 60,
    get supportsInsistent() {
      return switches.get().notifications !== 'no-alarm-stream';
    },
    pending,
    displayed,
    delivered,
    getPermissions: async () => ({
      status: getStatus(),
      canScheduleExact: switches.get().exact !== 'denied',
      blockedChannels:
        switches.get().notifications === 'channel-blocked'
          ? ['beep', 'insistentBeep']
          : [],
    }),
    async requestPermission() {
      if (getStatus() === 'undetermined') {
        switches.set({...switches.get(), notifications: undefined});
      }
    },
    // Simulates a user who grants the permission and returns to the app.
    async openExactAlarmSettings() {
      switches.set({...switches.get(), exact: undefined});
      lifecycle.foreground();
    },
    listPending: async () =>
      pending.get().map(trigger => ({
        id: trigger.id,
        at: trigger.at,
        fingerprint: getFingerprint(trigger),
      })),
    async schedule(notification, isExact) {
      const others = pending.get().filter(({id}) => id !== notification.id);
      if (notification.at <= clock.now()) {
        throw new RangeError(`at=${notification.at} is not in the future`);
      }
      if (others.length >= center.capacity) {
        throw new RangeError(`capacity=${center.capacity} exceeded`);
      }
      // Notifee lists an exact trigger without arming it when the permission is denied.
      const isArmed = !isExact || switches.get().exact !== 'denied';
      const trigger = {...notification, isExact, isArmed};
      pending.set([...others, trigger].sort((a, b) => a.at - b.at));
    },
    async cancelPending(ids) {
      pending.set(pending.get().filter(({id}) => !ids.includes(id)));
    },
    async dismissDisplayed(dismissedId) {
      displayed.set(displayed.get().filter(({id}) => id !== dismissedId));
    },
    async cancelAll() {
      pending.set([]);
      displayed.set([]);
    },
    onDelivery(listener) {
      foregroundHandler = listener;
      return () => {
        foregroundHandler = undefined;
      };
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    async advanceTo(time) {
      while (listDue(time).length > 0) {
        const [trigger] = listDue(time);
        clock.set(trigger.at);
        await fireTrigger(trigger, trigger.at);
      }
      clock.set(time);
    },
    async deliverOverdue() {
      const now = clock.now();
      await Promise.all(listDue(now).map(trigger => fireTrigger(trigger, now)));
    },
    disarmAll() {
      pending.set(pending.get().map(trigger => ({...trigger, isArmed: false})));
    },
  };
  return center;
}
