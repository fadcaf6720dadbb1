import {join} from 'node:path';
import Database from 'better-sqlite3';
import {LAST_VERSE} from '../../src/domain/quran/structure';
import {createContentReader} from '../../src/services/db/seed';
import {bundledText} from '../../src/services/quran/bundledText';
import {quranPack} from '../../src/services/quran/verses';
import {createPhone} from '../support/phone';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const PREVIOUS_PACK = {
  ...quranPack,
  version: 'previous',
  rows: () => [{position: 1, arabic: 'old', itani: 'old', pickthall: 'old'}],
};

function countStoredVerses(phone) {
  const database = new Database(
    join(phone.disk.directory, 'fanous-content.db'),
  );
  const rowCount = database
    .prepare(`select count(*) from ${quranPack.table}`)
    .pluck()
    .get();
  database.close();
  return rowCount;
}

async function seedPack(phone, pack) {
  const {services} = await phone.start();
  await createContentReader(services.withContentDb, pack)(async () => {});
}

/** Kills the app after seeding has read the bundled rows and before it commits them. */
async function killDuringSeeding(phone) {
  const interruptedPack = {
    ...quranPack,
    rows() {
      phone.kill();
      return quranPack.rows();
    },
  };
  await expect(seedPack(phone, interruptedPack)).rejects.toThrow();
}

test('the seeded texts read back unchanged after a restart', async () => {
  const phone = createPhone();
  await seedPack(phone, quranPack);

  const {verses} = (await phone.start()).services;
  await verses.load(1, LAST_VERSE);
  for (const edition of ['arabic', 'itani', 'pickthall'] as const) {
    const storedTexts = Array.from(
      {length: LAST_VERSE},
      (_, index) => verses.get(index + 1)![edition],
    );
    expect(storedTexts).toEqual(bundledText[edition]());
  }
});

test('a new pack version replaces the previous rows', async () => {
  const phone = createPhone();
  await seedPack(phone, PREVIOUS_PACK);
  await seedPack(phone, quranPack);
  expect(countStoredVerses(phone)).toBe(LAST_VERSE);
});

test('a kill during seeding leaves the previous rows', async () => {
  const phone = createPhone();
  await seedPack(phone, PREVIOUS_PACK);
  await killDuringSeeding(phone);
  expect(countStoredVerses(phone)).toBe(1);
});

test('a failure in the middle of the inserts rebuilds the database', async () => {
  const phone = createPhone();
  await seedPack(phone, PREVIOUS_PACK);
  new Database(join(phone.disk.directory, 'fanous-content.db'))
    .exec(
      `create trigger fail_insert before insert on ${quranPack.table} when new.position = 3000
       begin select raise(abort, 'disk I/O error'); end`,
    )
    .close();
  await seedPack(phone, quranPack);
  expect(countStoredVerses(phone)).toBe(LAST_VERSE);
});

test('the launch after a kill during seeding completes it', async () => {
  const phone = createPhone();
  await killDuringSeeding(phone);
  await (await phone.start()).services.prepareReader(1);
  expect(countStoredVerses(phone)).toBe(LAST_VERSE);
});

test('seeding, interrupted or not, leaves the user records unchanged', async () => {
  const {phone, storedData} = await createPhoneWithUserData();
  await seedPack(phone, PREVIOUS_PACK);
  await killDuringSeeding(phone);
  await seedPack(phone, quranPack);
  expect(await readUserDataAfterRestart(phone)).toEqual(storedData);
});
