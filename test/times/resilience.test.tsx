import {screen} from '@testing-library/react-native';
import {createPhone, IN_LONDON} from '../support/phone';
import {pressTestId, pressText} from '../support/interactions';
import {executeSql, launchApp, openRamadanTab} from './support';

afterEach(() => jest.restoreAllMocks());

async function launchWithoutTable(table: string) {
  const phone = createPhone({now: '2027-02-09T13:00Z'});
  await phone.start();
  await phone.kill();
  executeSql(phone, `DROP TABLE ${table}`);
  return launchApp({}, phone);
}

describe.each(['reminders', 'fast_logs'])(
  'with the %s table unreadable',
  table => {
    test('prayer alarms are scheduled', async () => {
      const {getPending} = await launchWithoutTable(table);
      expect(await getPending('Maghrib')).toHaveLength(7);
    });

    test('Today and the calendar show their times', async () => {
      await launchWithoutTable(table);
      expect(screen.getByTestId('fast-iftar')).toHaveTextContent('17:08');
      await openRamadanTab();
      expect(screen.getByTestId('calendar-today')).toHaveTextContent(
        /05:23.*17:08/,
      );
    });
  },
);

test('the calendar says that the fast log is unreadable, and offers no tick', async () => {
  await launchWithoutTable('fast_logs');
  await openRamadanTab();
  expect(
    await screen.findByText(/record of fasts could not be read/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Fasted on day 1')).toBeDisabled();
});

test('"Wake me" says that it was not saved while the reminders are unreadable', async () => {
  await launchWithoutTable('reminders');
  await pressTestId('wake-me');
  await pressText('Save');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

describe.each(['GMT+05:30', 'Asia/Atlantis'])('in the zone %s', zone => {
  function launchInDelhi() {
    if (zone === 'Asia/Atlantis') {
      jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
    }
    return launchApp({
      zone,
      now: '2027-02-09T06:00Z',
      settings: {
        ...IN_LONDON,
        lat: 28.61,
        lng: 77.21,
        placeZone: 'Asia/Kolkata',
        placeCountry: 'IN',
      },
    });
  }

  test("Today and the alarms use the phone's offset", async () => {
    const {getPending} = await launchInDelhi();
    expect(screen.getByTestId('time-maghrib')).toHaveTextContent('18:07');
    expect((await getPending('Maghrib'))[0].at).toBe(
      Date.parse('2027-02-09T18:07+05:30'),
    );
  });

  test('the other screens that show times open', async () => {
    const {navigate} = await launchInDelhi();
    for (const [route, params, testId] of [
      ['Tabs', {screen: 'Ramadan'}, 'calendar-today'],
      ['Settings', undefined, 'suhoor-preview'],
      ['Method', undefined, 'mosque-match'],
      ['AlarmSettings', {prayer: 'fajr'}, 'next-occurrence'],
      ['ReminderForm', undefined, 'reminder-title'],
    ]) {
      await navigate(route, params);
      expect(await screen.findByTestId(testId)).toBeOnTheScreen();
    }
  });
});
