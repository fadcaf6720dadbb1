import type {Services} from '../../src/services/services';
import {createPhone} from '../support/phone';

/** Loads every kind of user record through `services` and returns them as plain data. */
async function readUserData(services: Services) {
  const {bookmarks, reminders, fastLog, favouriteDuas, zikrCounters} = services;
  await Promise.all([
    bookmarks.load(),
    reminders.load(),
    fastLog.loadEntries(),
    favouriteDuas.load(),
    zikrCounters.load(),
  ]);
  return {
    settings: services.settings.get(),
    offeredMethod: services.methodSelection.offeredMethod.get(),
    alarms: services.alarmSettings.get(),
    readingPlaces: services.readingPlaces.get(),
    bookmarks: Object.fromEntries(bookmarks.get()!),
    reminders: reminders.get(),
    fastedDays: fastLog.get(),
    favouriteDuas: [...favouriteDuas.get()!.keys()],
    zikrCounts: Object.fromEntries(
      zikrCounters.get()!.map(counter => [counter.zikr.id, counter.get()]),
    ),
  };
}

/** Stores at least one user record of every kind through `services`. */
async function writeUserData(services: Services) {
  const {readingPlaces, zikrCounters, duas} = services;
  await Promise.all([zikrCounters.load(), duas.load()]);
  await services.settings.update({
    method: 'Karachi',
    asrSchool: 'hanafi',
    suhoorMarginMin: 15,
    hijriAdjust: -1,
    arabicSize: 34,
  });
  await services.alarmSettings.update({
    fajr: {enabled: true, sound: 'beep', offsetMin: -10},
  });
  readingPlaces.readOn(readingPlaces.jump(1), 516);
  readingPlaces.jump(3706);
  await services.bookmarks.toggle(262);
  await services.reminders.add({
    title: 'تراويح & "Witr"',
    anchor: 'isha',
    fixedTime: null,
    offsetMin: 30,
    repeat: 'ramadan',
    date: null,
    enabled: true,
  });
  await services.fastLog.setFasted({hijriYear: 1447, day: 3}, true);
  const [counter] = zikrCounters.get()!;
  counter.setTarget(100);
  counter.incrementCount();
  await services.favouriteDuas.toggleFavourite(duas.get()![0].id);
}

/** Returns a phone whose storage holds user records, and those records as `storedData`. */
export async function createPhoneWithUserData() {
  const phone = createPhone();
  const {services} = await phone.start();
  await writeUserData(services);
  await services.alarmScheduler.waitUntilIdle();
  const storedData = await readUserData(services);
  await phone.kill();
  return {phone, storedData};
}

export async function readUserDataAfterRestart(phone) {
  return readUserData((await phone.start()).services);
}
