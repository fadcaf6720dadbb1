import type {PendingNotification} from '../../types/alarmsDevice';
import {MINUTE} from '../calendar/dates';
import {getFingerprint} from './fingerprint';
import {planNotifications, type PlanInput} from './plan';

/** Returns the delay after which a notification is stale. Android can defer an inexact alarm by an hour. */
export function getMaxDelay(isExact: boolean): number {
  return (isExact ? 15 : 65) * MINUTE;
}

/**
 * Returns the ids in `pending` that became due within the last `maxDelay`
 * milliseconds and still match `input`. The system is about to deliver them, so
 * a rebuild must not cancel them although they are no longer in the plan.
 */
export function findOverdueIds(
  pending: PendingNotification[],
  input: PlanInput,
  maxDelay: number,
): string[] {
  const overdue = pending.filter(({at}) => at <= input.now);
  if (overdue.length === 0) {
    return [];
  }
  const earlierPlan = planNotifications({...input, now: input.now - maxDelay});
  const fingerprints = new Map(
    earlierPlan.map(planned => [planned.id, getFingerprint(planned)]),
  );
  return overdue
    .filter(({id, fingerprint}) => fingerprints.get(id) === fingerprint)
    .map(({id}) => id);
}
