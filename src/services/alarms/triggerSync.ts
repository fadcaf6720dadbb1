import {getFingerprint} from '../../domain/alarms/fingerprint';
import type {PlannedNotification} from '../../types/alarms';
import type {
  NotificationCenter,
  NotificationPermissions,
  PendingNotification,
} from '../../types/alarmsDevice';

/** Applies the difference between `pending` and `plan`. Resolves to whether every operation succeeded. */
export type SyncTriggers = (
  plan: PlannedNotification[],
  pending: PendingNotification[],
  permissions: NotificationPermissions,
) => Promise<boolean>;

const resolveToSuccess = (operation: Promise<void>): Promise<boolean> =>
  operation.then(
    () => true,
    () => false,
  );

export function createTriggerSync(center: NotificationCenter): SyncTriggers {
  /**
   * The `isExact` value of each trigger that this process has scheduled, by id.
   * A trigger from an earlier process may have been disarmed by a force-stop.
   */
  const armedModes = new Map<string, boolean>();

  const cancelTriggers = async (triggers: {id: string}[]): Promise<boolean> =>
    triggers.length === 0 ||
    resolveToSuccess(center.cancelPending(triggers.map(({id}) => id)));

  async function scheduleTrigger(
    notification: PlannedNotification,
    isExact: boolean,
  ): Promise<void> {
    armedModes.delete(notification.id);
    await center.schedule(notification, isExact);
    armedModes.set(notification.id, isExact);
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
      return cancelTriggers([...obsolete, ...outdated]);
    }

    // Cancelling first frees capacity. Outdated triggers are replaced in place, so a kill leaves no gap.
    const didCancel = await cancelTriggers(obsolete);
    await Promise.allSettled(
      plan
        .filter(planned => !isCurrent(planned) || !isArmed(planned))
        .map(planned => scheduleTrigger(planned, canScheduleExact)),
    );
    // An outdated trigger whose replacement failed would fire at the wrong time.
    await cancelTriggers(outdated.filter(planned => !isArmed(planned)));
    return didCancel && plan.every(isArmed);
  };
}
