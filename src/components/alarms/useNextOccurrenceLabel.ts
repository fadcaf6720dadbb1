import {useTranslation} from 'react-i18next';
import {findNextOccurrence} from '../../domain/alarms/occurrences';
import type {Timetable} from '../../domain/alarms/timetable';
import {daysBetween} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import {dateAt} from '../../domain/calendar/zones';
import {useClock, useFormatTime} from '../../hooks/useClock';
import type {ColorName} from '../../theme';
import type {Channel, Recurrence} from '../../types/alarms';
import {useDeliveryProblem} from './useDeliveryProblem';

const RELATIVE_DAYS = ['today', 'tomorrow'] as const;

export interface NextOccurrenceInput {
  recurrence: Recurrence;
  enabled: boolean;
  channel: Channel;
  timetable: Timetable;
  /** Set for a saved reminder, whose scheduling may have failed. */
  reminderId?: string;
}

/** Describes when `recurrence` is next due, or why it will not fire. */
export function useNextOccurrenceLabel({
  recurrence,
  enabled,
  channel,
  timetable,
  reminderId,
}: NextOccurrenceInput): {text: string; color: ColorName} {
  const {t} = useTranslation();
  const problem = useDeliveryProblem(channel, reminderId);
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
  if (problem) {
    return {text: t(`alarms.next.${problem}`), color: 'warning'};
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
