import {screen} from '@testing-library/react-native';
import {settingsSchema} from '../../src/types/settings';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const DEFAULT_SETTINGS = settingsSchema.parse({});

function editRecord(phone, key: string, mutateRecord) {
  const record = JSON.parse(phone.disk.records.get(key));
  mutateRecord(record);
  phone.disk.records.set(key, JSON.stringify(record));
}

// An invalid elevation is looked up again.
test.each(
  Object.keys(DEFAULT_SETTINGS).filter(field => field !== 'placeElevationM'),
)('an invalid %s resets only that setting', async field => {
  const {phone, storedData} = await createPhoneWithUserData();
  editRecord(phone, 'settings', record => {
    record[field] = ['invalid'];
  });
  const {settings} = await readUserDataAfterRestart(phone);
  expect(settings).toEqual({
    ...storedData.settings,
    [field]: DEFAULT_SETTINGS[field],
  });
});

test.each(['{"version":1,"onboa', '', 'null', '[]'])(
  'the unparsable settings record %j loses no other record',
  async text => {
    const {phone, storedData} = await createPhoneWithUserData();
    phone.disk.records.set('settings', text);
    expect(await readUserDataAfterRestart(phone)).toEqual({
      ...storedData,
      settings: {...DEFAULT_SETTINGS, translation: 'saheeh'},
      // The calendar follows `settings.hijriAdjust`.
      hijriCalendar: {...storedData.hijriCalendar, hijriAdjust: 0},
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

test('an invalid last position does not lose the khatm', async () => {
  const {phone, storedData} = await createPhoneWithUserData();
  editRecord(phone, 'reading', record => {
    record.lastPosition.verseId = 9999;
  });
  const {reading} = await readUserDataAfterRestart(phone);
  expect(reading).toEqual({...storedData.reading, lastPosition: null});
});
