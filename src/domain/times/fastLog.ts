import type {CivilDate, Ramadan} from '../../types/prayer';
import {addDays} from '../calendar/dates';

export interface FastDay {
  hijriYear: number;
  /** The day of Ramadan, from 1. */
  day: number;
}

export interface FastCounts {
  fastedCount: number;
  /** Days before today that are not logged as fasted. */
  missedCount: number;
}

export function isSameFastDay(first: FastDay, second: FastDay): boolean {
  return first.hijriYear === second.hijriYear && first.day === second.day;
}

export function getFastedDayNumbers(
  fastedDays: readonly FastDay[],
  hijriYear: number,
): Set<number> {
  return new Set(
    fastedDays
      .filter(entry => entry.hijriYear === hijriYear)
      .map(entry => entry.day),
  );
}

export function countFasts(
  ramadan: Ramadan,
  fastedDayNumbers: ReadonlySet<number>,
  today: CivilDate,
): FastCounts {
  const counts = {fastedCount: 0, missedCount: 0};
  for (let day = 1; day <= ramadan.days; day++) {
    if (fastedDayNumbers.has(day)) {
      counts.fastedCount++;
    } else if (addDays(ramadan.first, day - 1) < today) {
      counts.missedCount++;
    }
  }
  return counts;
}
