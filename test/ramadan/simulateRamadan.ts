import {act, screen} from '@testing-library/react-native';
import {addDays, daysBetween} from '../../src/domain/calendar/dates';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import * as user from './userActions';

const INSTALL_DATE = '2027-02-06';
const TRAVEL_DATE = '2027-02-15';
/** The app is not opened on these eight days, and has no background refill, as on iOS. */
const CLOSED = {first: '2027-02-20', last: '2027-02-27'};
/** The user saves a backup, and continues on a new phone the next day. */
const BACKUP_DATE = '2027-03-02';
const END_DATE = '2027-03-11';

/** Umm al-Qura's 29 days, and a thirtieth that the user confirms. */
export const RAMADAN = {first: '2027-02-08', last: '2027-03-09'};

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

export const isInRange = (date: string, {first, last}) =>
  first <= date && date <= last;
const getLocation = (date: string) => (date < TRAVEL_DATE ? LONDON : ISTANBUL);
const getDayNumber = (date: string) => daysBetween(RAMADAN.first, date) + 1;

/** The app is launched at 03:00 local time, before the first notification of `date`. */
const getLaunchTime = (date: string) =>
  `${date}T03:00${getLocation(date).utcOffset}`;

/** Advances to the next day's launch time and returns the deliveries as "HH:mm title". */
async function collectDeliveries(phone, date: string) {
  const {delivered, advanceTo} = phone.notifications;
  const previousCount = delivered.get().length;
  await advanceTo(Date.parse(getLaunchTime(addDays(date, 1))));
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

async function launchNewPhone(date: string) {
  const {coordinates, zone} = getLocation(date);
  const phone = createPhone({
    settings: null,
    switches: {place: coordinates},
    now: getLaunchTime(date),
    zone,
  });
  return {phone, ...(await phone.launch())};
}

async function installApp() {
  const {phone, services} = await launchNewPhone(INSTALL_DATE);
  await user.completeOnboarding();
  await user.addRamadanReminder({
    title: 'Wake up',
    anchor: 'Suhoor',
    direction: 'Before',
    minutes: '45',
  });
  await user.addRamadanReminder({
    title: 'Taraweeh',
    anchor: 'Isha',
    direction: 'After',
    minutes: '30',
  });
  await act(async () => {
    services.khatm.moveTo(1);
    services.khatm.setPlan({kind: 'ramadan', hijriYear: 1448});
  });
  await phone.saved();
  return phone;
}

async function moveToNewPhone(oldPhone, date: string) {
  const [backupText] = oldPhone.files.savedFiles.values();
  const {phone} = await launchNewPhone(date);
  phone.files.setPickedText(backupText);
  await user.restoreBackupFromWelcome();
  await phone.saved();
  return phone;
}

/** Does a day's routine, and returns what the screens showed. */
async function openAppForDay(phone, date: string) {
  const {zone, coordinates} = getLocation(date);
  phone.clock.setTimeZone(zone);
  phone.switches.set({place: coordinates});
  const {services} = await phone.launch();
  if (date === TRAVEL_DATE) {
    await user.acceptNewLocation();
    await screen.findByText('Istanbul');
  }
  if (date === RAMADAN.last) {
    await user.confirmThirtiethFast();
  }

  const times = user.readTodayTimes();
  const portionPages = user.readPortionPages();
  let calendarRow;
  if (isInRange(date, RAMADAN)) {
    await user.openRamadanTab();
    calendarRow = await user.readCalendarRow(getDayNumber(date));
    await user.logFast(getDayNumber(date));
  }
  if (portionPages) {
    await user.readPages(phone, services, portionPages);
  }
  await user.lookUpSurah(36 + daysBetween(INSTALL_DATE, date));
  if (date === BACKUP_DATE) {
    await user.saveBackup();
  }

  await act(() => services.alarmScheduler.waitUntilIdle());
  await phone.saved();
  await phone.kill();
  return {times, portionPages, calendarRow};
}

/** Uses the app from before Ramadan 1448 until after Eid, and returns what it showed and delivered. */
export async function simulateRamadan() {
  let phone = await installApp();
  const openDays = [];
  const closedDays = [];
  for (let date = INSTALL_DATE; date <= END_DATE; date = addDays(date, 1)) {
    if (isInRange(date, CLOSED)) {
      closedDays.push({date, deliveries: await collectDeliveries(phone, date)});
      continue;
    }
    const shown = await openAppForDay(phone, date);
    openDays.push({
      date,
      ...shown,
      deliveries: await collectDeliveries(phone, date),
    });
    if (date === BACKUP_DATE) {
      phone = await moveToNewPhone(phone, addDays(date, 1));
    }
  }

  const {services} = await phone.launch();
  await user.openRamadanTab();
  await pressElement(screen.findByText('Last Ramadan'));
  for (const day of closedDays) {
    day.calendarRow = await user.readCalendarRow(getDayNumber(day.date));
  }
  const fastSummary = screen.getByText(/days fasted$/).children.join('');
  await phone.kill();
  return {
    openDays,
    closedDays,
    fastSummary,
    reading: services.readingHistory.get(),
  };
}
