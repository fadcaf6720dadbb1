import {screen} from '@testing-library/react-native';
import {pressText} from '../support/interactions';
import {createPhone} from '../support/phone';
import {createBackupText} from './backupFiles';
import {createPhoneWithUserData} from './userData';

async function openSettings(phone) {
  const app = await phone.launch();
  await app.navigate('Settings');
  return app;
}

async function pickInSettings(text: string | null) {
  const phone = createPhone();
  phone.files.setPickedText(text);
  const app = await openSettings(phone);
  await pressText('Restore a backup');
  return app;
}

test('Save a backup hands a dated file to the picker', async () => {
  const {phone} = await createPhoneWithUserData();
  await openSettings(phone);
  await pressText('Save a backup');
  await screen.findByText('Backup saved');
  const text = phone.files.savedFiles.get('fanous-backup-2027-01-07.json');
  expect(JSON.parse(text).tables.bookmarks).toMatchObject([
    {surah: 2, ayah: 255},
  ]);
});

describe('a picked backup', () => {
  let app;
  beforeEach(async () => {
    app = await pickInSettings((await createBackupText()).text);
  });

  test('shows its date and contents', async () => {
    expect(await screen.findByText(/Saved on 7 Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByText('1 bookmark')).toBeOnTheScreen();
  });

  test('is not restored on Cancel', async () => {
    await pressText('Cancel');
    expect((await app.services.bookmarks.load()).size).toBe(0);
  });

  test('changes the open screen on Restore', async () => {
    await pressText('Restore');
    await screen.findByText('Backup restored');
    expect(screen.getByText('15 min')).toBeOnTheScreen();
  });
});

test('a refused file shows the reason', async () => {
  await pickInSettings('');
  expect(await screen.findByText(/That file is empty/)).toBeOnTheScreen();
});

test('cancelling the picker shows nothing', async () => {
  await pickInSettings(null);
  expect(screen.queryByTestId('notice')).toBeNull();
});

test('restoring from the welcome screen leads to Today', async () => {
  const {text} = await createBackupText();
  const phone = createPhone({settings: null});
  phone.files.setPickedText(text);
  await phone.launch();
  await pressText('Restore a backup');
  await pressText('Restore');
  await screen.findByText('Backup restored');
  expect(screen.getByTestId('time-fajr')).toBeOnTheScreen();
});
