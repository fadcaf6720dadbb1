import {CalculationMethod, Coordinates, PrayerTimes, Rounding} from 'adhan';
import fc from 'fast-check';
import {addDays, DAY, MINUTE} from '../../src/domain/calendar/dates';
import {dateAt} from '../../src/domain/calendar/zones';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {findNextPrayer, getAdjacentDays} from '../../src/domain/times/schedule';
import {NO_MOSQUE_OFFSETS} from '../../src/types/prayerOffsets';
import {PRAYERS} from '../../src/types/prayer';
import {
  assertProperty,
  createConfigArbitrary,
  dateArbitrary,
  expectStrictlyAscending,
  getInstants,
  instantArbitrary,
} from './fixtures';

const METHODS_WITH_ADHAN_MARGINS = [
  'MuslimWorldLeague',
  'NorthAmerica',
  'Egyptian',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Tehran',
  'MoonsightingCommittee',
] as const;

function computeAdhanTimes(date, {lat, lng, method, asrSchool}) {
  const parameters = CalculationMethod[method]();
  parameters.madhab = asrSchool;
  parameters.rounding = Rounding.None;
  return new PrayerTimes(
    new Coordinates(lat, lng),
    new Date(`${date}T12:00`),
    parameters,
  );
}

/** With zone UTC and a longitude off the antimeridian, adhan and Fanous select the same solar day. */
const createUtcConfigArbitrary = (maxLatitude: number) =>
  createConfigArbitrary(maxLatitude)
    .filter(({lng}) => Math.abs(lng) < 180)
    .map(config => ({...config, zone: 'UTC'}));

test("the six times ascend and precede the next day's Fajr", () => {
  assertProperty(
    fc.property(dateArbitrary, createConfigArbitrary(), (date, config) => {
      const nextFajr = prayerTimes(addDays(date, 1), config).fajr;
      expectStrictlyAscending([
        ...getInstants(prayerTimes(date, config)),
        nextFajr,
      ]);
    }),
    2000,
  );
});

test('every time is a whole minute', () => {
  assertProperty(
    fc.property(dateArbitrary, createConfigArbitrary(), (date, config) => {
      const remainders = getInstants(prayerTimes(date, config)).map(
        instant => instant % MINUTE,
      );
      expect(remainders).toEqual([0, 0, 0, 0, 0, 0]);
    }),
  );
});

test('consecutive dates never skip or repeat a solar day', () => {
  assertProperty(
    fc.property(dateArbitrary, createConfigArbitrary(), (date, config) => {
      const interval =
        prayerTimes(addDays(date, 1), config).dhuhr -
        prayerTimes(date, config).dhuhr;
      expect(Math.abs(interval - DAY)).toBeLessThanOrEqual(MINUTE);
    }),
  );
});

test('Iftar is after sunset wherever the sun sets all year', () => {
  assertProperty(
    fc.property(dateArbitrary, createUtcConfigArbitrary(65), (date, config) => {
      const {sunset} = computeAdhanTimes(date, {...config, method: 'Other'});
      expect(prayerTimes(date, config).iftar).toBeGreaterThan(sunset.getTime());
    }),
  );
});

test('no time is estimated within 45° of the equator', () => {
  assertProperty(
    fc.property(dateArbitrary, createConfigArbitrary(45), (date, config) => {
      expect(prayerTimes(date, config).estimated).toEqual([]);
    }),
  );
});

test.each(METHODS_WITH_ADHAN_MARGINS)(
  "%s is within a minute of adhan's preset",
  method => {
    assertProperty(
      fc.property(
        dateArbitrary,
        createUtcConfigArbitrary(45),
        (date, config) => {
          const actual = prayerTimes(date, {
            ...config,
            method,
            country: null,
            mosqueOffsets: NO_MOSQUE_OFFSETS,
          });
          const expected = computeAdhanTimes(date, {...config, method});
          const errors = PRAYERS.map(prayer =>
            Math.abs(actual[prayer] - expected[prayer].getTime()),
          );
          expect(Math.max(...errors)).toBeLessThanOrEqual(MINUTE);
        },
      ),
      100,
    );
  },
);

test('the next prayer is the earliest future prayer of the surrounding week', () => {
  assertProperty(
    fc.property(instantArbitrary, createConfigArbitrary(), (now, config) => {
      const today = dateAt(now, config.zone);
      const futureInstants = [-3, -2, -1, 0, 1, 2, 3]
        .map(dayOffset => prayerTimes(addDays(today, dayOffset), config))
        .flatMap(day => [day.fajr, day.dhuhr, day.asr, day.maghrib, day.isha])
        .filter(instant => instant > now);
      const {instant} = findNextPrayer(getAdjacentDays(today, config), now);
      expect(instant).toBe(Math.min(...futureInstants));
    }),
  );
});
