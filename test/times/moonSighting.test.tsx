import {act, screen, within} from '@testing-library/react-native';
import {IN_LONDON} from '../support/phone';
import {pressLabel, pressText} from '../support/interactions';
import {launchApp, openRamadanTab} from './support';

const WAKE_UP_TITLE = 'Wake up for Suhoor';
const EVENING_OF_29TH = '2027-03-09T20:00+05:00';

async function launchInKarachi(now: string, hijriAdjust = -1) {
  const app = await launchApp({
    now,
    zone: 'Asia/Karachi',
    settings: {
      ...IN_LONDON,
      lat: 24.8607,
      lng: 67.0011,
      placeName: 'Karachi',
      placeZone: 'Asia/Karachi',
      placeCountry: 'PK',
      hijriAdjust,
    },
  });
  await act(() => app.services.reminders.saveWakeUp(-45));
  return app;
}

function moveClock(phone, timestamp: string) {
  phone.clock.set(Date.parse(timestamp));
  return act(async () => phone.lifecycle.foreground());
}

test('the question appears at Iftar on the 29th', async () => {
  const {phone} = await launchInKarachi('2027-03-09T18:30+05:00');
  expect(screen.queryByTestId('eid-question')).toBeNull();
  await moveClock(phone, '2027-03-09T18:40+05:00');
  expect(screen.getByText('Is tomorrow Eid or a fast?')).toBeOnTheScreen();
});

describe('until the question is answered', () => {
  test("tomorrow's Suhoor and Iftar are on the card and in the calendar", async () => {
    await launchInKarachi(EVENING_OF_29TH);
    expect(screen.getByTestId('fast-card')).toHaveTextContent(
      /Day\s30.*05:21.*18:39/,
    );
    await openRamadanTab();
    expect(screen.getByTestId('calendar-day-30')).toHaveTextContent(
      /10 Mar.*05:21.*18:39/,
    );
  });

  test('the wake-up is scheduled days ahead, and says "if you are fasting today" on that day only', async () => {
    const {getPending} = await launchInKarachi('2027-03-08T12:00+05:00');
    expect((await getPending(WAKE_UP_TITLE)).map(({body}) => body)).toEqual([
      'Suhoor ends at 05:22 · Karachi',
      'Suhoor ends at 05:21 if you are fasting today · Karachi',
    ]);
  });

  test('ticking the thirtieth day answers it', async () => {
    await launchInKarachi('2027-03-10T19:00+05:00');
    await openRamadanTab();
    await pressLabel('Fasted on day 30');
    expect(screen.getByText('1 of 30 days fasted')).toBeOnTheScreen();
  });
});

describe.each([
  ['A fast', '30 Ramadan 1448', 30, ['Suhoor ends at 05:21 · Karachi']],
  ['Eid', '1 Shawwal 1448', 29, []],
])(
  'after the answer "%s"',
  (answer, expectedHijriDate, expectedRowCount, expectedBodies) => {
    test('the wake-up follows it', async () => {
      const {getPending} = await launchInKarachi(EVENING_OF_29TH);
      await pressText(answer);
      expect((await getPending(WAKE_UP_TITLE)).map(({body}) => body)).toEqual(
        expectedBodies,
      );
    });

    test(`the calendar has ${expectedRowCount} rows`, async () => {
      await launchInKarachi(EVENING_OF_29TH);
      await pressText(answer);
      await openRamadanTab();
      expect(screen.getAllByTestId(/^calendar-day-/)).toHaveLength(
        expectedRowCount,
      );
    });

    test(`the next day is ${expectedHijriDate}`, async () => {
      const {phone} = await launchInKarachi(EVENING_OF_29TH);
      await pressText(answer);
      await moveClock(phone, '2027-03-10T09:00+05:00');
      expect(screen.getByTestId('hijri-date')).toHaveTextContent(
        expectedHijriDate,
      );
    });
  },
);

test('the answer can be changed on Today', async () => {
  await launchInKarachi(EVENING_OF_29TH);
  await pressText('Eid');
  expect(screen.getByText(/Eid Mubarak/)).toBeOnTheScreen();
  await pressText('One more fast? Change it');
  expect(screen.getByText('Tomorrow’s fast · Day 30')).toBeOnTheScreen();
});

test("a finished Ramadan's length can be changed in the calendar", async () => {
  await launchInKarachi('2027-03-20T12:00+05:00');
  await openRamadanTab();
  await pressText('Last Ramadan');
  await pressText('30 days');
  expect(screen.getByTestId('calendar-day-30')).toHaveTextContent(/10 Mar/);
});

test('one tap on the eve starts Ramadan a day later, and Undo reverts it', async () => {
  const {getPending} = await launchInKarachi('2027-02-07T20:00+05:00', 0);
  const getFirstWakeUpId = async () => (await getPending(WAKE_UP_TITLE))[0].id;
  await pressText('Starts a day later here? Move it');
  expect(await getFirstWakeUpId()).toMatch(/2027-02-09$/);
  await pressText('Undo');
  expect(await getFirstWakeUpId()).toMatch(/2027-02-08$/);
});

test('a fast that falls outside a shifted month stays visible', async () => {
  const {services} = await launchInKarachi('2027-02-12T20:00+05:00', 0);
  await openRamadanTab();
  await pressLabel('Fasted on day 1');
  await act(() => services.settings.update({hijriAdjust: -1}));
  const row = within(screen.getByTestId('calendar-outside'));
  expect(row.getByLabelText(/^Fasted on Mon,? 8 Feb/)).toBeChecked();
  expect(screen.getByLabelText('Fasted on day 1')).not.toBeChecked();
});
