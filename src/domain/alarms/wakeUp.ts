import type {Reminder, ReminderFields} from '../../types/alarms';

export const DEFAULT_WAKE_UP_OFFSET_MIN = -45;

export function getWakeUpTiming(
  offsetMin: number,
): Omit<ReminderFields, 'title' | 'enabled'> {
  return {
    anchor: 'suhoor',
    fixedTime: null,
    offsetMin,
    repeat: 'ramadan',
    date: null,
  };
}

/**
 * Returns the "Wake me" reminder. Of several, it is the newest that is enabled, or else the newest.
 * @param reminders In creation order.
 */
export function findWakeUp(
  reminders: readonly Reminder[] = [],
): Reminder | undefined {
  const wakeUps = reminders.filter(({isWakeUp}) => isWakeUp);
  return wakeUps.filter(({enabled}) => enabled).at(-1) ?? wakeUps.at(-1);
}
