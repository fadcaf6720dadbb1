import type {CivilDate, Ramadan, TimesConfig} from '../../types/prayer';
import {addDays} from '../calendar/dates';
import {getNearestRamadan} from '../calendar/ramadan';
import {dateAt} from '../calendar/zones';
import {prayerTimes} from './prayerTimes';

/** `open` lasts from Iftar on the 29th until the user answers or the thirtieth day is over. */
export type LengthStatus = 'future' | 'open' | 'settled';

export function getLengthStatus(
  ramadan: Ramadan,
  now: number,
  config: TimesConfig,
): LengthStatus {
  const {first, unconfirmedDate} = ramadan;
  if (unconfirmedDate === null || dateAt(now, config.zone) > unconfirmedDate) {
    return 'settled';
  }
  return now < prayerTimes(addDays(first, 28), config).iftar
    ? 'future'
    : 'open';
}

export interface CalendarDay {
  date: CivilDate;
  /** Null for a logged fast that a change of dates has left outside the month. */
  dayNumber: number | null;
  isUnconfirmed: boolean;
}

/** Returns the rows of the calendar in date order. */
export function listCalendarDays(
  ramadan: Ramadan,
  lengthStatus: LengthStatus,
  fastedDates: readonly CivilDate[],
  {calendar}: TimesConfig,
): CalendarDay[] {
  const isOpen = lengthStatus === 'open';
  const days = Array.from({length: isOpen ? 30 : ramadan.days}, (_, index) => ({
    date: addDays(ramadan.first, index),
    dayNumber: index + 1,
    isUnconfirmed: isOpen && index === 29,
  }));
  const outsideDays = fastedDates
    .filter(date => getNearestRamadan(date, calendar).year === ramadan.year)
    .filter(date => !days.some(day => day.date === date))
    .map(date => ({date, dayNumber: null, isUnconfirmed: false}));
  return [...days, ...outsideDays].sort((a, b) => (a.date < b.date ? -1 : 1));
}
