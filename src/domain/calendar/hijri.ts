import type {CivilDate, HijriDate} from '../../types/prayer';
import {addDays, HOUR, utcMidnight} from './dates';
import {remember} from './remember';

const fieldFormatter = remember(
  (field: keyof HijriDate) =>
    new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
      [field]: 'numeric',
      timeZone: 'UTC',
    }),
);

/** One field of the Umm al-Qura date. Hermes on iOS mislabels `formatToParts`, so each is asked for alone. */
export function hijriField(date: CivilDate, field: keyof HijriDate): number {
  const text = fieldFormatter(field).format(utcMidnight(date) + 12 * HOUR);
  return Number(text.replace(/\D/g, ''));
}

/** An adjustment of −1 makes every month begin a day later. */
export function hijriDate(date: CivilDate, hijriAdjust: number): HijriDate {
  const adjusted = addDays(date, hijriAdjust);
  return {
    year: hijriField(adjusted, 'year'),
    month: hijriField(adjusted, 'month'),
    day: hijriField(adjusted, 'day'),
  };
}
