import type {HijriCalendar} from '../../types/hijriCalendar';
import type {CivilDate, HijriDate, Ramadan} from '../../types/prayer';
import {addDays, daysBetween} from './dates';
import {getNearestRamadan, getRamadanEntry} from './ramadan';
import {
  estimateMonthIndex,
  getMonthIndex,
  getUmmAlQuraStart,
  getYearAndMonth,
  RAMADAN_MONTH,
} from './ummAlQura';

type GetMonthStart = (monthIndex: number) => CivilDate;

function findHijriDate(date: CivilDate, getStart: GetMonthStart): HijriDate {
  const laterIndex = Math.ceil(estimateMonthIndex(date));
  const monthIndex = date < getStart(laterIndex) ? laterIndex - 1 : laterIndex;
  return {
    ...getYearAndMonth(monthIndex),
    day: daysBetween(getStart(monthIndex), date) + 1,
  };
}

const clampMonthLength = (from: CivilDate, to: CivilDate): number =>
  daysBetween(from, to) < 30 ? 29 : 30;

/** Gives `ramadan` its own dates. The months on each side keep 29 or 30 days, and rejoin `getStart` as soon as that allows. */
function fitAroundRamadan(
  ramadan: Ramadan,
  getStart: GetMonthStart,
): GetMonthStart {
  const ramadanIndex = getMonthIndex(ramadan.year, RAMADAN_MONTH);
  return function getFittedStart(monthIndex): CivilDate {
    if (monthIndex < ramadanIndex) {
      const next = getFittedStart(monthIndex + 1);
      return addDays(next, -clampMonthLength(getStart(monthIndex), next));
    }
    if (monthIndex > ramadanIndex + 1) {
      const previous = getFittedStart(monthIndex - 1);
      return addDays(
        previous,
        clampMonthLength(previous, getStart(monthIndex)),
      );
    }
    return monthIndex === ramadanIndex
      ? ramadan.first
      : addDays(ramadan.last, 1);
  };
}

export function hijriDate(date: CivilDate, calendar: HijriCalendar): HijriDate {
  const getAdjustedStart: GetMonthStart = monthIndex =>
    addDays(getUmmAlQuraStart(monthIndex), -calendar.hijriAdjust);
  const ramadan = getNearestRamadan(date, calendar);
  const fitted = findHijriDate(
    date,
    fitAroundRamadan(ramadan, getAdjustedStart),
  );
  const {hijriAdjust} = getRamadanEntry(ramadan.year, calendar);
  if (hijriAdjust === calendar.hijriAdjust || fitted.month === RAMADAN_MONTH) {
    return fitted;
  }
  // An adjustment that is newer than `ramadan` moves every other month at once.
  const adjusted = findHijriDate(date, getAdjustedStart);
  return adjusted.month === RAMADAN_MONTH ? fitted : adjusted;
}
