import {getFingerprint} from '../../domain/alarms/fingerprint';
import type {PlannedNotification} from '../../types/alarms';
import type {
  NotificationPermissions,
  PendingNotification,
} from '../../types/alarmsDevice';
import type {Device} from '../../types/device';

export interface SyncResult {
  /** Whether every trigger that the plan lacks was cancelled. */
  didCancel: boolean;
  /** The planned notifications that could not be scheduled. */
  failedIds: string[];
}

/** Applies the difference between `pending` and `plan`. Logs each failure, and never rejects. */
export type SyncTriggers = (
  plan: PlannedNotification[],
  pending: PendingNotification[],
  permissions: NotificationPermissions,
) => Promise<SyncResult>;

export function createTriggerSync({
  notifications: center,
  logError,
}: Pick<Device, 'notifications' | 'logError'>): SyncTriggers {
  /**
   * The `isExact` value of each trigger that this process has scheduled, by id.
   * A trigger from an earlier process may have been disarmed by a force-stop.
   */
  const armedModes = new Map<string, boolean>();

  async function cancelTriggers(triggers: {id: string}[]): Promise<boolean> {
    try {
      if (triggers.length > 0) {
        await center.cancelPending(triggers.map(({id}) => id));
      }
      return true;
    } catch (error) {
      logError('Cancelling notifications', error);
      return false;
    }
  }

  async function scheduleTrigger(
    notification: PlannedNotification,
    isExact: boolean,
  ): Promise<void> {
    armedModes.delete(notification.id);
    try {
      await center.schedule(notification, isExact);
      armedModes.set(notification.id, isExact);
    } catch (error) {
      logError(`Scheduling the notification "${notification.id}"`, error);
    }
  }

  return async (plan, pending, {status, canScheduleExact}) => {
    const plannedIds = new Set(plan.map(({id}) => id));
    const fingerprints = new Map(
      pending.map(({id, fingerprint}) => [id, fingerprint]),
    );
    const isCurrent = (planned: PlannedNotification): boolean =>
      fingerprints.get(planned.id) === getFingerprint(planned);
    const isArmed = ({id}: PlannedNotification): boolean =>
      armedModes.get(id) === canScheduleExact;

    const obsolete = pending.filter(({id}) => !plannedIds.has(id));
    const outdated = plan.filter(
      planned => fingerprints.has(planned.id) && !isCurrent(planned),
    );
    if (status !== 'granted') {
      // Current triggers remain, so they fire if the user restores the permission without opening the app.
      const didCancel = await cancelTriggers([...obsolete, ...outdated]);
      return {didCancel, failedIds: []};
    }

    // Cancelling first frees capacity. Outdated triggers are replaced in place, so a kill leaves no gap.
    const didCancel = await cancelTriggers(obsolete);
    await Promise.all(
      plan
        .filter(planned => !isCurrent(planned) || !isArmed(planned))
        .map(planned => scheduleTrigger(planned, canScheduleExact)),
    );
    // An outdated trigger whose replacement failed would fire at the wrong time.
    await cancelTriggers(outdated.filter(planned => !isArmed(planned)));
    const failed = plan.filter(planned => !isArmed(planned));
    return {didCancel, failedIds: failed.map(({id}) => id)};
  };
}
