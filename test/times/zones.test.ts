import fc from 'fast-check';
import {HOUR} from '../../src/domain/calendar/dates';
import {formatTime} from '../../src/domain/calendar/format';
import {
  dateAt,
  instantAt,
  isKnownZone,
  offsetAt,
} from '../../src/domain/calendar/zones';
import {assertProperty, instantArbitrary, zoneArbitrary} from './fixtures';

test('dates and times match Intl in any zone', () => {
  assertProperty(
    fc.property(instantArbitrary, zoneArbitrary, (instant, timeZone) => {
      const expected = new Date(instant).toLocaleString('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      expect(
        `${dateAt(instant, timeZone)} ${formatTime(instant, timeZone, true)}`,
      ).toBe(expected);
    }),
  );
});

test('the offset changes at the exact instant of a transition', () => {
  const transition = Date.parse('2027-03-28T01:00Z');
  expect(offsetAt(transition - 1, 'Europe/London')).toBe(0);
  expect(offsetAt(transition, 'Europe/London')).toBe(HOUR);
});

test('a skipped local time moves forward by the length of the gap', () => {
  expect(instantAt('2027-03-28', '01:30', 'Europe/London')).toBe(
    Date.parse('2027-03-28T02:30+01:00'),
  );
});

test('a repeated local time resolves to its first occurrence', () => {
  expect(instantAt('2027-10-31', '01:30', 'Europe/London')).toBe(
    Date.parse('2027-10-31T01:30+01:00'),
  );
});

test('isKnownZone rejects a name that Intl lacks', () => {
  expect(isKnownZone('Europe/Atlantis')).toBe(false);
});

test.each([
  ['GMT+05:30', 5.5],
  ['GMT-0330', -3.5],
  ['UTC+3', 3],
  ['Etc/GMT+5', -5],
])('%s is %d hours ahead of UTC', (zone, expectedHours) => {
  expect(offsetAt(Date.UTC(2027, 1), zone)).toBe(expectedHours * HOUR);
});

test("a name that Intl lacks takes the system's offset", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-345);
  expect(offsetAt(Date.UTC(2027, 1), 'Europe/Atlantis')).toBe(5.75 * HOUR);
});

describe('with the Intl behaviour of Hermes on iOS', () => {
  const {DateTimeFormat} = Intl;
  const instant = Date.parse('2027-02-09T12:00Z');

  /** Loads a new instance of the module, whose formatter cache is empty. */
  function loadZonesModule(createFormatter) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createFormatter);
    jest.resetModules();
    return require('../../src/domain/calendar/zones');
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['America/New_York', -5],
    ['Europe/London', 0],
    ['Asia/Riyadh', 3],
    ['Pacific/Fiji', 12],
  ])(
    'a forced 12-hour format gives %s an offset of %i hours',
    (zone, expectedHours) => {
      const zones = loadZonesModule(
        (locale, options) =>
          new DateTimeFormat(locale, {...options, hour12: true}),
      );
      expect(zones.offsetAt(instant, zone)).toBe(expectedHours * HOUR);
    },
  );

  test('a device zone that is accepted only after a default-zone lookup resolves', () => {
    let hasReadDefaultZone = false;
    const zones = loadZonesModule((locale, options) => {
      hasReadDefaultZone ||= options?.timeZone === undefined;
      if (!hasReadDefaultZone) {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new DateTimeFormat(locale, options);
    });
    expect(zones.offsetAt(instant, 'Asia/Kolkata')).toBe(5.5 * HOUR);
  });
});
