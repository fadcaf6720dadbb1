import type {HijriCalendar, RamadanEntry} from '../../types/hijriCalendar';
import type {CivilDate, Ramadan} from '../../types/prayer';
import {addDays, daysBetween} from './dates';
import {remember} from './remember';
import {
  estimateMonthIndex,
  getMonthIndex,
  getUmmAlQuraStart,
  RAMADAN_MONTH,
} from './ummAlQura';

/** Returns the stored entry of `year`, or else its defaults. */
export function getRamadanEntry(
  year: number,
  calendar: HijriCalendar,
): RamadanEntry {
  const entry = calendar.ramadans.find(stored => stored.year >= year);
  if (entry?.year === year) {
    return entry;
  }
  const {hijriAdjust} = entry ?? calendar;
  return {year, hijriAdjust, startDelayDays: 0, dayCount: null};
}

export function buildRamadan(entry: RamadanEntry): Ramadan {
  const {year, hijriAdjust, startDelayDays, dayCount} = entry;
  const monthIndex = getMonthIndex(year, RAMADAN_MONTH);
  const start = getUmmAlQuraStart(monthIndex);
  const days =
    dayCount ?? daysBetween(start, getUmmAlQuraStart(monthIndex + 1));
  const first = addDays(start, startDelayDays - hijriAdjust);
  return {
    year,
    first,
    last: addDays(first, days - 1),
    days,
    startDelayDays,
    unconfirmedDate: dayCount === null ? addDays(first, 29) : null,
  };
}

const ramadanCaches = new WeakMap<HijriCalendar, (year: number) => Ramadan>();

/** Returns the same object for the same arguments. */
export function ramadanOf(hijriYear: number, calendar: HijriCalendar): Ramadan {
  let getRamadan = ramadanCaches.get(calendar);
  if (!getRamadan) {
    getRamadan = remember(year =>
      buildRamadan(getRamadanEntry(year, calendar)),
    );
    ramadanCaches.set(calendar, getRamadan);
  }
  return getRamadan(hijriYear);
}

export function getNearestRamadan(
  date: CivilDate,
  calendar: HijriCalendar,
): Ramadan {
  const monthCount = estimateMonthIndex(date) - getMonthIndex(0, RAMADAN_MONTH);
  return ramadanOf(Math.round(monthCount / 12), calendar);
}

/** The Ramadan that `date` falls in, or else the next one. */
export function comingRamadan(
  date: CivilDate,
  calendar: HijriCalendar,
): Ramadan {
  const nearest = getNearestRamadan(date, calendar);
  return date > nearest.last ? ramadanOf(nearest.year + 1, calendar) : nearest;
}

/** Returns the last date that is, or may yet turn out to be, a fast. */
export function getLastPossibleFast(ramadan: Ramadan): CivilDate {
  return ramadan.unconfirmedDate ?? ramadan.last;
}

/** Like `comingRamadan`, but counts an unconfirmed thirtieth day as part of the month. */
export function getUnfinishedRamadan(
  date: CivilDate,
  calendar: HijriCalendar,
): Ramadan {
  const nearest = getNearestRamadan(date, calendar);
  return date > getLastPossibleFast(nearest)
    ? ramadanOf(nearest.year + 1, calendar)
    : nearest;
}

/** Which fast, from 1, falls on `date`; null outside Ramadan. */
export function ramadanDay(
  date: CivilDate,
  calendar: HijriCalendar,
): number | null {
  const {first} = comingRamadan(date, calendar);
  return date < first ? null : daysBetween(first, date) + 1;
}
