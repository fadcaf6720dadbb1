import type {CivilDate} from '../../types/prayer';
import {DAY, MINUTE, utcDate} from './dates';
import {remember} from './remember';

const offsetReader = remember((timeZone: string) => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const ask = (instant: number): number => {
    const whole = Math.floor(instant / MINUTE) * MINUTE;
    const [month, day, year, hour, minute] = formatter
      .format(whole)
      .split(/\D+/)
      .map(Number);
    // Some engines call the hour after midnight 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - whole;
  };
  const atStartOf = remember((day: number) => ask(day * DAY));

  // Intl is a slow native call on a phone, so it is asked once a day, and again only on a day when clocks change.
  return (instant: number): number => {
    const day = Math.floor(instant / DAY);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : ask(instant);
  };
});

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(instant: number, zone: string): number {
  return offsetReader(zone)(instant);
}

/** An older phone lacks the newer names, such as Europe/Kyiv. */
export function isKnownZone(zone: string): boolean {
  try {
    offsetReader(zone);
    return true;
  } catch {
    return false;
  }
}

export function dateAt(instant: number, zone: string): CivilDate {
  return utcDate(instant + offsetAt(instant, zone));
}

/**
 * When the zone's clocks show `time` (HH:mm) on `date`. A time that they show
 * twice means the first; one that they skip moves on by the length of the skip.
 */
export function instantAt(date: CivilDate, time: string, zone: string): number {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const readings = [-DAY, DAY].map(
    side => shown - offsetAt(shown + side, zone),
  );
  return readings.find(at => at + offsetAt(at, zone) === shown) ?? readings[0];
}
