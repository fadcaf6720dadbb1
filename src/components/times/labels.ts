import type {TFunction} from 'i18next';
import {MINUTE} from '../../domain/calendar/dates';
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

/** `date` must be within one day of `today`. */
export function formatRelativeDay(
  t: TFunction,
  date: CivilDate,
  today: CivilDate,
): string {
  if (date === today) {
    return t('times.relativeDay.today');
  }
  return date < today
    ? t('times.relativeDay.yesterday')
    : t('times.relativeDay.tomorrow');
}
