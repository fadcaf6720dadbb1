import {waitFor} from '@testing-library/react-native';
import {VerseBlock} from '../../src/model/VerseBlock';
import {createContentReader} from '../../src/services/db/contentReader';
import {loadBundledRows, seedPack} from '../../src/services/db/seed';
import {
  listSeededPacks,
  waitUntilSeeded,
  withContentFile,
} from '../editions/support';
import {createPhone} from '../support/phone';

const ROW_COUNT = 12;
/** Makes seeding take three batches. */
const ROW_LENGTH = 20_000;

const listTexts = (prefix: string) =>
  Array.from({length: ROW_COUNT}, (_, index) => `${prefix} ${index}`);

const definePack = (name: string, version: string) => ({
  table: VerseBlock.table,
  name,
  version,
  rows: () =>
    listTexts(version).map(text => ({entries: text.padEnd(ROW_LENGTH)})),
});

const readStoredTexts = phone =>
  withContentFile(phone, database =>
    database.prepare('select trim(entries) from verse_blocks').pluck().all(),
  );

/** Restarts the app and reads `pack`, which starts its seeding. */
async function readPack(phone, pack, changeDevice?) {
  const {services} = await phone.start(changeDevice);
  const reader = createContentReader<{entries: string}>(services, pack);
  services.onClose(reader.close);
  return (await reader.readRows()).map(row => row.entries.trim());
}

async function createSeededPhone(pack) {
  const phone = createPhone();
  await readPack(phone, pack);
  await waitUntilSeeded(phone, pack.name);
  return phone;
}

/** Kills the app between the first and the second batch of inserts. */
async function killDuringSeeding(phone, pack) {
  const {services} = await phone.start();
  const rows = await loadBundledRows(pack);
  await expect(
    services.withContentDb(database =>
      seedPack(database, pack, rows, phone.kill),
    ),
  ).rejects.toThrow();
}

test('a new version is returned at once', async () => {
  const phone = await createSeededPhone(definePack('a', 'old'));
  expect(await readPack(phone, definePack('a', 'new'))).toEqual(
    listTexts('new'),
  );
});

test('a new version replaces the stored rows', async () => {
  const phone = await createSeededPhone(definePack('a', 'old'));
  await readPack(phone, definePack('a', 'new'));
  await waitFor(() => expect(readStoredTexts(phone)).toEqual(listTexts('new')));
});

test('seeding leaves the other packs of the table', async () => {
  const phone = await createSeededPhone(definePack('a', 'first'));
  await readPack(phone, definePack('b', 'second'));
  await waitUntilSeeded(phone, 'a', 'b');
  expect(readStoredTexts(phone)).toEqual([
    ...listTexts('first'),
    ...listTexts('second'),
  ]);
});

test('a kill during seeding leaves the pack unseeded', async () => {
  const phone = await createSeededPhone(definePack('a', 'old'));
  await killDuringSeeding(phone, definePack('a', 'new'));
  expect(listSeededPacks(phone)).toEqual([]);
});

test('the launch after a kill during seeding completes it', async () => {
  const phone = createPhone();
  await killDuringSeeding(phone, definePack('a', 'new'));
  await readPack(phone, definePack('a', 'new'));
  await waitUntilSeeded(phone, 'a');
  expect(readStoredTexts(phone)).toEqual(listTexts('new'));
});

test('a failure in the middle of the inserts rebuilds the database', async () => {
  const phone = await createSeededPhone(definePack('a', 'old'));
  withContentFile(phone, database =>
    database.exec(
      `create trigger fail_insert before insert on verse_blocks when trim(new.entries) = 'new 7'
       begin select raise(abort, 'disk I/O error'); end`,
    ),
  );
  await readPack(phone, definePack('a', 'new'));
  await waitFor(() => expect(readStoredTexts(phone)).toEqual(listTexts('new')));
});

test('content is readable when its database cannot be opened', async () => {
  const refuseContentDb = device => ({
    openDatabase(setup) {
      if (setup.dbName === 'fanous-content') {
        throw new Error('unable to open database file');
      }
      return device.openDatabase(setup);
    },
  });
  expect(
    await readPack(createPhone(), definePack('a', 'new'), refuseContentDb),
  ).toEqual(listTexts('new'));
});
