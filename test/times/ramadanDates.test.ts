import fc from 'fast-check';
import {mergeCalendars} from '../../src/domain/calendar/calendarChanges';
import {addDays} from '../../src/domain/calendar/dates';
import {hijriDate} from '../../src/domain/calendar/hijri';
import {ramadanDay, ramadanOf} from '../../src/domain/calendar/ramadan';
import {createPhone, IN_LONDON} from '../support/phone';
import {assertProperty} from './fixtures';
import {installFormat1Database, transferBackup} from './support';

async function startServices(now: string, hijriAdjust = 0) {
  const phone = createPhone({now, settings: {...IN_LONDON, hijriAdjust}});
  return {phone, services: (await phone.start()).services};
}

const getRamadan = (services, year = 1448) =>
  ramadanOf(year, services.hijriCalendar.get());

describe('a new adjustment', () => {
  test('leaves the ticked dates as they are', async () => {
    const {services} = await startServices('2027-02-12T20:00Z');
    const dates = ['2027-02-09', '2027-02-10', '2027-02-12'];
    await Promise.all(
      dates.map(date => services.fastLog.setFasted(date, true)),
    );
    await services.settings.update({hijriAdjust: -1});
    expect(getRamadan(services).first).toBe('2027-02-09');
    expect(services.fastLog.get()).toEqual(dates);
  });

  test('in May moves only the next Ramadan, also after a restart', async () => {
    const {phone, services} = await startServices('2027-05-10T12:00Z', -1);
    await services.settings.update({hijriAdjust: 0});
    await services.settings.update({hijriAdjust: 1});
    const restarted = (await phone.start()).services;
    expect(
      [1447, 1448, 1449].map(year => getRamadan(restarted, year).first),
    ).toEqual(['2026-02-19', '2027-02-09', '2028-01-27']);
  });

  test("in Shawwal moves today's Hijri date at once", async () => {
    const {services} = await startServices('2027-03-20T12:00Z');
    await services.settings.update({hijriAdjust: -1});
    expect(hijriDate('2027-03-20', services.hijriCalendar.get())).toMatchObject(
      {month: 10, day: 11},
    );
  });

  test('moves a Ramadan that is not over under it', async () => {
    const {services} = await startServices('2027-03-10T03:00Z');
    await services.settings.update({hijriAdjust: -1});
    expect(getRamadan(services)).toMatchObject({
      first: '2027-02-09',
      unconfirmedDate: '2027-03-10',
    });
  });

  test('replaces a start delay instead of adding to it', async () => {
    const {services} = await startServices('2027-02-07T20:00Z');
    await services.hijriCalendar.setStartDelay(1448, 1);
    await services.settings.update({hijriAdjust: -1});
    expect(getRamadan(services).first).toBe('2027-02-09');
  });
});

test('a start delay and a length apply to their year only, and survive a restart', async () => {
  const {phone, services} = await startServices('2027-02-07T20:00Z');
  await services.hijriCalendar.setStartDelay(1448, 1);
  await services.hijriCalendar.setDayCount(1448, 30);
  const restarted = (await phone.start()).services;
  expect(getRamadan(restarted)).toMatchObject({
    first: '2027-02-09',
    last: '2027-03-10',
  });
  expect(getRamadan(restarted, 1449).first).toBe('2028-01-28');
});

test('a format 1 fast keeps the date that it was shown under', async () => {
  const phone = createPhone({
    now: '2026-02-25T12:00Z',
    settings: {...IN_LONDON, hijriAdjust: -1},
  });
  installFormat1Database(phone);
  const {services} = await phone.start();
  await services.fastLog.load();
  await services.settings.update({hijriAdjust: 1});
  const {fastLog} = (await phone.start()).services;
  await fastLog.load();
  expect(fastLog.get()).toEqual(['2026-02-21']);
});

test("a restore on a new phone gives finished Ramadans the backup's dates", async () => {
  const source = (await startServices('2027-05-10T12:00Z', -1)).services;
  const {phone, services} = await startServices('2027-05-10T12:00Z');
  await transferBackup(source, services);
  expect(getRamadan((await phone.start()).services).first).toBe('2027-02-09');
});

const entryArbitrary = fc.record({
  year: fc.integer({min: 1446, max: 1470}),
  hijriAdjust: fc.integer({min: -2, max: 2}),
  startDelayDays: fc.integer({min: 0, max: 2}),
  dayCount: fc.constantFrom(null, 29, 30),
});

test('around any Ramadan the Hijri date has no gap or repeat, and months of 29 or 30 days', () => {
  assertProperty(
    fc.property(
      entryArbitrary,
      fc.integer({min: -70, max: 100}),
      (entry, dayOffset) => {
        const calendar = {hijriAdjust: entry.hijriAdjust, ramadans: [entry]};
        const date = addDays(ramadanOf(entry.year, calendar).first, dayOffset);
        const {month, day} = hijriDate(date, calendar);
        const monthStart = addDays(date, 1 - day);
        expect(hijriDate(monthStart, calendar)).toMatchObject({month, day: 1});
        expect([29, 30]).toContain(
          hijriDate(addDays(monthStart, -1), calendar).day,
        );
        expect(ramadanDay(date, calendar)).toBe(month === 9 ? day : null);
      },
    ),
  );
});

test('merging a calendar a second time changes nothing', () => {
  const calendarArbitrary = fc.record({
    hijriAdjust: fc.integer({min: -2, max: 2}),
    ramadans: fc
      .uniqueArray(entryArbitrary, {selector: ({year}) => year})
      .map(entries => entries.sort((a, b) => a.year - b.year)),
  });
  assertProperty(
    fc.property(calendarArbitrary, calendarArbitrary, (current, restored) => {
      const merged = mergeCalendars(current, restored);
      expect(mergeCalendars(merged, restored)).toEqual(merged);
    }),
  );
});
