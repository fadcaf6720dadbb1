import type {Reminder} from '../../types/alarms';
import type {CivilDate} from '../../types/prayer';
import {addDays, MINUTE} from '../calendar/dates';
import {dateAt, instantAt} from '../calendar/zones';
import {getNotificationId, getReminderSourceId} from './notificationIds';

const NEARBY_DAY_OFFSETS = [-1, 0, 1];

/**
 * A fixed time follows the device's zone. An occurrence that the change would move across `now` keeps
 * its instant instead: moved into the future it would ring twice, and moved into the past, never.
 * @param undeliveredIds The pending notifications. iOS moves these to the new zone itself, so they have not rung.
 */
export function moveToZone(
  reminder: Reminder,
  zone: string,
  now: number,
  undeliveredIds: readonly string[],
): Reminder {
  const {fixedTime, offsetMin, pinnedOccurrence} = reminder;
  if (fixedTime === null || reminder.zone === zone) {
    return reminder;
  }
  const getDueTime = (date: CivilDate, inZone: string): number =>
    instantAt(date, fixedTime, inZone) + offsetMin * MINUTE;

  for (const dayOffset of NEARBY_DAY_OFFSETS) {
    const date = addDays(dateAt(now, zone), dayOffset);
    const at =
      pinnedOccurrence?.date === date
        ? pinnedOccurrence.at
        : getDueTime(date, reminder.zone ?? zone);
    const id = getNotificationId(getReminderSourceId(reminder.id), date);
    const movedAt = getDueTime(date, zone);
    const isSkipped = movedAt <= now && now < at;
    const isRepeated =
      at <= now && now < movedAt && !undeliveredIds.includes(id);
    if (isSkipped || isRepeated) {
      return {...reminder, zone, pinnedOccurrence: {date, at}};
    }
  }
  return {...reminder, zone, pinnedOccurrence: null};
}
