import {screen, within} from '@testing-library/react-native';
import fc from 'fast-check';
import {MINUTE} from '../../src/domain/calendar/dates';
import {methodOfCountry} from '../../src/domain/times/methods';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {
  ADJUSTABLE_PRAYERS,
  NO_MOSQUE_OFFSETS,
} from '../../src/types/prayerOffsets';
import {startScheduler} from '../alarms/startScheduler';
import {createPhone, IN_LONDON} from '../support/phone';
import {
  assertProperty,
  createConfigArbitrary,
  dateArbitrary,
  formatDayTime,
  LONDON,
} from './fixtures';
import {pressLabel, pressTestId} from '../support/interactions';
import {launchApp, transferBackup} from './support';

const IN_ISTANBUL = {
  settings: {
    ...IN_LONDON,
    lat: 41.0082,
    lng: 28.9784,
    placeName: 'Istanbul',
    placeZone: 'Europe/Istanbul',
    placeCountry: 'TR',
  },
  zone: 'Europe/Istanbul',
  now: '2026-04-26T09:00Z',
};

describe("the country's Maghrib", () => {
  test('is the earliest that any method gives', () => {
    assertProperty(
      fc.property(dateArbitrary, createConfigArbitrary(), (date, sample) => {
        const config = {...sample, mosqueOffsets: NO_MOSQUE_OFFSETS};
        const method = methodOfCountry(config.country) ?? config.method;
        expect(prayerTimes(date, config).maghrib).toBeGreaterThanOrEqual(
          prayerTimes(date, {...config, method}).maghrib,
        );
      }),
    );
  });

  test.each(['tab-today', 'tab-ramadan'])(
    'is named on %s when it moves Maghrib',
    async tab => {
      await launchApp(IN_ISTANBUL);
      await pressTestId(tab);
      expect(screen.getByTestId('maghrib-note')).toHaveTextContent(
        /Turkey \(Diyanet\)/,
      );
    },
  );

  test('is not mentioned under its own method', async () => {
    await launchApp({
      ...IN_ISTANBUL,
      settings: {...IN_ISTANBUL.settings, method: 'Turkey'},
    });
    expect(screen.getByTestId('time-maghrib')).toHaveTextContent('20:04');
    expect(screen.queryByTestId('maghrib-note')).toBeNull();
  });

  test("is on the default method's card", async () => {
    const {navigate} = await launchApp(IN_ISTANBUL);
    await navigate('Method');
    expect(screen.getByTestId('method-MuslimWorldLeague')).toHaveTextContent(
      /Maghrib\s20:04.*moved later/,
    );
  });

  test('is rescheduled once the elevation has been looked up', async () => {
    const {services, getPending} = await startScheduler({
      settings: {
        ...IN_LONDON,
        lat: -6.9175,
        lng: 107.6191,
        placeCountry: 'ID',
        placeElevationM: 0,
      },
      zone: 'Asia/Jakarta',
      now: '2026-05-01T17:00+07:00',
    });
    await services.settings.update({placeElevationM: 714});
    expect((await getPending())[0].at).toBe(
      Date.parse('2026-05-01T17:50+07:00'),
    );
  });
});

describe('"Match my mosque"', () => {
  const withOffsets = offsets => ({
    ...LONDON,
    mosqueOffsets: {...NO_MOSQUE_OFFSETS, ...offsets},
  });
  const getMaghribOffset = services =>
    services.timesSettings.get().mosqueOffsets.maghrib;
  const BIRMINGHAM = {lat: 52.48, lng: -1.9, placeName: 'Birmingham'};

  async function startMatched(maghrib = 4) {
    const phone = createPhone();
    const {services} = await phone.start();
    await services.mosqueOffsets.updateOffsets({maghrib});
    return {phone, services};
  }

  test.each(ADJUSTABLE_PRAYERS)('moves %s and no other prayer', prayer => {
    const before = prayerTimes('2027-02-09', LONDON);
    const after = prayerTimes('2027-02-09', withOffsets({[prayer]: 30}));
    expect(ADJUSTABLE_PRAYERS.map(name => after[name] - before[name])).toEqual(
      ADJUSTABLE_PRAYERS.map(name => (name === prayer ? 30 * MINUTE : 0)),
    );
  });

  test('moves the end of Suhoor with Fajr', () => {
    expect(
      formatDayTime('2027-02-09', withOffsets({fajr: -30}), 'suhoor'),
    ).toBe('04:53');
  });

  test('stops Iftar at sunset', () => {
    expect(
      formatDayTime('2027-02-09', withOffsets({maghrib: -30}), 'iftar'),
    ).toBe('17:05');
  });

  test('stops Iftar at the later sunset of a high city in Indonesia', () => {
    const bandung = {
      ...withOffsets({maghrib: -30}),
      lat: -6.9175,
      lng: 107.6191,
      zone: 'Asia/Jakarta',
      country: 'ID',
      elevationM: 714,
    };
    expect(formatDayTime('2026-05-01', bandung, 'iftar')).toBe('17:46');
  });

  test('shows the resulting time and moves the alarm', async () => {
    const {navigate, getPending} = await launchApp({now: '2027-02-09T12:00Z'});
    await navigate('Method');
    await pressLabel('Increase: Maghrib');
    expect(
      within(screen.getByTestId('mosque-match')).getByText(/17:09\s\+1 min/),
    ).toBeOnTheScreen();
    expect((await getPending('Maghrib'))[0].at).toBe(
      Date.parse('2027-02-09T17:09Z'),
    );
  });

  test('survives a restart', async () => {
    const {phone} = await startMatched();
    expect(getMaghribOffset((await phone.start()).services)).toBe(4);
  });

  test.each([
    ['a few streets away', {lat: 51.51, lng: -0.135, placeName: 'Soho'}, 4],
    ['across the city', {lat: 51.55, lng: -0.02}, 4],
    ['in the next town', {lat: 51.38, lng: -0.1, placeName: 'Croydon'}, 0],
    ['in a distant city of the same name', {lat: 42.98, lng: -81.25}, 0],
  ])('%s (%j) the offset is %i', async (_, location, expected) => {
    const {services} = await startMatched();
    await services.settings.update(location);
    expect(getMaghribOffset(services)).toBe(expected);
  });

  test('applies again on returning from a city that has its own', async () => {
    const {services} = await startMatched();
    await services.settings.update(BIRMINGHAM);
    await services.mosqueOffsets.updateOffsets({maghrib: 9});
    await services.settings.update(IN_LONDON);
    expect(getMaghribOffset(services)).toBe(4);
  });

  test("a restore adds other locations and keeps this one's offsets", async () => {
    const source = (await startMatched(1)).services;
    await source.settings.update(BIRMINGHAM);
    await source.mosqueOffsets.updateOffsets({maghrib: 9});
    const {services} = await startMatched(4);
    await transferBackup(source, services);
    expect(
      services.mosqueOffsets.get().map(({offsets}) => offsets.maghrib),
    ).toEqual([4, 9]);
  });
});
