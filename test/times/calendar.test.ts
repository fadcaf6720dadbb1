import fc from 'fast-check';
import {addDays, isCivilDate} from '../../src/domain/calendar/dates';
import {formatCountdown, formatTime} from '../../src/domain/calendar/format';
import {hijriDate} from '../../src/domain/calendar/hijri';
import {
  comingRamadan,
  ramadanDay,
  ramadanOf,
} from '../../src/domain/calendar/ramadan';
import {listCalendarDays} from '../../src/domain/times/calendarDays';
import {UMM_AL_QURA} from '../../src/types/hijriCalendar';
import {
  assertProperty,
  buildCalendar,
  dateArbitrary,
  LONDON,
  readUmmAlQuraDate,
} from './fixtures';

describe.each([
  [-2, '2027-02-10'],
  [-1, '2027-02-09'],
  [0, '2027-02-08'],
  [1, '2027-02-07'],
  [2, '2027-02-06'],
])('Ramadan 1448 with an adjustment of %i', (hijriAdjust, expectedFirst) => {
  const calendar = buildCalendar(hijriAdjust);
  const days = listCalendarDays(ramadanOf(1448, calendar), 'future', [], {
    ...LONDON,
    calendar,
  });

  test(`starts on ${expectedFirst}`, () => {
    expect(days[0].date).toBe(expectedFirst);
  });

  test('lists days 1 to 29 with no gap or repeat', () => {
    expect(days.map(({date}) => hijriDate(date, calendar))).toEqual(
      Array.from({length: 29}, (_, index) => ({
        year: 1448,
        month: 9,
        day: index + 1,
      })),
    );
  });
});

test('every Ramadan from 1400 to 1599 spans exactly Hijri month 9', () => {
  for (let year = 1400; year < 1600; year++) {
    const {first, last} = ramadanOf(year, UMM_AL_QURA);
    expect(readUmmAlQuraDate(first)).toEqual({year, month: 9, day: 1});
    expect(readUmmAlQuraDate(addDays(last, 1))).toEqual({
      year,
      month: 10,
      day: 1,
    });
  }
});

test('the Hijri date is that of Umm al-Qura plus the adjustment', () => {
  assertProperty(
    fc.property(
      dateArbitrary,
      fc.integer({min: -2, max: 2}),
      (date, hijriAdjust) => {
        expect(hijriDate(date, buildCalendar(hijriAdjust))).toEqual(
          readUmmAlQuraDate(addDays(date, hijriAdjust)),
        );
      },
    ),
  );
});

test('ramadanDay agrees with the adjusted Hijri date', () => {
  assertProperty(
    fc.property(
      dateArbitrary,
      fc.integer({min: -2, max: 2}),
      (date, hijriAdjust) => {
        const calendar = buildCalendar(hijriAdjust);
        const {month, day} = hijriDate(date, calendar);
        expect(ramadanDay(date, calendar)).toBe(month === 9 ? day : null);
      },
    ),
  );
});

test.each([
  ['2027-01-07', 1448],
  ['2027-03-08', 1448],
  ['2027-03-09', 1449],
])('on %s the current or next Ramadan is %i', (date, expectedYear) => {
  expect(comingRamadan(date, UMM_AL_QURA).year).toBe(expectedYear);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-2-9', false],
])('isCivilDate(%s) is %s', (text, expected) => {
  expect(isCivilDate(text)).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['17:05', '5:05 PM'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(Date.parse(`2027-02-09T${time}Z`), 'UTC', false)).toBe(
    expected,
  );
});

test.each([
  [-1, '00:00:00'],
  [1, '00:00:01'],
  [3_599_001, '01:00:00'],
  [7_509_000, '02:05:09'],
])('a countdown of %i ms reads %s', (milliseconds, expected) => {
  expect(formatCountdown(milliseconds)).toBe(expected);
});
