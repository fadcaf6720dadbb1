import {readFileSync, writeFileSync} from 'node:fs';
import {act, fireEvent, screen} from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import {parseCitation} from './support/citations';
import {getVerseRow, launchQuranTab, launchReader} from './support/navigation';

/** Zeroes the root page of the bookmarks table. */
async function createPhoneWithDamagedBookmarks() {
  const phone = createPhone();
  const {bookmarks, khatm} = (await phone.start()).services;
  khatm.moveTo(parseCitation('2:25'));
  await bookmarks.toggle(1);
  await phone.kill();

  const path = phone.disk.getDatabasePath('fanous-user');
  const database = new Sqlite(path);
  const pageSize = database.pragma('page_size', {simple: true});
  const {rootpage} = database
    .prepare("SELECT rootpage FROM sqlite_master WHERE name = 'bookmarks'")
    .get();
  database.close();
  const end = rootpage * pageSize;
  writeFileSync(path, readFileSync(path).fill(0, end - pageSize, end));
  return phone;
}

describe('on the Quran tab', () => {
  beforeEach(async () => {
    await launchQuranTab(await createPhoneWithDamagedBookmarks());
    await pressElement(screen.getByText('Bookmarks'));
    await screen.findByTestId('bookmarks-unavailable');
  });

  test('the khatm and the surah list still work', async () => {
    await pressElement(screen.getByText('Surah'));
    expect(screen.getByTestId('khatm')).toHaveTextContent(/2:25/);
    expect(screen.getByTestId('surah-1')).toBeOnTheScreen();
  });

  test('a cancelled repair discards nothing', async () => {
    await pressElement(screen.getByText('Repair'));
    await pressElement(screen.findByText('Cancel'));
    await pressElement(screen.getByText('Retry'));
    expect(
      await screen.findByTestId('bookmarks-unavailable'),
    ).toBeOnTheScreen();
  });

  test('a confirmed repair gives an empty list', async () => {
    await pressElement(screen.getByText('Repair'));
    await pressElement(screen.findByText('Discard and repair'));
    expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
    await screen.findByText(/^Repaired/);
  });
});

test('the verse’s sheet offers the repair in place of the note', async () => {
  await launchReader('2:255', await createPhoneWithDamagedBookmarks());
  await act(async () => fireEvent(getVerseRow('2:255'), 'longPress'));
  expect(await screen.findByText('Repair')).toBeOnTheScreen();
  expect(screen.queryByTestId('note-input')).toBeNull();
});
