import type {TFunction} from 'i18next';
import type {Anchor, Recurrence} from '../../types/alarms';
import type {Prayer} from '../../types/prayer';

export function formatAnchor(t: TFunction, anchor: Anchor): string {
  return anchor === 'suhoor' || anchor === 'iftar' || anchor === 'fixed'
    ? t(`alarms.anchors.${anchor}`)
    : t(`common.prayers.${anchor}`);
}

export function formatAlarmTitle(
  t: TFunction,
  prayer: Prayer,
  offsetMin: number,
): string {
  const anchor = formatAnchor(t, prayer);
  if (offsetMin === 0) {
    return anchor;
  }
  const direction = offsetMin < 0 ? 'before' : 'after';
  return t(`alarms.notification.${direction}`, {
    anchor,
    count: Math.abs(offsetMin),
  });
}

/** `time` is the formatted time of the anchor, without the offset. */
export function formatBody(
  t: TFunction,
  {anchor, offsetMin}: Recurrence,
  time: string,
  place: string,
): string {
  if (anchor === 'fixed') {
    return t('alarms.notification.fixed', {time});
  }
  const event = anchor === 'suhoor' ? 'end' : 'start';
  const tense = offsetMin > 0 ? 'past' : 'present';
  return t(`alarms.notification.${event}.${tense}`, {
    anchor: formatAnchor(t, anchor),
    time,
    place,
  });
}

/** The body on a day that may turn out to be Eid. `time` is the formatted end of Suhoor. */
export function formatUnconfirmedBody(
  t: TFunction,
  hasEnded: boolean,
  time: string,
  place: string,
): string {
  const tense = hasEnded ? 'past' : 'present';
  return t(`alarms.notification.unconfirmed.${tense}`, {time, place});
}
