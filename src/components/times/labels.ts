import type {TFunction} from 'i18next';
import {daysBetween, MINUTE} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import type {CivilDate} from '../../types/prayer';

/** Returns "45 min", "7 h" or "3 h 20 min". */
export function formatDuration(t: TFunction, milliseconds: number): string {
  const totalMinutes = Math.round(milliseconds / MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('times.duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('times.duration.hours', {hours})
    : t('times.duration.hoursAndMinutes', {hours, minutes});
}

/** Returns "Yesterday", "Today" or "Tomorrow", and the short form of any other `date`. */
export function formatRelativeDay(
  t: TFunction,
  date: CivilDate,
  today: CivilDate,
): string {
  switch (daysBetween(today, date)) {
    case -1:
      return t('times.relativeDay.yesterday');
    case 0:
      return t('times.relativeDay.today');
    case 1:
      return t('times.relativeDay.tomorrow');
    default:
      return formatDate(date, 'short');
  }
}
