import type {CivilDate} from '../../types/prayer';
import {HOUR, SECOND, utcMidnight} from './dates';
import {remember} from './remember';
import {offsetAt} from './zones';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function clockFace(hour: number, minute: number, uses24Hour: boolean): string {
  return uses24Hour
    ? `${twoDigits(hour)}:${twoDigits(minute)}`
    : `${hour % 12 || 12}:${twoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "17:05" or "5:05 PM". */
export function formatTime(
  instant: number,
  zone: string,
  uses24Hour: boolean,
): string {
  const shown = new Date(instant + offsetAt(instant, zone));
  return clockFace(shown.getUTCHours(), shown.getUTCMinutes(), uses24Hour);
}

/** The same for a time of day given as HH:mm. */
export function formatTimeOfDay(time: string, uses24Hour: boolean): string {
  const [hour, minute] = time.split(':').map(Number);
  return clockFace(hour, minute, uses24Hour);
}

/** "02:05:09". Rounds up, so that it never shows zero while there is time to wait. */
export function formatCountdown(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / SECOND));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(part => twoDigits(Math.floor(part)))
    .join(':');
}

const DATE_STYLES = {
  /** Monday 8 February 2027 */
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  /** Monday 8 February */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** 8 Feb 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Mon 8 Feb */
  short: {weekday: 'short', day: 'numeric', month: 'short'},
} as const;
export type DateStyle = keyof typeof DATE_STYLES;

const dateFormatter = remember(
  (style: DateStyle) =>
    new Intl.DateTimeFormat('en-GB', {...DATE_STYLES[style], timeZone: 'UTC'}),
);

export function formatDate(date: CivilDate, style: DateStyle): string {
  return dateFormatter(style).format(utcMidnight(date) + 12 * HOUR);
}
