import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {
  findNextOccurrence,
  type Timetable,
} from '../../domain/alarms/occurrences';
import {daysBetween} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import {dateAt} from '../../domain/calendar/zones';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {useStore} from '../../hooks/useStore';
import type {Recurrence} from '../../types/alarms';

const RELATIVE_DAYS = ['today', 'tomorrow'] as const;

/** Describes when `recurrence` is next due, or why it will not fire. */
export function useNextOccurrenceText(
  recurrence: Recurrence,
  enabled: boolean,
  timetable: Timetable,
): string {
  const {t} = useTranslation();
  const {status} = useStore(useServices().notificationPermissions);
  const now = useClock('minute');
  const today = useClock('today');
  const formatTime = useFormatTime();
  const next = findNextOccurrence(recurrence, now, timetable);
  if (!next) {
    return t('alarms.next.expired');
  }
  if (!enabled) {
    return t('alarms.next.disabled');
  }
  if (status !== 'granted') {
    return t('alarms.next.denied');
  }
  const date = dateAt(next.at, timetable.config.zone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const day = RELATIVE_DAYS.at(daysBetween(today, date)) ?? 'later';
  return t(`alarms.next.${day}`, {
    date: formatDate(date, isThisYear ? 'short' : 'medium'),
    time: formatTime(next.at),
  });
}
