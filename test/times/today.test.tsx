import {act, screen, waitFor} from '@testing-library/react-native';
import * as appTextModule from '../../src/components/AppText';
import {createPhone, IN_LONDON} from '../support/phone';
import {launchApp} from './support';

afterEach(() => jest.restoreAllMocks());

async function launchToday() {
  const phone = createPhone({now: '2027-02-09T13:00:00Z'});
  await phone.launch();
  await screen.findByTestId('countdown');
  return phone;
}

async function waitForTick() {
  const getCountdownText = () => screen.getByTestId('countdown').props.children;
  const initialText = getCountdownText();
  await waitFor(() => expect(getCountdownText()).not.toBe(initialText));
}

test('a clock tick renders no text except the countdown', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const phone = await launchToday();
  // Restarting the minute keeps a slow launch from moving a minute boundary into the test.
  phone.clock.set(Date.parse('2027-02-09T13:00:00Z'));
  await act(async () => phone.lifecycle.foreground());
  // The navigator renders once more shortly after mounting.
  await waitForTick();

  renderText.mockClear();
  await waitForTick();
  const renderedIds = renderText.mock.calls.map(([props]) => props.testID);
  expect(new Set(renderedIds)).toEqual(new Set(['countdown']));
});

test('returning to the foreground reads the date, zone and clock format again', async () => {
  const {clock, lifecycle} = await launchToday();
  expect(screen.getByTestId('time-fajr')).toHaveTextContent('05:33');

  clock.set(Date.parse('2027-02-10T13:00:00Z'));
  clock.setTimeZone('Europe/Paris');
  clock.set24Hour(false);
  await act(async () => lifecycle.foreground());
  expect(screen.getByTestId('time-fajr')).toHaveTextContent('6:31 AM');
});

test('in Ramadan the fast card is first, and alarm warnings precede the toggles', async () => {
  await launchApp({now: '2027-02-09T13:00Z', switches: {exact: 'denied'}});
  const elements = screen.getAllByTestId(
    /^(prayer-fajr|alarm-banner|fast-card)$/,
  );
  expect(elements.map(({props}) => props.testID)).toEqual([
    'fast-card',
    'alarm-banner',
    'prayer-fajr',
  ]);
});

test.each([
  ['Iftar', '2027-02-09T16:00Z', 10],
  ['Suhoor ends', '2027-02-09T04:00Z', 0],
])(
  'the fast card has the only countdown to "%s"',
  async (label, now, suhoorMarginMin) => {
    await launchApp({now, settings: {...IN_LONDON, suhoorMarginMin}});
    expect(screen.getByTestId('fast-card')).toHaveTextContent(
      new RegExp(`${label} in01:`),
    );
    expect(screen.queryByTestId('next-prayer')).toBeNull();
  },
);

test.each([
  [{sound: 'silent'}, 'Silent alarm'],
  [{offsetMin: -10}, 'Alarm 10 min before'],
  [{sound: 'silent', offsetMin: 5}, 'Silent alarm 5 min after'],
])(
  'a Fajr alarm with %j is the only one labelled, as "%s"',
  async (change, expected) => {
    const {alarmSettings} = (await launchApp({})).services;
    await act(() =>
      alarmSettings.update({fajr: {...alarmSettings.get().fajr, ...change}}),
    );
    expect(screen.getByTestId(/^alarm-summary-/)).toHaveTextContent(expected);
  },
);
