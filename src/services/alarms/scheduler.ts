import {findOverdueIds, getMaxDelay} from '../../domain/alarms/overdue';
import {
  isRefillNotice,
  planNotifications,
  type PlanInput,
} from '../../domain/alarms/plan';
import {timesConfig} from '../../domain/times/prayerTimes';
import {i18n} from '../../locales';
import type {AlarmSettings} from '../../types/alarms';
import type {Delivery} from '../../types/alarmsDevice';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';
import type {PermissionsStore} from './permissions';
import type {ReminderStore} from './reminders';
import {createTriggerSync} from './triggerSync';

/** Keeps the pending notifications equal to the plan. No method rejects. */
export interface AlarmScheduler {
  /** Whether the latest rebuild left the pending notifications different from the plan. */
  hasFailed: Store<boolean>;
  /** Rebuilds run serially, and calls made during one are coalesced into the next. */
  rebuild(): Promise<void>;
  /** Resolves when every rebuild requested so far has finished. */
  waitUntilIdle(): Promise<void>;
  /** Dismisses `delivery` if it is stale, and refills the schedule. */
  handleDelivery(delivery: Delivery): Promise<void>;
}

interface SchedulerStores {
  alarmSettings: Store<AlarmSettings>;
  reminders: ReminderStore;
  permissions: PermissionsStore;
}

export function startAlarmScheduler(
  {device, settings, onClose}: Core,
  {alarmSettings, reminders, permissions}: SchedulerStores,
): AlarmScheduler {
  const {notifications, clock, lifecycle} = device;
  const syncTriggers = createTriggerSync(notifications);
  const hasFailed = createStore(false);
  let queue = Promise.resolve();
  let isQueued = false;
  let isClosed = false;
  let hasReadReminders = false;

  /** Returns null before onboarding, which is also the state after an erase. */
  function getPlanSettings(): Pick<PlanInput, 'config' | 'placeName'> | null {
    const {onboarded, placeName} = settings.get();
    const config = timesConfig(settings.get(), clock.timeZone());
    return onboarded && config ? {config, placeName} : null;
  }

  async function applyPlan(): Promise<boolean> {
    // Unreadable reminders must not stop the prayer alarms. The collection logs the cause.
    await Promise.allSettled([reminders.load()]);
    hasReadReminders = true;
    const [currentPermissions, pending] = await Promise.all([
      permissions.refresh(),
      notifications.listPending(),
    ]);
    const planSettings = getPlanSettings();
    if (!planSettings) {
      await notifications.cancelAll();
      return true;
    }
    const input: PlanInput = {
      ...planSettings,
      now: clock.now(),
      capacity: notifications.capacity,
      alarms: alarmSettings.get(),
      reminders: reminders.get() ?? [],
      uses24Hour: clock.uses24Hour(),
      t: i18n.t,
    };
    const maxDelay = getMaxDelay(currentPermissions.canScheduleExact);
    const overdueIds = findOverdueIds(pending, input, maxDelay);
    return syncTriggers(
      planNotifications({
        ...input,
        capacity: input.capacity - overdueIds.length,
      }),
      pending.filter(({id}) => !overdueIds.includes(id)),
      currentPermissions,
    );
  }

  async function runQueuedRebuild(): Promise<void> {
    isQueued = false;
    if (!isClosed) {
      const tryApplyPlan = (): Promise<boolean> =>
        applyPlan().catch((error: unknown) => {
          device.logError('Scheduling notifications', error);
          return false;
        });
      // One retry covers a transient error, and a trigger that became due while it was being scheduled.
      const didSucceed = (await tryApplyPlan()) || (await tryApplyPlan());
      hasFailed.set(!didSucceed);
    }
  }

  function rebuild(): Promise<void> {
    if (!isQueued) {
      isQueued = true;
      queue = queue.then(runQueuedRebuild);
    }
    return queue;
  }

  async function dismissIfStale({id, at}: Delivery): Promise<void> {
    const {canScheduleExact} = await permissions.refresh();
    if (clock.now() - at > getMaxDelay(canScheduleExact)) {
      await notifications.dismissDisplayed(id);
    }
  }

  async function refillSchedule(delivery: Delivery): Promise<void> {
    await rebuild();
    if (isRefillNotice(delivery) && !hasFailed.get()) {
      await notifications.dismissDisplayed(delivery.id);
    }
  }

  async function handleDelivery(delivery: Delivery): Promise<void> {
    const logFailure = (error: unknown): void =>
      device.logError('Handling a delivered notification', error);
    await Promise.all([
      dismissIfStale(delivery).catch(logFailure),
      refillSchedule(delivery).catch(logFailure),
    ]);
  }

  // Most settings, such as the reader's text size, do not affect the plan.
  let settingsKey = JSON.stringify(getPlanSettings());
  function handleSettingsChange(): void {
    const previousKey = settingsKey;
    settingsKey = JSON.stringify(getPlanSettings());
    if (settingsKey !== previousKey) {
      rebuild();
    }
  }

  // The first load is reported as a change, but the rebuild that started it will plan its result.
  function handleRemindersChange(): void {
    if (hasReadReminders) {
      rebuild();
    }
  }

  const subscriptions = [
    settings.subscribe(handleSettingsChange),
    alarmSettings.subscribe(rebuild),
    reminders.subscribe(handleRemindersChange),
    lifecycle.onForeground(rebuild),
    notifications.onDelivery(handleDelivery),
  ];
  onClose(() => {
    isClosed = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    return queue;
  });
  rebuild();

  return {hasFailed, rebuild, waitUntilIdle: () => queue, handleDelivery};
}
