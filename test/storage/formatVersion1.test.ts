/** The files in fixtures/v1 are a released store. Never regenerate them; add a migration instead. */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {createPhone} from '../support/phone';
import expectedData from './fixtures/v1/expected.json';
import keyValueRecords from './fixtures/v1/keyValue.json';
import {readUserDataAfterRestart} from './userData';

test('a version 1 store opens with all its records', async () => {
  const phone = createPhone({settings: null});
  for (const [key, record] of Object.entries(keyValueRecords)) {
    phone.disk.records.set(key, JSON.stringify(record));
  }
  const dump = readFileSync(
    join(__dirname, 'fixtures/v1/fanous-user.sql'),
    'utf8',
  );
  new Database(join(phone.disk.directory, 'fanous-user.db')).exec(dump).close();

  expect(await readUserDataAfterRestart(phone)).toMatchObject(expectedData);
});
