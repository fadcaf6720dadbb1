import {screen} from '@testing-library/react-native';
import {settingsSchema} from '../../src/types/settings';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const DEFAULT_SETTINGS = settingsSchema.parse({});

function editRecord(phone, key: string, mutateRecord) {
  const record = JSON.parse(phone.disk.records.get(key));
  mutateRecord(record);
  phone.disk.records.set(key, JSON.stringify(record));
}

test.each(Object.keys(DEFAULT_SETTINGS))(
  'an invalid %s resets only that setting',
  async field => {
    const {phone, storedData} = await createPhoneWithUserData();
    editRecord(phone, 'settings', record => {
      record[field] = ['invalid'];
    });
    expect(await readUserDataAfterRestart(phone)).toEqual({
      ...storedData,
      settings: {...storedData.settings, [field]: DEFAULT_SETTINGS[field]},
    });
  },
);

test.each(['{"version":1,"onboa', '', 'null', '[]'])(
  'the unparsable settings record %j loses no other record',
  async text => {
    const {phone, storedData} = await createPhoneWithUserData();
    phone.disk.records.set('settings', text);
    expect(await readUserDataAfterRestart(phone)).toEqual({
      ...storedData,
      settings: DEFAULT_SETTINGS,
    });
  },
);

test('an invalid latitude shows Onboarding instead of prayer times', async () => {
  const {phone} = await createPhoneWithUserData();
  editRecord(phone, 'settings', record => {
    record.lat = 910;
  });
  await phone.launch();
  expect(screen.getByText('Get started')).toBeOnTheScreen();
});

test('an invalid reading place loses no other reading place', async () => {
  const {phone, storedData} = await createPhoneWithUserData();
  editRecord(phone, 'reading', record => {
    record.places[0].verse = 9999;
  });
  const {readingPlaces} = await readUserDataAfterRestart(phone);
  expect(readingPlaces).toEqual([storedData.readingPlaces[1]]);
});
