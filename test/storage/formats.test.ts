/** The stores in fixtures/ are released. Never regenerate them; add a migration instead. */
import {userSchema} from '../../src/model/userSchema';
import {FORMAT_VERSION} from '../../src/services/storage/formatVersion';
import {createPhone} from '../support/phone';
import {restoreText} from './backupFiles';
import {installFixture, killAtEveryWrite, USER_DB, withDatabase} from './disk';
import format1Data from './fixtures/v1/expected.json';
import format2Backup from './fixtures/v2/backup.json';
import format2Data from './fixtures/v2/expected.json';
import {readUserDataAfterRestart} from './userData';

function createPhoneWithFixture(name: string) {
  const phone = createPhone({settings: null});
  installFixture(phone, name);
  return phone;
}

test('the schema has the version of the storage format', () => {
  expect(userSchema.version).toBe(FORMAT_VERSION);
});

describe('a format 1 store', () => {
  test('opens with all its records', async () => {
    const phone = createPhoneWithFixture('v1');
    expect(await readUserDataAfterRestart(phone)).toMatchObject(format1Data);
  });

  test('opens whole, at whichever write its migration is killed', async () => {
    const phones = await killAtEveryWrite(
      () => ({phone: createPhoneWithFixture('v1')}),
      ({phone}) => readUserDataAfterRestart(phone),
    );
    expect(phones.length).toBeGreaterThan(5);
    for (const phone of phones) {
      expect(await readUserDataAfterRestart(phone)).toMatchObject(format1Data);
    }
  });

  test('opens whole after the schema migration has failed at its last step', async () => {
    const phone = createPhoneWithFixture('v1');
    const execute = (sql: string) =>
      withDatabase(phone, USER_DB, database => database.exec(sql));
    execute('create table pending_records (id)');
    const {services} = await phone.start();
    expect(services.storage.userDb.fault.get()?.kind).toBe('unreadable');
    await phone.kill();
    execute('drop table pending_records');

    expect(await readUserDataAfterRestart(phone)).toMatchObject(format1Data);
  });
});

test('a format 2 store opens with all its records', async () => {
  const phone = createPhoneWithFixture('v2');
  expect(await readUserDataAfterRestart(phone)).toMatchObject(format2Data);
});

test('a format 2 backup restores all its records', async () => {
  const phone = createPhone({settings: null});
  await restoreText(
    (await phone.start()).services,
    JSON.stringify(format2Backup),
  );
  expect(await readUserDataAfterRestart(phone)).toMatchObject(format2Data);
});
