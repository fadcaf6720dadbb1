import type {Services} from '../../src/services/services';
import {createPhone} from '../support/phone';

const CREATED_AT = Date.parse('2027-01-07T12:00:00Z');

/** Loads every kind of user record through `services` and returns them as plain data. */
export async function readUserData(services: Services) {
  const {bookmarks, reminders, fastLog, favouriteDuas, zikrCounters} = services;
  await Promise.all([
    bookmarks.load(),
    reminders.load(),
    fastLog.load(),
    favouriteDuas.load(),
    zikrCounters.load(),
  ]);
  return {
    settings: services.settings.get(),
    offeredMethod: services.methodSelection.offeredMethod.get(),
    alarms: services.alarmSettings.get(),
    hijriCalendar: services.hijriCalendar.get(),
    mosqueOffsets: services.mosqueOffsets.get(),
    reading: services.readingHistory.get(),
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
export async function writeUserData(services: Services) {
  const {readingHistory, khatm, zikrCounters, duas} = services;
  await Promise.all([zikrCounters.load(), duas.load()]);
  await services.settings.update({
    method: 'Karachi',
    asrSchool: 'hanafi',
    suhoorMarginMin: 15,
    hijriAdjust: -1,
    arabicSize: 34,
    translation: 'jalandhry',
    script: 'indopak',
  });
  await services.hijriCalendar.setDayCount(1447, 29);
  await services.mosqueOffsets.updateOffsets({isha: 5});
  await services.alarmSettings.update({
    fajr: {enabled: true, sound: 'beep', offsetMin: -10, isInsistent: true},
  });
  khatm.moveTo(516);
  khatm.setPlan({kind: 'ramadan', hijriYear: 1448});
  readingHistory.createSitting({verseId: 3706}).save();
  await services.bookmarks.toggle(262);
  await services.bookmarks.setNote(262, 'آية الكرسي\nAfter "each" prayer 🌙');
  await services.reminders.add({
    title: 'تراويح & "Witr"',
    anchor: 'isha',
    fixedTime: null,
    offsetMin: 30,
    repeat: 'ramadan',
    date: null,
    enabled: true,
  });
  await services.fastLog.setFasted('2026-02-21', true);
  const [counter] = zikrCounters.get()!;
  counter.setTarget(100);
  counter.incrementCount();
  await services.favouriteDuas.toggleFavourite(duas.get()![0].id);
}

/** Returns a phone whose storage holds user records, and those records as `storedData`. */
export async function createPhoneWithUserData() {
  const phone = createPhone();
  // A stopped clock gives the records of every such phone the same timestamps.
  const clock = jest.spyOn(phone.clock, 'now').mockReturnValue(CREATED_AT);
  const {services} = await phone.start();
  await writeUserData(services);
  await services.alarmScheduler.waitUntilIdle();
  const storedData = await readUserData(services);
  await phone.kill();
  clock.mockRestore();
  return {phone, storedData};
}

export async function readUserDataAfterRestart(phone) {
  return readUserData((await phone.start()).services);
}
