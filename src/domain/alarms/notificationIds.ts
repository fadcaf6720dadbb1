import type {CivilDate, Prayer} from '../../types/prayer';

const REFILL_ID_PREFIX = 'refill:';

export const getAlarmSourceId = (prayer: Prayer): string => `alarm:${prayer}`;

export const getReminderSourceId = (reminderId: string): string =>
  `reminder:${reminderId}`;

export const getNotificationId = (sourceId: string, date: CivilDate): string =>
  `${sourceId}:${date}`;

export const getRefillNoticeId = (at: number): string =>
  `${REFILL_ID_PREFIX}${at}`;

export function isRefillNotice({id}: {id: string}): boolean {
  return id.startsWith(REFILL_ID_PREFIX);
}

export function belongsToReminder(
  notificationId: string,
  reminderId: string,
): boolean {
  return notificationId.startsWith(`${getReminderSourceId(reminderId)}:`);
}
