import type {CivilDate, HijriDate} from '../../types/prayer';
import {addDays, daysBetween, HOUR, utcMidnight} from './dates';
import {remember} from './remember';

export const RAMADAN_MONTH = 9;
const MEAN_MONTH_DAYS = 29.530589;

/** Numbers the Hijri months consecutively across years. */
export function getMonthIndex(year: number, month: number): number {
  return year * 12 + month - 1;
}

export function getYearAndMonth(monthIndex: number): Omit<HijriDate, 'day'> {
  return {year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1};
}

/** Whole mean months from the middle of one month land within days of the middle of any other. */
const REFERENCE_MONTH = {
  index: getMonthIndex(1448, RAMADAN_MONTH),
  middle: '2027-02-22',
};

/** Returns a fractional month index, which is whole near the middle of a month. */
export function estimateMonthIndex(date: CivilDate): number {
  const {index, middle} = REFERENCE_MONTH;
  return index + daysBetween(middle, date) / MEAN_MONTH_DAYS;
}

let dayFormatter: Intl.DateTimeFormat | undefined;

/** Hermes on iOS mislabels `formatToParts`, so the day is formatted alone. */
function getDayOfMonth(date: CivilDate): number {
  dayFormatter ??= new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
    day: 'numeric',
    timeZone: 'UTC',
  });
  const text = dayFormatter.format(utcMidnight(date) + 12 * HOUR);
  return Number(text.replace(/\D/g, ''));
}

/** Returns the first day of a month of the system's Umm al-Qura calendar. */
export const getUmmAlQuraStart = remember((monthIndex: number): CivilDate => {
  const middle = addDays(
    REFERENCE_MONTH.middle,
    Math.round((monthIndex - REFERENCE_MONTH.index) * MEAN_MONTH_DAYS),
  );
  return addDays(middle, 1 - getDayOfMonth(middle));
});
