import type {CivilDate} from '../../types/prayer';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** Bounds stored timestamps, so that their dates have four-digit years. */
export const MAX_TIMESTAMP = Date.UTC(9999, 0);

export function utcMidnight(date: CivilDate): number {
  return Date.parse(date);
}

export function utcDate(instant: number): CivilDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Whether the text is YYYY-MM-DD and that day exists. */
export function isCivilDate(text: string): boolean {
  const instant = /^\d{4}-\d\d-\d\d$/.test(text) ? utcMidnight(text) : NaN;
  return !Number.isNaN(instant) && utcDate(instant) === text;
}

export function addDays(date: CivilDate, days: number): CivilDate {
  return utcDate(utcMidnight(date) + days * DAY);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CivilDate, to: CivilDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY;
}
