import {planNotifications} from '../../src/domain/alarms/plan';
import {addDays, DAY, MINUTE} from '../../src/domain/calendar/dates';
import {formatTime} from '../../src/domain/calendar/format';
import {dateAt} from '../../src/domain/calendar/zones';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {buildCalendar} from '../times/fixtures';
import {
  buildAlarms,
  buildPlanInput,
  buildReminder,
  DISABLED_ALARMS,
  filterByTitle,
  LONDON,
  REFILL_TITLE,
} from './fixtures';

const buildPlan = (overrides = {}) =>
  planNotifications(buildPlanInput(overrides));

const listDates = (first: string, count: number) =>
  Array.from({length: count}, (_, index) => addDays(first, index));

/** Plans once a day from 2027-01-25 to 2027-03-15 and returns every date on which the reminder is due. */
function collectDueDates(overrides: object, hijriAdjust = 0) {
  const planned = listDates('2027-01-25', 50).flatMap(date =>
    buildPlan({
      now: Date.parse(date),
      config: {...LONDON, calendar: buildCalendar(hijriAdjust)},
      alarms: DISABLED_ALARMS,
      reminders: [buildReminder(overrides)],
    }),
  );
  const dates = filterByTitle(planned, 'Taraweeh').map(({at}) =>
    dateAt(at, LONDON.zone),
  );
  return [...new Set(dates)];
}

describe('prayer alarms', () => {
  test('the five prayers have the adhan by default, and sunrise is off', () => {
    const firstDay = buildPlan({now: Date.parse('2027-01-07T00:00:00Z')}).slice(
      0,
      5,
    );
    expect(firstDay.map(({title, sound}) => `${title} ${sound}`)).toEqual([
      'Fajr adhan',
      'Dhuhr adhan',
      'Asr adhan',
      'Maghrib adhan',
      'Isha adhan',
    ]);
  });

  test.each([
    [50, '2027-01-07T03:00:00Z', '2027-01-07'],
    [50, '2027-01-07T12:00:00Z', '2027-01-08'],
    [60, '2027-01-07T03:00:00Z', '2027-01-07'],
    [60, '2027-01-07T23:59:00Z', '2027-01-08'],
  ])(
    'capacity %i at %s: seven Fajr alarms from %s',
    (capacity, now, firstDate) => {
      const plan = buildPlan({capacity, now: Date.parse(now)});
      expect(filterByTitle(plan, 'Fajr').map(({at}) => at)).toEqual(
        listDates(firstDate, 7).map(date => prayerTimes(date, LONDON).fajr),
      );
    },
  );

  test('includes a seventh occurrence that drifts beyond 7 × 24 hours', () => {
    const now = prayerTimes('2027-02-09', LONDON).maghrib;
    const alarms = filterByTitle(buildPlan({now}), 'Maghrib');
    expect(alarms).toHaveLength(7);
    expect(alarms[6].at).toBeGreaterThan(now + 7 * DAY);
  });

  test.each([
    [0, 'Fajr', 'Fajr is at 05:31 · London'],
    [-10, 'Fajr in 10 minutes', 'Fajr is at 05:31 · London'],
    [-1, 'Fajr in 1 minute', 'Fajr is at 05:31 · London'],
    [30, 'Fajr was 30 minutes ago', 'Fajr was at 05:31 · London'],
  ])('offset %i is titled "%s"', (offsetMin, title, body) => {
    const [first] = buildPlan({
      now: Date.parse('2027-02-09T21:00:00Z'),
      alarms: buildAlarms({fajr: {offsetMin}}),
    });
    const at = Date.parse('2027-02-10T05:31:00Z') + offsetMin * MINUTE;
    expect(first).toMatchObject({title, body, at});
  });

  test('an early Maghrib alarm uses the stored sound', () => {
    const alarms = buildAlarms({maghrib: {offsetMin: -5, sound: 'adhan'}});
    const [first] = filterByTitle(buildPlan({alarms}), 'Maghrib in 5 minutes');
    expect(first.sound).toBe('adhan');
  });

  test('the plan is empty when every source is disabled', () => {
    const reminders = [buildReminder({enabled: false})];
    expect(buildPlan({alarms: DISABLED_ALARMS, reminders})).toEqual([]);
  });
});

