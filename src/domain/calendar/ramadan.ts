import type {CivilDate, Ramadan} from '../../types/prayer';
import {addDays, daysBetween} from './dates';
import {hijriField} from './hijri';
import {remember} from './remember';

/** Whole mean years from the middle of one Ramadan land within days of the middle of any other. */
const KNOWN = {year: 1448, middle: '2027-02-22'};
const MEAN_YEAR_DAYS = 354.36707;

const ramadans = remember((hijriAdjust: number) =>
  remember((year: number): Ramadan => {
    const within = addDays(
      KNOWN.middle,
      Math.round((year - KNOWN.year) * MEAN_YEAR_DAYS),
    );
    const start = addDays(within, 1 - hijriField(within, 'day'));
    const days = hijriField(addDays(start, 29), 'day') === 30 ? 30 : 29;
    const first = addDays(start, -hijriAdjust);
    return {year, first, last: addDays(first, days - 1), days};
  }),
);

export function ramadanOf(hijriYear: number, hijriAdjust: number): Ramadan {
  return ramadans(hijriAdjust)(hijriYear);
}

/** The Ramadan that `date` falls in, or else the next one. */
export function comingRamadan(date: CivilDate, hijriAdjust: number): Ramadan {
  const year =
    KNOWN.year + Math.round(daysBetween(KNOWN.middle, date) / MEAN_YEAR_DAYS);
  const nearest = ramadanOf(year, hijriAdjust);
  return date > nearest.last ? ramadanOf(year + 1, hijriAdjust) : nearest;
}

/** Which fast, from 1, falls on `date`; null outside Ramadan. */
export function ramadanDay(
  date: CivilDate,
  hijriAdjust: number,
): number | null {
  const {first} = comingRamadan(date, hijriAdjust);
  return date < first ? null : daysBetween(first, date) + 1;
}
