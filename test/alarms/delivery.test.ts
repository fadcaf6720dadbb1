import {DAY, MINUTE} from '../../src/domain/calendar/dates';
import {prayerTimes} from '../../src/domain/times/prayerTimes';
import {
  DISABLED_ALARMS,
  filterByTitle,
  LONDON,
  REFILL_TITLE,
  TARAWEEH,
} from './fixtures';
import {enableHeadlessTask, startScheduler} from './startScheduler';

const TODAY = prayerTimes('2027-01-07', LONDON);
const listTitles = store => store.get().map(({title}) => title);

/** Returns a phone on which the app has scheduled its plan and been closed. */
async function closeAndroidApp(configure = async _services => {}) {
  const {phone, center, services, getPending} = await startScheduler();
  center.capacity = 50;
  await configure(services);
  await getPending();
  await phone.kill();
  enableHeadlessTask(phone);
  return {phone, center};
}

test('the headless task refills the schedule beyond the first seven days', async () => {
  const {phone, center} = await closeAndroidApp();
  await center.advanceTo(phone.clock.now() + 9 * DAY);
  expect(listTitles(center.delivered)).toEqual(
    Array(9).fill(['Dhuhr', 'Asr', 'Maghrib', 'Isha', 'Fajr']).flat(),
  );
});

test('without a headless task, the refill notice follows seven days of alarms', async () => {
  const {phone, center} = await startScheduler();
  await phone.kill();
  await center.advanceTo(phone.clock.now() + 9 * DAY);
  expect(listTitles(center.delivered).slice(34)).toEqual([
    'Fajr',
    REFILL_TITLE,
  ]);
});

test('the headless task replaces the refill notice with a distant reminder', async () => {
  const {center} = await closeAndroidApp(async ({alarmSettings, reminders}) => {
    await alarmSettings.update(DISABLED_ALARMS);
    await reminders.add({...TARAWEEH, repeat: 'once', date: '2027-02-07'});
  });
  await center.advanceTo(Date.parse('2027-02-08'));
  expect(listTitles(center.displayed)).toEqual(['Taraweeh']);
});

test('alarms missed while the phone was off are dismissed, and Maghrib sounds', async () => {
  const {phone, center} = await startScheduler();
  phone.clock.set(TODAY.asr + 90 * MINUTE);
  await center.deliverOverdue();
  await center.advanceTo(TODAY.maghrib + MINUTE);
  expect(listTitles(center.delivered)).toEqual(['Dhuhr', 'Asr', 'Maghrib']);
  expect(center.displayed.get()).toMatchObject([
    {title: 'Maghrib', sound: 'adhan'},
  ]);
});

test('a delivery does not cancel another notification that is due in the same minute', async () => {
  const {center} = await closeAndroidApp(({reminders}) =>
    reminders.add({...TARAWEEH, title: 'Dates', anchor: 'iftar', offsetMin: 0}),
  );
  await center.advanceTo(TODAY.maghrib + MINUTE);
  expect(listTitles(center.displayed).slice(-2)).toEqual(['Maghrib', 'Dates']);
});

test('an inexact alarm that Android defers by 40 minutes survives a rebuild', async () => {
  const {phone, center, services} = await startScheduler({
    switches: {exact: 'denied'},
  });
  phone.clock.set(TODAY.dhuhr + 40 * MINUTE);
  await services.alarmScheduler.rebuild();
  await center.deliverOverdue();
  expect(listTitles(center.displayed)).toEqual(['Dhuhr']);
});

test('disabling an alarm cancels its overdue notification', async () => {
  const {phone, services, getPending} = await startScheduler({
    switches: {exact: 'denied'},
  });
  phone.clock.set(TODAY.dhuhr + 5 * MINUTE);
  await services.alarmSettings.update({dhuhr: DISABLED_ALARMS.dhuhr});
  expect(filterByTitle(await getPending(), 'Dhuhr')).toEqual([]);
});

test('an overdue notification counts towards the capacity', async () => {
  const {phone, services, getPending} = await startScheduler();
  for (const offsetMin of [10, 20, 30, 40, 50, 60]) {
    await services.reminders.add({...TARAWEEH, offsetMin});
  }
  await getPending();
  phone.clock.set(TODAY.dhuhr + MINUTE);
  await services.alarmScheduler.rebuild();
  expect((await getPending()).slice(59)).toMatchObject([{title: REFILL_TITLE}]);
});
