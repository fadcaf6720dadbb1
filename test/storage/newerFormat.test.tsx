import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {FORMAT_VERSION} from '../../src/services/storage/formatVersion';
import {USER_DB, withDatabase} from './disk';
import {createPhoneWithUserData} from './userData';

const NEWER_VERSION = FORMAT_VERSION + 1;

function raiseSchemaVersion(phone) {
  withDatabase(phone, USER_DB, database =>
    database.pragma(`user_version = ${NEWER_VERSION}`),
  );
}

function raiseRecordVersion(phone) {
  const settings = JSON.parse(phone.disk.records.get('settings'));
  const newer = {...settings, version: NEWER_VERSION, unknownField: true};
  phone.disk.records.set('settings', JSON.stringify(newer));
}

const readStoreBytes = phone => ({
  records: [...phone.disk.records],
  database: readFileSync(phone.disk.getDatabasePath(USER_DB), 'base64'),
});

describe.each([
  ['schema', raiseSchemaVersion],
  ['record', raiseRecordVersion],
])('a store with a newer %s', (_, raiseVersion) => {
  let phone;
  beforeEach(async () => {
    ({phone} = await createPhoneWithUserData());
    raiseVersion(phone);
  });

  test('shows a screen that asks for an update', async () => {
    await phone.launch();
    expect(screen.getByText('Please update Fanous')).toBeOnTheScreen();
  });

  test('is left untouched', async () => {
    const expected = readStoreBytes(phone);
    await phone.launch();
    await phone.kill();
    expect(readStoreBytes(phone)).toEqual(expected);
  });
});
