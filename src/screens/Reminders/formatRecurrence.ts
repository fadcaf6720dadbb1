import type {TFunction} from 'i18next';
import {formatAnchor} from '../../domain/alarms/notificationText';
import {getOffsetDirection} from '../../domain/alarms/offsetDraft';
import {formatDate, formatTimeOfDay} from '../../domain/calendar/format';
import type {Recurrence} from '../../types/alarms';

function formatEvent(
  t: TFunction,
  {anchor, fixedTime}: Recurrence,
  uses24Hour: boolean,
): string {
  if (fixedTime !== null) {
    return formatTimeOfDay(fixedTime, uses24Hour);
  }
  return anchor === 'suhoor'
    ? t('alarms.list.suhoorEnd')
    : formatAnchor(t, anchor);
}

/** Returns, for example, "30 min after Isha · Daily". */
export function formatRecurrence(
  t: TFunction,
  recurrence: Recurrence,
  uses24Hour: boolean,
): string {
  const {offsetMin, repeat, date} = recurrence;
  const timing = t(`alarms.list.timing.${getOffsetDirection(offsetMin)}`, {
    event: formatEvent(t, recurrence, uses24Hour),
    minutes: Math.abs(offsetMin),
  });
  const frequency =
    date === null
      ? t(`alarms.repeats.${repeat}`)
      : t('alarms.list.onceOn', {date: formatDate(date, 'medium')});
  return `${timing} · ${frequency}`;
}
