import fc from 'fast-check';
import {planNotifications, type PlanInput} from '../../src/domain/alarms/plan';
import {addDays, DAY, MINUTE} from '../../src/domain/calendar/dates';
import {dateAt, instantAt} from '../../src/domain/calendar/zones';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {REMINDER_ANCHORS, REPEATS} from '../../src/types/alarms';
import {METHOD_IDS, PRAYERS} from '../../src/types/prayer';
import {buildCalendar, LONDON, readUmmAlQuraDate} from '../times/fixtures';
import {
  buildAlarms,
  buildPlanInput,
  buildReminder,
  REFILL_TITLE,
} from './fixtures';

const ZONES = [
  'Europe/London',
  'Europe/Oslo',
  'America/New_York',
  'America/Santiago',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** DST transitions, solstices, the bounds of Ramadan 1448 and a year boundary. */
const EDGE_DATES = [
  '2027-02-08',
  '2027-03-08',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-06-21',
  '2027-09-05',
  '2027-10-31',
  '2027-12-21',
  '2028-01-01',
];

const nowArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(...EDGE_DATES),
      fc.integer({min: -8 * DAY, max: DAY}),
    )
    .map(([date, offset]) => Date.parse(date) + offset),
  fc.integer({min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01')}),
);

const configArbitrary = fc
  .record({
    lat: fc.oneof(
      fc.integer({min: -90, max: 90}),
      fc.constantFrom(51.5074, 69.6492, 78.22),
    ),
    lng: fc.integer({min: -180, max: 180}),
    zone: fc.constantFrom(...ZONES),
    method: fc.constantFrom(...METHOD_IDS),
    asrSchool: fc.constantFrom('shafi', 'hanafi'),
    suhoorMarginMin: fc.integer({min: 0, max: 20}),
    calendar: fc.integer({min: -2, max: 2}).map(buildCalendar),
  })
  .map(config => ({...LONDON, ...config}));

const alarmArbitrary = fc.record({
  enabled: fc.boolean(),
  offsetMin: fc.integer({min: -30, max: 30}),
});

const reminderArbitrary = fc
  .record({
    anchor: fc.constantFrom(...REMINDER_ANCHORS),
    fixedTime: fc.constantFrom('00:00', '01:30', '02:30', '12:00', '23:59'),
    offsetMin: fc.integer({min: -120, max: 120}),
    repeat: fc.constantFrom(...REPEATS),
    dayOffset: fc.integer({min: -2, max: 12}),
    enabled: fc.boolean(),
  })
  // ramadanRange.test.ts covers the Ramadan dates of a fixed time.
  .filter(({anchor, repeat}) => anchor !== 'fixed' || repeat !== 'ramadan');

const inputArbitrary = fc
  .record({
    now: nowArbitrary,
    capacity: fc.constantFrom(50, 60, 64),
    config: configArbitrary,
    alarms: fc
      .record(
        Object.fromEntries(PRAYERS.map(prayer => [prayer, alarmArbitrary])),
      )
      .map(buildAlarms),
    reminders: fc.array(reminderArbitrary, {maxLength: 30, size: 'max'}),
  })
  .map(input =>
    buildPlanInput({
      ...input,
      reminders: input.reminders.map(({dayOffset, ...fields}, index) =>
        buildReminder({
          ...fields,
          id: `r${index}`,
          date: addDays(dateAt(input.now, input.config.zone), dayOffset),
        }),
      ),
    }),
  );

function assertProperty(
  check: (plan: ReturnType<typeof planNotifications>, input: PlanInput) => void,
) {
  fc.assert(
    fc.property(inputArbitrary, input =>
      check(planNotifications(input), input),
    ),
    {seed: 1448, numRuns: 150},
  );
}

/** The oracle: a brute-force scan of 20 dates that reads the Hijri month from `Intl`. */
function listExpectedTimes({now, config, alarms, reminders}: PlanInput) {
  const times: number[] = [];
  for (let dayOffset = -4; dayOffset < 16; dayOffset++) {
    const date = addDays(dateAt(now, config.zone), dayOffset);
    const day = prayerTimes(date, config);
    for (const prayer of PRAYERS.filter(name => alarms[name].enabled)) {
      times.push(day[prayer] + alarms[prayer].offsetMin * MINUTE);
    }
    for (const reminder of reminders.filter(({enabled}) => enabled)) {
      const {anchor, fixedTime, offsetMin, repeat} = reminder;
      const readHijri = (shift: number) =>
        readUmmAlQuraDate(addDays(date, config.calendar.hijriAdjust + shift));
      const isForSuhoor =
        anchor === 'suhoor' || (anchor === 'fajr' && offsetMin < 0);
      const isRamadanDate = () =>
        readHijri(anchor === 'isha' ? 1 : 0).month === 9 ||
        (isForSuhoor && readHijri(-1).month === 9 && readHijri(-1).day === 29);
      const isActive =
        repeat === 'daily' ||
        (repeat === 'once' && reminder.date === date) ||
        (repeat === 'ramadan' && isRamadanDate());
      if (isActive) {
        const anchorAt =
          anchor === 'fixed'
            ? instantAt(date, fixedTime!, config.zone)
            : day[anchor];
        times.push(anchorAt + offsetMin * MINUTE);
      }
    }
  }
  return times.filter(at => at > now).sort((a, b) => a - b);
}

test('the plan fits the capacity and never exceeds 60', () =>
  assertProperty((plan, {capacity}) => {
    expect(plan.length).toBeLessThanOrEqual(Math.min(capacity, 60));
  }));

test('the plan is in time order', () =>
  assertProperty(plan => {
    const times = plan.map(({at}) => at);
    expect(times).toEqual([...times].sort((a, b) => a - b));
  }));

test('every notification is in the future', () =>
  assertProperty((plan, {now}) => {
    expect(plan.every(({at}) => at > now)).toBe(true);
  }));

test('ids are unique', () =>
  assertProperty(plan => {
    expect(new Set(plan.map(({id}) => id)).size).toBe(plan.length);
  }));

test('the plan holds the soonest occurrences, with no gap or duplicate', () =>
  assertProperty((plan, input) => {
    const times = plan
      .filter(({title}) => title !== REFILL_TITLE)
      .map(({at}) => at);
    expect(times).toEqual(listExpectedTimes(input).slice(0, times.length));
  }));

test('the refill notice is last and precedes the first omitted occurrence', () =>
  assertProperty((plan, input) => {
    const plannedCount = plan.filter(
      ({title}) => title !== REFILL_TITLE,
    ).length;
    const firstOmittedAt = listExpectedTimes(input)[plannedCount];
    fc.pre(firstOmittedAt !== undefined);
    expect(plan.slice(plannedCount)).toMatchObject([{title: REFILL_TITLE}]);
    expect(plan[plannedCount].at).toBeLessThanOrEqual(firstOmittedAt);
  }));

test('below capacity, every enabled alarm has at least seven occurrences', () =>
  assertProperty((plan, {alarms}) => {
    fc.pre(plan.length < 50);
    for (const prayer of PRAYERS.filter(name => alarms[name].enabled)) {
      const occurrences = plan.filter(({id}) =>
        id.startsWith(`alarm:${prayer}:`),
      );
      expect(occurrences.length).toBeGreaterThanOrEqual(7);
    }
  }));
