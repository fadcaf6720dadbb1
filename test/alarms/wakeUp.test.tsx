import {screen} from '@testing-library/react-native';
import {createPhone} from '../support/phone';
import {pressLabel, pressTestId, pressText} from '../support/interactions';
import {
  installFormat1Database,
  launchApp,
  transferBackup,
} from '../times/support';
import {restartScheduler, startScheduler} from './startScheduler';

const TITLE = 'Wake up for Suhoor';
const RAMADAN_EVENING = {now: '2027-02-09T21:00Z'};

async function saveWakeUp() {
  await pressTestId('wake-me');
  await pressText('Save');
}

test('saved three times, it rings once a night, on the alarm stream', async () => {
  const {getPending} = await launchApp(RAMADAN_EVENING);
  await saveWakeUp();
  await saveWakeUp();
  await saveWakeUp();
  expect(await getPending(TITLE)).toMatchObject(
    Array(7).fill({channel: 'insistentBeep'}),
  );
});

test('the card shows the time that the sheet sets', async () => {
  await launchApp(RAMADAN_EVENING);
  await pressTestId('wake-me');
  await pressLabel('Increase: Before Suhoor ends');
  await pressText('Save');
  expect(screen.getByText('Waking you at 04:31')).toBeOnTheScreen();
});

test('the sheet stops it', async () => {
  const {getPending} = await launchApp(RAMADAN_EVENING);
  await saveWakeUp();
  await pressTestId('wake-me');
  await pressText('Stop waking me');
  expect(await getPending(TITLE)).toEqual([]);
  expect(screen.getByText('Wake me')).toBeOnTheScreen();
});

test.each(['denied', 'channel-blocked'])(
  'with notifications=%s the card promises no time',
  async notifications => {
    await launchApp({...RAMADAN_EVENING, switches: {notifications}});
    await saveWakeUp();
    expect(screen.getByText('Your wake-up will not ring')).toBeOnTheScreen();
  },
);

test.each([
  [undefined, /even in silent mode/],
  ['no-alarm-stream', /will not ring in silent mode/],
])(
  'with notifications=%s the sheet says %s',
  async (notifications, expected) => {
    await launchApp({...RAMADAN_EVENING, switches: {notifications}});
    await pressTestId('wake-me');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('of several from format 1, the newest enabled one stays, its copies go, and the others are switched off', async () => {
  const phone = createPhone(RAMADAN_EVENING);
  const rows = [
    [-60, 1],
    [-45, 1],
    [-45, 1],
    [-45, 1],
    [-30, 0],
  ].map(
    ([offsetMin, enabled], index) =>
      `('w${index}','','created','${TITLE}','suhoor',NULL,${offsetMin},'ramadan',NULL,${enabled},${index})`,
  );
  installFormat1Database(phone, `INSERT INTO reminders VALUES ${rows.join()}`);
  await restartScheduler(phone);
  await phone.saved();
  const {services} = await restartScheduler(phone);
  expect(services.reminders.get()).toMatchObject([
    {id: 'w0', isWakeUp: false, enabled: false},
    {id: 'w3', isWakeUp: true, enabled: true},
    {id: 'w4', isWakeUp: false, enabled: false},
    {anchor: 'isha', isWakeUp: false, enabled: true},
    {anchor: 'fixed', isWakeUp: false},
  ]);
});

test('a restore of another wake-up leaves only the newer one enabled', async () => {
  const source = (await startScheduler({now: '2027-02-08T21:00Z'})).services;
  await source.reminders.saveWakeUp(-60);
  const {services} = await startScheduler(RAMADAN_EVENING);
  await services.reminders.saveWakeUp(-30);
  await transferBackup(source, services);
  expect(services.reminders.get().filter(({enabled}) => enabled)).toMatchObject(
    [{offsetMin: -30, isWakeUp: true}],
  );
});
