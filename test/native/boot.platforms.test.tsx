/** Runs index.js on the real device adapters. Each test starts from a fresh install and onboards. */
import {readdirSync} from 'node:fs';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter} from 'react-native';
import {pressButton, pressTestId} from '../support/interactions';
import {installNativeModules} from './nativeModules';

const START_TIME = Date.parse('2027-01-07T10:00:00Z');
const ALARMS_PER_WEEK = 35;
const OVERPASS_RESPONSE = {
  elements: [
    {type: 'node', id: 1, lat: 51.51, lon: -0.13, tags: {name: 'An-Nur'}},
  ],
};

const nativeState = installNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Stands in for the native networking module, so that no request leaves the process.
const fetchStandIn = jest.spyOn(globalThis, 'fetch');

// With an empty Jest cache, the first test transforms every library that the app imports.
jest.setTimeout(240_000);

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete');
  await screen.findByText('Get started');
}

async function renderRoot() {
  const [[, getRootComponent]] = registerComponent.mock.calls;
  const Root = getRootComponent();
  render(<Root hasMapsKey />);
  await act(async () => {});
}

beforeAll(() => {
  const getSystemTime = Date.now;
  const clockOffset = START_TIME - getSystemTime();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getSystemTime() + clockOffset);
  require('../../index');
  // WatermelonDB's Node driver creates its SQLite files in the working directory.
  jest
    .spyOn(process, 'cwd')
    .mockReturnValue(nativeState.files.databaseDirectory);
});

beforeEach(async () => {
  fetchStandIn
    .mockReset()
    .mockImplementation(async () => Response.json(OVERPASS_RESPONSE));
  await renderRoot();
  await pressButton('Get started');
  await pressButton('Use my location');
  await pressButton('Continue');
  await pressButton('Allow notifications');
  await screen.findByTestId('time-fajr');
});

afterEach(async () => {
  await renderRoot();
  await pressButton('Settings');
  await deleteAllData();
});

test('the app is registered under its name', () => {
  expect(registerComponent).toHaveBeenCalledWith('Fanous', expect.anything());
});

test('Today shows the prayer times of the GPS fix', () => {
  expect(screen.getByTestId('time-fajr')).toHaveTextContent('06:02');
});

test('a week of alarms reaches Notifee’s native module', async () => {
  await waitFor(() =>
    expect(nativeState.triggers.size).toBeGreaterThanOrEqual(ALARMS_PER_WEEK),
  );
});

test('the reader shows text from the app’s assets', async () => {
  await pressTestId('tab-quran');
  await pressTestId('surah-1');
  expect(await screen.findByTestId('verse-1-1')).toHaveTextContent(
    /In the name of Allāh/,
  );
});

test('a compass event confirms the Qibla', async () => {
  await pressTestId('open-qibla');
  await act(async () =>
    DeviceEventEmitter.emit('HeadingUpdated', {heading: 118, accuracy: 3}),
  );
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
});

test('Retry after a refused mosque search shows the map', async () => {
  // The refusal is written to the device's log.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  fetchStandIn.mockResolvedValueOnce(new Response('', {status: 429}));
  await pressTestId('open-mosques');
  await screen.findByText('Mosque search is unavailable right now');
  await pressButton('Retry');
  expect(await screen.findByTestId('mosque-map')).toBeOnTheScreen();
});

test('the mosque search is the only request', async () => {
  await pressTestId('open-mosques');
  await screen.findByTestId('mosque-map');
  const hosts = fetchStandIn.mock.calls.map(
    ([url]) => new URL(String(url)).host,
  );
  expect(hosts).toEqual(['overpass-api.de']);
});

test('a saved backup restores the location after all data is deleted', async () => {
  const {files} = nativeState;
  files.pickerResult = {};
  await pressButton('Settings');
  await pressButton(/^Save a backup/);
  await screen.findByText('Backup saved');
  await deleteAllData();

  files.pickerResult = {
    name: readdirSync(files.sharedDirectory)[0],
    size: null,
  };
  await pressButton('Restore a backup');
  await pressButton('Restore');
  expect(await screen.findByTestId('time-fajr')).toHaveTextContent('06:02');
});
