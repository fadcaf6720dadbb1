import isEqual from 'fast-deep-equal';
import {isRefillNotice} from '../../domain/alarms/notificationIds';
import {findOverdueIds, getMaxDelay} from '../../domain/alarms/overdue';
import {planNotifications, type PlanInput} from '../../domain/alarms/plan';
import {i18n} from '../../locales';
import type {AlarmSettings} from '../../types/alarms';
import type {Delivery} from '../../types/alarmsDevice';
import type {TimesSettings} from '../../types/prayer';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';
import type {PermissionsStore} from './permissions';
import type {ReminderStore} from './reminders';
import {createTriggerSync} from './triggerSync';

/** The result of the latest rebuild. */
export interface ScheduleStatus {
  /** Whether the pending notifications differ from the plan. */
  hasFailed: boolean;
  /** The notifications that could not be scheduled; null if the rebuild failed before it reached any. */
  failedIds: string[] | null;
  /** The time of the last planned alarm or reminder, in epoch milliseconds. */
  lastPlannedAt: number | null;
}

const EMPTY_STATUS: ScheduleStatus = {
  hasFailed: false,
  failedIds: [],
  lastPlannedAt: null,
};

/** Keeps the pending notifications equal to the plan. No method rejects. */
export interface AlarmScheduler {
  status: Store<ScheduleStatus>;
  /** Rebuilds run serially, and calls made during one are coalesced into the next. */
  rebuild(): Promise<void>;
  /** Resolves when every rebuild requested so far has finished. */
  waitUntilIdle(): Promise<void>;
  /** Dismisses `delivery` if it is stale, and refills the schedule. */
  handleDelivery(delivery: Delivery): Promise<void>;
}

interface SchedulerStores {
  timesSettings: Store<TimesSettings | null>;
  alarmSettings: Store<AlarmSettings>;
  reminders: ReminderStore;
  permissions: PermissionsStore;
}

export function startAlarmScheduler(
  {device, settings, onClose}: Core,
  {timesSettings, alarmSettings, reminders, permissions}: SchedulerStores,
): AlarmScheduler {
  const {notifications, clock, lifecycle} = device;
  const syncTriggers = createTriggerSync(device);
  const status = createStore(EMPTY_STATUS);
  /** Notifee can still list a trigger while it reports its delivery. */
  const deliveredIds = new Set<string>();
  let queue = Promise.resolve();
  let isQueued = false;
  let isClosed = false;
  let hasReadReminders = false;

  /** Returns null before onboarding, which is also the state after an erase. */
  function getPlanSettings(): Pick<PlanInput, 'config' | 'placeName'> | null {
    const {onboarded, placeName} = settings.get();
    const times = timesSettings.get();
    return onboarded && times
      ? {config: {...times, zone: clock.timeZone()}, placeName}
      : null;
  }

  async function applyPlan(): Promise<ScheduleStatus> {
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
      return EMPTY_STATUS;
    }
    reminders.followDeviceZone(
      pending.map(({id}) => id).filter(id => !deliveredIds.has(id)),
    );
    const input: PlanInput = {
      ...planSettings,
      now: clock.now(),
      capacity: notifications.capacity,
      alarms: alarmSettings.get(),
      reminders: reminders.get() ?? [],
      blockedChannels: currentPermissions.blockedChannels,
      uses24Hour: clock.uses24Hour(),
      t: i18n.t,
    };
    const maxDelay = getMaxDelay(currentPermissions.canScheduleExact);
    const overdueIds = findOverdueIds(pending, input, maxDelay);
    const plan = planNotifications({
      ...input,
      capacity: input.capacity - overdueIds.length,
    });
    const {didCancel, failedIds} = await syncTriggers(
      plan,
      pending.filter(({id}) => !overdueIds.includes(id)),
      currentPermissions,
    );
    return {
      hasFailed: !didCancel || failedIds.length > 0,
      failedIds,
      lastPlannedAt:
        plan.filter(planned => !isRefillNotice(planned)).at(-1)?.at ?? null,
    };
  }

  const tryApplyPlan = (): Promise<ScheduleStatus> =>
    applyPlan().catch((error: unknown) => {
      device.logError('Scheduling notifications', error);
      return {hasFailed: true, failedIds: null, lastPlannedAt: null};
    });

  async function runQueuedRebuild(): Promise<void> {
    isQueued = false;
    if (isClosed) {
      return;
    }
    const firstResult = await tryApplyPlan();
    // One retry covers a transient error, and a trigger that became due while it was being scheduled.
    const result = firstResult.hasFailed ? await tryApplyPlan() : firstResult;
    if (!isEqual(result, status.get())) {
      status.set(result);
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
    if (isRefillNotice(delivery) && !status.get().hasFailed) {
      await notifications.dismissDisplayed(delivery.id);
    }
  }

  async function handleDelivery(delivery: Delivery): Promise<void> {
    deliveredIds.add(delivery.id);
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
    timesSettings.subscribe(handleSettingsChange),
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

  return {status, rebuild, waitUntilIdle: () => queue, handleDelivery};
}
