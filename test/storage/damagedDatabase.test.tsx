import {screen} from '@testing-library/react-native';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import {restoreText} from './backupFiles';
import {
  corruptTable,
  killAtEveryWrite,
  truncateDatabase,
  USER_DB,
} from './disk';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const ALARMS_PER_WEEK = 35;

/** Saves a backup to the phone's file picker, then applies `damage` to the stopped app's storage. */
async function createDamagedPhone(damage) {
  const {phone, storedData} = await createPhoneWithUserData();
  const {services} = await phone.start();
  const {text} = await services.backups.exportBackup();
  phone.files.setPickedText(text);
  await phone.kill();
  damage(phone);
  return {phone, storedData, backupText: text};
}

async function countAlarmsAfterRefill(phone) {
  await phone.notifications.cancelAll();
  const {services} = await phone.start();
  await services.alarmScheduler.waitUntilIdle();
  return phone.notifications.pending.get().length;
}

const pressLastButton = (name: string) =>
  pressElement(
    screen.findAllByRole('button', {name}).then(buttons => buttons.at(-1)),
  );

describe('a corrupt table', () => {
  const corruptBookmarks = () =>
    createDamagedPhone(phone => corruptTable(phone, 'bookmarks'));

  test.each(['reminders', 'fast_logs', 'pending_records'])(
    '%s does not stop the prayer alarms',
    async table => {
      const {phone} = await createDamagedPhone(target =>
        corruptTable(target, table),
      );
      expect(await countAlarmsAfterRefill(phone)).toBeGreaterThanOrEqual(
        ALARMS_PER_WEEK,
      );
    },
  );

  test('bookmarks does not stop the reader, which says that they are unavailable', async () => {
    const {phone} = await corruptBookmarks();
    const app = await phone.launch();
    await app.navigate('Reader', {verse: 262});
    expect(await screen.findByTestId('verse-2-255')).toBeOnTheScreen();
    expect(screen.getByText(/bookmarks are unavailable/)).toBeOnTheScreen();
  });

  test('is reported by a backup, which holds the other tables', async () => {
    const {phone} = await corruptBookmarks();
    const {services} = await phone.start();
    const {text, unreadableTables} = await services.backups.exportBackup();
    expect(unreadableTables).toEqual(['bookmarks']);
    expect(JSON.parse(text).tables.favourite_duas).toHaveLength(1);
  });

  test('is replaced by a restore', async () => {
    const {phone, storedData, backupText} = await corruptBookmarks();
    await restoreText((await phone.start()).services, backupText);
    expect(await readUserDataAfterRestart(phone)).toEqual(storedData);
  });

  test('is all that a repair loses, at whichever write it is killed', async () => {
    const {storedData} = await corruptBookmarks();
    const phones = await killAtEveryWrite(
      async () => {
        const {phone} = await corruptBookmarks();
        return {phone, ...(await phone.start())};
      },
      ({services}) => services.storage.repairDatabase(),
    );
    expect(phones.length).toBeGreaterThan(5);
    for (const phone of phones) {
      await (await phone.start()).services.storage.repairDatabase();
      const {reminders, ...data} = await readUserDataAfterRestart(phone);
      expect(reminders).toHaveLength(storedData.reminders.length);
      expect(data).toEqual({
        ...storedData,
        reminders: undefined,
        bookmarks: {},
      });
    }
  });
});

describe.each([
  ['truncated', 0.5, 'Your saved data is damaged'],
  ['replaced by an empty file', 0, 'Some of your data was lost'],
])('a user database that is %s', (_, keptShare, title) => {
  let phone;
  let storedData;
  beforeEach(async () => {
    ({phone, storedData} = await createDamagedPhone(target =>
      truncateDatabase(target, USER_DB, keptShare),
    ));
  });

  test('is reported, even if a background task opened it first', async () => {
    await phone.start();
    await phone.launch();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('does not stop the prayer alarms', async () => {
    expect(await countAlarmsAfterRefill(phone)).toBeGreaterThanOrEqual(
      ALARMS_PER_WEEK,
    );
  });

  test('is made whole by restoring a backup', async () => {
    await phone.launch();
    await pressLastButton('Restore a backup');
    await pressLastButton('Restore');
    await screen.findByText('Backup restored');
    expect(await readUserDataAfterRestart(phone)).toEqual(storedData);
  });
});

describe('starting afresh from a truncated database', () => {
  let phone;
  beforeEach(async () => {
    ({phone} = await createDamagedPhone(target =>
      truncateDatabase(target, USER_DB, 0.5),
    ));
    await phone.launch();
    await pressLastButton('Start afresh');
  });

  test('changes nothing until it is confirmed', async () => {
    await pressLastButton('Cancel');
    await phone.launch();
    expect(screen.getByText('Your saved data is damaged')).toBeOnTheScreen();
  });

  test('leads to Today, at the next launch too', async () => {
    await pressLastButton('Start afresh');
    await screen.findByTestId('time-fajr');
    await phone.launch();
    expect(screen.getByTestId('time-fajr')).toBeOnTheScreen();
  });
});

test('a loss is not reported again after continuing without a backup', async () => {
  const {phone} = await createDamagedPhone(target =>
    truncateDatabase(target, USER_DB, 0),
  );
  await phone.launch();
  await pressLastButton('Continue without a backup');
  await screen.findByTestId('time-fajr');
  await phone.launch();
  expect(screen.getByTestId('time-fajr')).toBeOnTheScreen();
});

test('a first launch reports no loss, at whichever write it is killed', async () => {
  const phones = await killAtEveryWrite(
    () => ({phone: createPhone()}),
    ({phone}) => phone.start(),
  );
  expect(phones.length).toBeGreaterThan(2);
  for (const phone of phones) {
    const {services} = await phone.start();
    expect(services.storage.userDb.fault.get()).toBeNull();
  }
});