describe('reminders', () => {
  test('a Suhoor reminder is offset from Fajr minus the margin', () => {
    const [first] = buildPlan({
      now: Date.parse('2027-02-09T21:00:00Z'),
      uses24Hour: false,
      reminders: [buildReminder({anchor: 'suhoor', offsetMin: -45})],
    });
    expect(first).toMatchObject({
      at: Date.parse('2027-02-10T04:36:00Z'),
      body: 'Suhoor ends at 5:21 AM · London',
      sound: 'beep',
    });
  });

  test('an Isha reminder follows the nights of Ramadan', () => {
    const dates = collectDueDates({anchor: 'isha', repeat: 'ramadan'});
    expect(dates).toEqual(listDates('2027-02-07', 29));
  });

  test.each([
    {anchor: 'fajr'},
    {anchor: 'iftar'},
    {anchor: 'fixed', fixedTime: '16:00'},
  ])('a $anchor reminder follows the days of Ramadan', overrides => {
    const dates = collectDueDates({...overrides, repeat: 'ramadan'});
    expect(dates).toEqual(listDates('2027-02-08', 29));
  });

  test('the Hijri adjustment shifts the Ramadan dates', () => {
    const dates = collectDueDates({anchor: 'iftar', repeat: 'ramadan'}, -1);
    expect(dates).toEqual(listDates('2027-02-09', 29));
  });

  test('a once reminder is due only on its date', () => {
    expect(collectDueDates({repeat: 'once', date: '2027-02-20'})).toEqual([
      '2027-02-20',
    ]);
  });

  test("the previous date's occurrence is still planned after midnight", () => {
    const [first] = buildPlan({
      now: Date.parse('2027-05-01T00:10:00+01:00'),
      reminders: [buildReminder({offsetMin: 120})],
    });
    expect(first).toMatchObject({
      title: 'Taraweeh',
      at: prayerTimes('2027-04-30', LONDON).isha + 120 * MINUTE,
    });
  });

  test.each([
    ['2027-03-27T00:00:00Z', ['01:30', '02:30', '01:30']],
    ['2027-10-30T00:00:00Z', ['01:30', '01:30', '01:30']],
  ])(
    'a fixed time is due once a day across the DST transition after %s',
    (now, expected) => {
      const plan = buildPlan({
        now: Date.parse(now),
        alarms: DISABLED_ALARMS,
        reminders: [
          buildReminder({anchor: 'fixed', fixedTime: '01:30', offsetMin: 0}),
        ],
      });
      const firstThreeDays = plan.filter(
        ({at}) => at < Date.parse(now) + 3 * DAY,
      );
      expect(
        firstThreeDays.map(({at}) => formatTime(at, LONDON.zone, true)),
      ).toEqual(expected);
    },
  );
});

describe('the refill notice', () => {
  test.each([50, 60])(
    'follows the soonest occurrences within capacity %i',
    capacity => {
      const offsets = [10, 20, 30, 40, 50, 60];
      const reminders = offsets.map(offsetMin =>
        buildReminder({id: `r${offsetMin}`, offsetMin}),
      );
      const allTimes = listDates('2027-01-07', 7).flatMap(date => {
        const {fajr, dhuhr, asr, maghrib, isha} = prayerTimes(date, LONDON);
        return [
          fajr,
          dhuhr,
          asr,
          maghrib,
          isha,
          ...offsets.map(offset => isha + offset * MINUTE),
        ];
      });

      const plan = buildPlan({
        capacity,
        reminders,
        now: Date.parse('2027-01-07'),
      });

      expect(plan.slice(0, -1).map(({at}) => at)).toEqual(
        allTimes.slice(0, capacity - 1),
      );
      expect(plan.at(-1)).toMatchObject({title: REFILL_TITLE, sound: 'silent'});
    },
  );

  test('is due five minutes after the last alarm', () => {
    const [lastAlarm, notice] = buildPlan().slice(-2);
    expect(notice).toMatchObject({
      title: REFILL_TITLE,
      at: lastAlarm.at + 5 * MINUTE,
    });
  });

  test('is absent when no occurrence is omitted', () => {
    const reminders = [buildReminder({repeat: 'once', date: '2027-01-09'})];
    expect(buildPlan({alarms: DISABLED_ALARMS, reminders})).toMatchObject([
      {title: 'Taraweeh'},
    ]);
  });

  test('is due a day before a reminder that is beyond the horizon', () => {
    const reminders = [buildReminder({repeat: 'ramadan', offsetMin: 0})];
    expect(buildPlan({alarms: DISABLED_ALARMS, reminders})).toMatchObject([
      {title: REFILL_TITLE, at: prayerTimes('2027-02-07', LONDON).isha - DAY},
    ]);
  });
});
