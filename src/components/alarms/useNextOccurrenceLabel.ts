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
import type {ColorName} from '../../theme';
import type {Recurrence} from '../../types/alarms';

const RELATIVE_DAYS = ['today', 'tomorrow'] as const;

/** Describes when `recurrence` is next due, or why it will not fire. */
export function useNextOccurrenceLabel(
  recurrence: Recurrence,
  enabled: boolean,
  timetable: Timetable,
): {text: string; color: ColorName} {
  const {t} = useTranslation();
  const {status} = useStore(useServices().notificationPermissions);
  const now = useClock('minute');
  const today = useClock('today');
  const formatTime = useFormatTime();
  const next = findNextOccurrence(recurrence, now, timetable);
  if (!next) {
    return {text: t('alarms.next.expired'), color: 'muted'};
  }
  if (!enabled) {
    return {text: t('alarms.next.disabled'), color: 'muted'};
  }
  if (status !== 'granted') {
    return {text: t('alarms.next.denied'), color: 'warning'};
  }
  const date = dateAt(next.at, timetable.config.zone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const day = RELATIVE_DAYS.at(daysBetween(today, date)) ?? 'later';
  const text = t(`alarms.next.${day}`, {
    date: formatDate(date, isThisYear ? 'short' : 'medium'),
    time: formatTime(next.at),
  });
  return {text, color: 'primary'};
}
