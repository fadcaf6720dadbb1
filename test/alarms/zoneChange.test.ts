import {filterByTitle, TARAWEEH} from './fixtures';
import {
  enableHeadlessTask,
  restartScheduler,
  startScheduler,
} from './startScheduler';

const toInstant = (utcTime: string) => Date.parse(`2027-01-07T${utcTime}Z`);

/** Saves a reminder for 11:00 in London, which is on UTC. */
async function startWithReminder(repeat: string) {
  const {phone, center, services, getPending} = await startScheduler({
    now: '2027-01-07T07:00Z',
  });
  await services.reminders.add({
    ...TARAWEEH,
    anchor: 'fixed',
    fixedTime: '11:00',
    offsetMin: 0,
    repeat,
    date: repeat === 'once' ? '2027-01-07' : null,
  });
  await getPending();
  return {
    phone,
    services,
    async changeZone(utcTime: string, zone: string) {
      await center.advanceTo(toInstant(utcTime));
      phone.clock.setTimeZone(zone);
      await services.alarmScheduler.rebuild();
    },
    async collectRingTimes() {
      await services.alarmScheduler.waitUntilIdle();
      await center.advanceTo(toInstant('14:00'));
      return filterByTitle(center.delivered.get(), TARAWEEH.title).map(({at}) =>
        new Date(at).toISOString().slice(11, 16),
      );
    },
  };
}

describe.each(['once', 'daily'])('a %s reminder for 11:00', repeat => {
  test.each([
    ['goes back after it rang', [['11:30', 'Atlantic/Azores']], '11:00'],
    [
      'goes back twice',
      [
        ['11:10', 'Atlantic/Azores'],
        ['11:20', 'America/Noronha'],
      ],
      '11:00',
    ],
    ['goes forward past it', [['10:30', 'Europe/Paris']], '11:00'],
    [
      'goes forward and returns',
      [
        ['10:30', 'Europe/Paris'],
        ['10:40', 'Europe/London'],
      ],
      '11:00',
    ],
    ['goes forward well before it', [['08:00', 'Europe/Paris']], '10:00'],
    ['goes back before it', [['10:30', 'Atlantic/Azores']], '12:00'],
  ])('rings once when the zone %s', async (_, changes, expectedUtcTime) => {
    const {changeZone, collectRingTimes} = await startWithReminder(repeat);
    for (const [utcTime, zone] of changes) {
      await changeZone(utcTime, zone);
    }
    expect(await collectRingTimes()).toEqual([expectedUtcTime]);
  });
});

test('a restart after the zone went back does not ring it again', async () => {
  const {phone, changeZone, collectRingTimes} = await startWithReminder('once');
  await changeZone('11:30', 'Atlantic/Azores');
  await phone.saved();
  await restartScheduler(phone);
  expect(await collectRingTimes()).toEqual(['11:00']);
});

test('it rings once when the zone goes back while the app is closed', async () => {
  const {phone, collectRingTimes} = await startWithReminder('once');
  await phone.kill();
  enableHeadlessTask(phone);
  phone.clock.setTimeZone('Atlantic/Azores');
  expect(await collectRingTimes()).toEqual(['11:00']);
});

test('a trigger that iOS has postponed to the new zone still rings', async () => {
  const {phone, collectRingTimes} = await startWithReminder('once');
  phone.clock.set(toInstant('11:30'));
  phone.clock.setTimeZone('Atlantic/Azores');
  phone.lifecycle.foreground();
  expect(await collectRingTimes()).toEqual(['12:00']);
});

test('a new time, set after the zone went back, rings', async () => {
  const {services, changeZone, collectRingTimes} =
    await startWithReminder('once');
  await changeZone('11:30', 'Atlantic/Azores');
  await services.reminders.update(services.reminders.get()[0].id, {
    fixedTime: '11:15',
  });
  expect(await collectRingTimes()).toEqual(['11:00', '12:15']);
});
