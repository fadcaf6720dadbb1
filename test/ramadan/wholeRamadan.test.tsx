import {act, screen} from '@testing-library/react-native';
import {addDays, daysBetween} from '../../src/domain/calendar/dates';
import {citationOf} from '../../src/domain/quran/structure';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import {
  acceptNewLocation,
  addRamadanReminder,
  completeOnboarding,
  logFast,
  lookUpSurah,
  openRamadanTab,
  readCalendarRow,
  readTodayTimes,
  readVerses,
} from './userActions';

const INSTALL_DATE = '2027-02-06';
const END_DATE = '2027-03-10';
const RAMADAN = {first: '2027-02-08', last: '2027-03-08'};
const TRAVEL_DATE = '2027-02-15';
/** The app is not opened on these eight days, and has no background refill, as on iOS. */
const CLOSED = {first: '2027-02-20', last: '2027-02-27'};
/** The seventh day scheduled by the last launch before `CLOSED`. */
const LAST_SCHEDULED_DATE = '2027-02-25';
const VERSES_PER_DAY = 5;
const TEST_TIMEOUT_MS = 600_000;

const LONDON = {
  coordinates: '51.5074,-0.1278',
  zone: 'Europe/London',
  utcOffset: '+00:00',
};
const ISTANBUL = {
  coordinates: '41.0082,28.9784',
  zone: 'Europe/Istanbul',
  utcOffset: '+03:00',
};

const isInRange = (date: string, {first, last}) =>
  first <= date && date <= last;
const getLocation = (date: string) => (date < TRAVEL_DATE ? LONDON : ISTANBUL);
const getDayNumber = (date: string) => daysBetween(RAMADAN.first, date) + 1;

/** The app is launched at 03:00 local time, before the first notification of `date`. */
const getLaunchTime = (date: string) =>
  Date.parse(`${date}T03:00${getLocation(date).utcOffset}`);

const addMinutes = (time: string, minutes: number) =>
  new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000)
    .toISOString()
    .slice(11, 16);

/** Advances to the next day's launch time and returns the deliveries as "HH:mm title". */
async function collectDeliveries(phone, date: string) {
  const {delivered, advanceTo} = phone.notifications;
  const previousCount = delivered.get().length;
  await advanceTo(getLaunchTime(addDays(date, 1)));
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'short',
    timeZone: getLocation(date).zone,
  });
  return delivered
    .get()
    .slice(previousCount)
    .map(
      ({deliveredAt, title}) => `${timeFormat.format(deliveredAt)} ${title}`,
    );
}

function getExpectedDeliveries(date: string, times) {
  const deliveries = [
    `${times.fajr} Fajr`,
    `${times.dhuhr} Dhuhr`,
    `${times.asr} Asr`,
    `${times.maghrib} Maghrib`,
    `${times.isha} Isha`,
  ];
  if (isInRange(date, RAMADAN)) {
    deliveries.unshift(`${addMinutes(times.suhoor, -45)} Wake up`);
  }
  if (isInRange(addDays(date, 1), RAMADAN)) {
    deliveries.push(`${addMinutes(times.isha, 30)} Taraweeh`);
  }
  return deliveries;
}

async function installApp() {
  const phone = createPhone({
    settings: null,
    switches: {place: LONDON.coordinates},
    now: `${INSTALL_DATE}T03:00Z`,
  });
  await phone.launch();
  await completeOnboarding();
  await addRamadanReminder({
    title: 'Wake up',
    anchor: 'Suhoor',
    direction: 'Before',
    minutes: '45',
  });
  await addRamadanReminder({
    title: 'Taraweeh',
    anchor: 'Isha',
    direction: 'After',
    minutes: '30',
  });
  await phone.saved();
  return phone;
}

async function verifyOpenDay(phone, date: string, launchIndex: number) {
  const {zone, coordinates} = getLocation(date);
  phone.clock.setTimeZone(zone);
  phone.switches.set({place: coordinates});
  const {services} = await phone.launch();
  if (date === TRAVEL_DATE) {
    await acceptNewLocation();
    await screen.findByText('Istanbul');
  }

  const times = readTodayTimes();
  if (isInRange(date, RAMADAN)) {
    const expectedFast = {
      suhoor: addMinutes(times.fajr, -10),
      iftar: times.maghrib,
    };
    expect(times).toMatchObject(expectedFast);
    await openRamadanTab();
    expect(await readCalendarRow(getDayNumber(date))).toEqual(expectedFast);
    await logFast(getDayNumber(date));
  }

  expect(await readVerses(VERSES_PER_DAY)).toBe(
    citationOf(1 + launchIndex * VERSES_PER_DAY),
  );
  await lookUpSurah(36 + launchIndex);

  await act(() => services.alarmScheduler.waitUntilIdle());
  await phone.saved();
  await phone.kill();
  expect(await collectDeliveries(phone, date)).toEqual(
    getExpectedDeliveries(date, times),
  );
}

function verifyClosedDay(date: string, deliveries: string[], calendarRow) {
  if (date > LAST_SCHEDULED_DATE) {
    expect(deliveries).toEqual([]);
    return;
  }
  expect(deliveries).toContain(
    `${addMinutes(calendarRow.suhoor, -45)} Wake up`,
  );
  expect(deliveries).toContain(`${calendarRow.iftar} Maghrib`);
  if (date === LAST_SCHEDULED_DATE) {
    expect(deliveries.at(-1)).toMatch('Open Fanous to keep your alarms coming');
  }
}

test(
  'Today, the calendar and the notifications agree through Ramadan 1448, and no record is lost',
  async () => {
    const phone = await installApp();
    const closedDayDeliveries = new Map<string, string[]>();
    let launchIndex = 0;
    for (let date = INSTALL_DATE; date <= END_DATE; date = addDays(date, 1)) {
      if (isInRange(date, CLOSED)) {
        closedDayDeliveries.set(date, await collectDeliveries(phone, date));
      } else {
        await verifyOpenDay(phone, date, launchIndex);
        launchIndex += 1;
      }
    }

    await phone.launch();
    await openRamadanTab();
    await pressElement(screen.findByText('Last Ramadan'));
    expect(screen.getByText('21 of 29 days fasted')).toBeOnTheScreen();
    for (const [date, deliveries] of closedDayDeliveries) {
      verifyClosedDay(
        date,
        deliveries,
        await readCalendarRow(getDayNumber(date)),
      );
    }
  },
  TEST_TIMEOUT_MS,
);
