import type {CivilDate, Ramadan} from '../../types/prayer';
import {addDays} from '../calendar/dates';

export interface FastCounts {
  fastedCount: number;
  /** Days before today that are not logged as fasted. */
  missedCount: number;
}

export function countFasts(
  ramadan: Ramadan,
  fastedDates: readonly CivilDate[],
  today: CivilDate,
): FastCounts {
  const counts = {fastedCount: 0, missedCount: 0};
  for (let index = 0; index < ramadan.days; index++) {
    const date = addDays(ramadan.first, index);
    if (fastedDates.includes(date)) {
      counts.fastedCount++;
    } else if (date < today) {
      counts.missedCount++;
    }
  }
  return counts;
}
