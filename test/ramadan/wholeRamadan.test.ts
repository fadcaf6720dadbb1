import {isInRange, RAMADAN, simulateRamadan} from './simulateRamadan';

const SIMULATION_TIMEOUT_MS = 600_000;
/** The seventh day scheduled by the last launch before the app stays closed. */
const LAST_SCHEDULED_DATE = '2027-02-25';

const addMinutes = (time: string, minutes: number) =>
  new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000)
    .toISOString()
    .slice(11, 16);

const filterByTitle = (deliveries: string[], title: RegExp) =>
  deliveries.filter(delivery => title.test(delivery));

let month;
let fastDays;
beforeAll(async () => {
  month = await simulateRamadan();
  fastDays = month.openDays.filter(({date}) => isInRange(date, RAMADAN));
}, SIMULATION_TIMEOUT_MS);

describe('on each day that the app is opened', () => {
  test('Suhoor ends ten minutes before Fajr, and Iftar is at Maghrib', () => {
    expect(fastDays).toHaveLength(22);
    for (const {times} of fastDays) {
      expect(times).toMatchObject({
        suhoor: addMinutes(times.fajr, -10),
        iftar: times.maghrib,
      });
    }
  });

  test('the calendar agrees with Today', () => {
    for (const {times, calendarRow} of fastDays) {
      expect(calendarRow).toEqual({suhoor: times.suhoor, iftar: times.iftar});
    }
  });

  test('each prayer rings once, at the time that Today shows', () => {
    for (const {times, deliveries} of month.openDays) {
      expect(
        deliveries.filter(delivery => !/Wake up|Taraweeh/.test(delivery)),
      ).toEqual([
        `${times.fajr} Fajr`,
        `${times.dhuhr} Dhuhr`,
        `${times.asr} Asr`,
        `${times.maghrib} Maghrib`,
        `${times.isha} Isha`,
      ]);
    }
  });

  test('the Suhoor reminder rings on fasts only, the thirtieth included', () => {
    for (const {date, times, deliveries} of month.openDays) {
      expect(filterByTitle(deliveries, /Wake up/)).toEqual(
        isInRange(date, RAMADAN)
          ? [`${addMinutes(times.suhoor, -45)} Wake up`]
          : [],
      );
    }
  });

  test('the Taraweeh reminder rings on the eve of each fast that is certain by then', () => {
    const nights = {first: '2027-02-07', last: '2027-03-07'};
    for (const {date, times, deliveries} of month.openDays) {
      expect(filterByTitle(deliveries, /Taraweeh/)).toEqual(
        isInRange(date, nights)
          ? [`${addMinutes(times.isha, 30)} Taraweeh`]
          : [],
      );
    }
  });
});

describe('while the app stays closed', () => {
  test('Suhoor and Iftar ring at the calendar’s times for a week', () => {
    const scheduledDays = month.closedDays.filter(
      ({date}) => date <= LAST_SCHEDULED_DATE,
    );
    expect(scheduledDays).toHaveLength(6);
    for (const {deliveries, calendarRow} of scheduledDays) {
      expect(filterByTitle(deliveries, /Wake up|Maghrib/)).toEqual([
        `${addMinutes(calendarRow.suhoor, -45)} Wake up`,
        `${calendarRow.iftar} Maghrib`,
      ]);
    }
  });

  test('the last notification asks the user to open the app', () => {
    const lastDay = month.closedDays.findLast(
      ({deliveries}) => deliveries.length > 0,
    );
    expect(lastDay.date).toBe(LAST_SCHEDULED_DATE);
    expect(lastDay.deliveries.at(-1)).toMatch(
      'Open Fanous to keep your alarms coming',
    );
  });
});

describe('across travel, look-ups, missed days and a restore on a new phone', () => {
  test('the daily portions cover each page once', () => {
    const pages = month.openDays
      .filter(({portionPages}) => portionPages)
      .flatMap(({portionPages: [first, last]}) =>
        Array.from({length: last - first + 1}, (_, index) => first + index),
      );
    expect(pages).toEqual(Array.from({length: 604}, (_, index) => index + 1));
  });

  test('the khatm is finished on the 29th', () => {
    expect(month.reading.finishDates).toEqual(['2027-03-08']);
  });

  test('every logged fast is counted', () => {
    expect(month.fastSummary).toBe('22 of 30 days fasted');
  });
});
