import fc from 'fast-check';
import {addDays} from '../../src/domain/calendar/dates';
import {formatTime} from '../../src/domain/calendar/format';
import {METHODS} from '../../src/domain/times/methods';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {UMM_AL_QURA} from '../../src/types/hijriCalendar';
import {
  ADJUSTABLE_PRAYERS,
  MOSQUE_OFFSET,
  NO_MOSQUE_OFFSETS,
} from '../../src/types/prayerOffsets';
import {METHOD_IDS, PRAYERS, type TimesConfig} from '../../src/types/prayer';

export const LONDON: TimesConfig = {
  lat: 51.5074,
  lng: -0.1278,
  zone: 'Europe/London',
  method: 'MuslimWorldLeague',
  asrSchool: 'shafi',
  suhoorMarginMin: 10,
  calendar: UMM_AL_QURA,
  mosqueOffsets: NO_MOSQUE_OFFSETS,
  country: 'GB',
  elevationM: 25,
};
export const MAKKAH: TimesConfig = {
  ...LONDON,
  lat: 21.4225,
  lng: 39.8262,
  zone: 'Asia/Riyadh',
  method: 'UmmAlQura',
  country: 'SA',
};
export const NEW_YORK: TimesConfig = {
  ...LONDON,
  lat: 40.7128,
  lng: -74.006,
  zone: 'America/New_York',
  method: 'NorthAmerica',
  country: 'US',
};
export const TROMSO = {
  ...LONDON,
  lat: 69.6492,
  lng: 18.9553,
  zone: 'Europe/Oslo',
  country: 'NO',
};
export const APIA = {
  ...LONDON,
  lat: -13.8333,
  lng: -171.7667,
  zone: 'Pacific/Apia',
  country: 'WS',
};
export const JAKARTA_IN_LONDON_ZONE = {
  ...LONDON,
  lat: -6.2088,
  lng: 106.8456,
  country: 'ID',
};

export const buildCalendar = (hijriAdjust: number) => ({
  ...UMM_AL_QURA,
  hijriAdjust,
});

const ummAlQuraFormatter = new Intl.DateTimeFormat(
  'en-US-u-ca-islamic-umalqura',
  {timeZone: 'UTC'},
);

/** An oracle that reads all three fields from `Intl`. */
export function readUmmAlQuraDate(date: string) {
  const [month, day, year] = ummAlQuraFormatter
    .format(Date.parse(date))
    .split(/\D+/)
    .map(Number);
  return {year, month, day};
}

export const formatDayTime = (
  date: string,
  config: TimesConfig,
  field: string,
) => formatTime(prayerTimes(date, config)[field], config.zone, true);

export const getInstants = times => PRAYERS.map(prayer => times[prayer]);

export function expectStrictlyAscending(values: number[]) {
  values
    .slice(1)
    .forEach((value, index) => expect(value).toBeGreaterThan(values[index]));
}

export const assertProperty = (property, numRuns = 500) =>
  fc.assert(property, {seed: 1448, numRuns});

/** Uniform in steps of 0.001°; `fc.double` concentrates its samples near zero. */
const createDegreesArbitrary = (maxDegrees: number) =>
  fc
    .integer({min: -maxDegrees * 1000, max: maxDegrees * 1000})
    .map(value => value / 1000);

export const dateArbitrary = fc
  .integer({min: 0, max: 40 * 365})
  .map(dayOffset => addDays('2025-01-01', dayOffset));

export const instantArbitrary = fc.integer({
  min: Date.UTC(2025, 0),
  max: Date.UTC(2065, 0),
});

export const zoneArbitrary = fc.constantFrom(
  ...Intl.supportedValuesOf('timeZone'),
);

const mosqueOffsetsArbitrary = fc.record(
  Object.fromEntries(
    ADJUSTABLE_PRAYERS.map(prayer => [prayer, fc.integer(MOSQUE_OFFSET)]),
  ),
);

export const createConfigArbitrary = (maxLatitude = 90) =>
  fc.record({
    lat: createDegreesArbitrary(maxLatitude),
    lng: createDegreesArbitrary(180),
    zone: zoneArbitrary,
    method: fc.constantFrom(...METHOD_IDS),
    asrSchool: fc.constantFrom('shafi', 'hanafi'),
    suhoorMarginMin: fc.integer({min: 0, max: 20}),
    calendar: fc.integer({min: -2, max: 2}).map(buildCalendar),
    country: fc.constantFrom(
      null,
      ...METHOD_IDS.flatMap(id => METHODS[id].countries),
    ),
    elevationM: fc.integer({min: -400, max: 5000}),
    mosqueOffsets: fc.oneof(
      fc.constant(NO_MOSQUE_OFFSETS),
      mosqueOffsetsArbitrary,
    ),
  });
