import {addDays, MINUTE} from '../../src/domain/calendar/dates';
import {dateAt, instantAt} from '../../src/domain/calendar/zones';
import {methodOfCountry} from '../../src/domain/times/methods';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {
  APIA,
  buildCalendar,
  expectStrictlyAscending,
  formatDayTime,
  getInstants,
  LONDON,
  MAKKAH,
  NEW_YORK,
  TROMSO,
} from './fixtures';

test.each([
  ['2027-02-07', '19:44'],
  ['2027-02-08', '20:15'],
  ['2027-03-08', '20:28'],
  ['2027-03-09', '19:58'],
])('Umm al-Qura delays Isha only in Ramadan: %s at %s', (date, time) => {
  const expected = instantAt(date, time, MAKKAH.zone);
  const {isha} = prayerTimes(date, MAKKAH);
  expect(Math.abs(isha - expected)).toBeLessThanOrEqual(MINUTE);
});

test("Umm al-Qura's Ramadan interval follows the Hijri adjustment", () => {
  const {maghrib, isha} = prayerTimes('2027-03-09', {
    ...MAKKAH,
    calendar: buildCalendar(-1),
  });
  expect(isha - maghrib).toBe(120 * MINUTE);
});

test('times follow the start of daylight saving time', () => {
  expect(formatDayTime('2027-03-13', NEW_YORK, 'fajr')).toBe('04:56');
  expect(formatDayTime('2027-03-14', NEW_YORK, 'fajr')).toBe('05:55');
});

test.each([
  APIA,
  {...LONDON, lat: 1.87, lng: -157.43, zone: 'Pacific/Kiritimati'},
  {...LONDON, lat: -14.28, lng: -170.7, zone: 'Pacific/Pago_Pago'},
  {...LONDON, lat: -16.8, lng: 180, zone: 'Pacific/Fiji'},
  {...LONDON, lat: -16.8, lng: -180, zone: 'Pacific/Fiji'},
])('times in $zone at longitude $lng fall on the requested date', config => {
  const instants = getInstants(prayerTimes('2027-02-09', config));
  const dates = instants.map(instant => dateAt(instant, config.zone));
  expect(dates).toEqual(Array(6).fill('2027-02-09'));
});

test.each([
  [0, '05:33'],
  [10, '05:23'],
  [20, '05:13'],
])('a margin of %i minutes ends Suhoor at %s', (suhoorMarginMin, expected) => {
  const config = {...LONDON, suhoorMarginMin};
  expect(formatDayTime('2027-02-09', config, 'suhoor')).toBe(expected);
});

describe.each([
  ['2027-01-07', ['sunrise', 'asr', 'maghrib']],
  ['2027-01-19', ['asr']],
  ['2027-06-21', ['fajr', 'sunrise', 'asr', 'maghrib', 'isha']],
])('Tromsø on %s', (date, expectedEstimates) => {
  test('has six times in order', () => {
    expectStrictlyAscending(getInstants(prayerTimes(date, TROMSO)));
  });

  test('marks the estimated times', () => {
    expect(prayerTimes(date, TROMSO).estimated).toEqual(expectedEstimates);
  });
});

describe('when twilight lasts all night', () => {
  const evening = prayerTimes('2027-06-21', LONDON);
  const morning = prayerTimes('2027-06-22', LONDON);

  test('Fajr is midway between sunset and sunrise', () => {
    const midpoint = (evening.maghrib + morning.sunrise) / 2;
    expect(Math.abs(morning.fajr - midpoint)).toBeLessThanOrEqual(MINUTE);
  });

  test('Isha is one minute before Fajr', () => {
    expect(morning.fajr - evening.isha).toBe(MINUTE);
  });

  test('only Fajr and Isha are estimated', () => {
    expect(evening.estimated).toEqual(['fajr', 'isha']);
  });
});

test.each([
  ['ID', 'Indonesia'],
  ['PK', 'Karachi'],
  ['GB', 'MoonsightingCommittee'],
  ['MA', 'Morocco'],
  ['NO', undefined],
  [null, undefined],
])('country %s has the method %s', (country, expected) => {
  expect(methodOfCountry(country)).toBe(expected);
});

// The sunsets are from astronomy-engine 2.1.19, at an altitude of -50 arc minutes.
test.each([
  ['2027-05-16', '2027-05-16T21:58:55Z'],
  ['2027-05-17', '2027-05-17T22:19:15Z'],
  ['2027-07-26', '2027-07-26T22:17:25Z'],
  ['2027-07-27', '2027-07-27T22:02:07Z'],
])(
  'on %s, next to the midnight sun, Iftar in Tromsø follows the true sunset',
  (date, sunset) => {
    const delay = prayerTimes(date, TROMSO).iftar - Date.parse(sunset);
    expect(delay).toBeGreaterThanOrEqual(0);
    expect(delay).toBeLessThan(2 * MINUTE);
  },
);

test.each([TROMSO.lat, 65.7, 67.28, 74.06, 78.22])(
  'at latitude %d, Suhoor ends between the previous Iftar and Fajr all year',
  lat => {
    const config = {...TROMSO, lat, suhoorMarginMin: 20, country: 'TR'};
    const days = Array.from({length: 365}, (_, index) =>
      prayerTimes(addDays('2027-01-01', index), config),
    );
    const invalidDays = days
      .slice(1)
      .filter(
        ({suhoor, fajr}, index) =>
          suhoor <= days[index].iftar || suhoor >= fajr,
      );
    expect(invalidDays).toEqual([]);
  },
);
