import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter} from 'react-native';
import {pressElement} from '../support/interactions';
import {installNativeModules} from './nativeModules';

const LONDON = {latitude: 51.5074, longitude: -0.1278};
const START_TIME = Date.parse('2027-01-07T10:00:00Z');
const OVERPASS_RESPONSE = {
  elements: [
    {type: 'node', id: 1, lat: 51.51, lon: -0.13, tags: {name: 'An-Nur'}},
  ],
};

const nativeState = installNativeModules(LONDON);
const databaseDirectory = mkdtempSync(join(tmpdir(), 'fanous-'));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Stands in for the native networking module, so that no request leaves the process.
const fetchStandIn = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async () => new Response('', {status: 429}));

// With an empty Jest cache, the test transforms every library that the app imports.
jest.setTimeout(240_000);

beforeAll(() => {
  const getSystemTime = Date.now;
  const clockOffset = START_TIME - getSystemTime();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getSystemTime() + clockOffset);
  require('../../index');
  // WatermelonDB's Node driver creates its SQLite files in the working directory.
  jest.spyOn(process, 'cwd').mockReturnValue(databaseDirectory);
});

afterAll(() => rmSync(databaseDirectory, {recursive: true}));

function pressButton(name: string) {
  return pressElement(screen.findByRole('button', {name}));
}

test('index.js runs from a fresh install to the mosque map on the real device adapters', async () => {
  const [[appName, getRootComponent]] = registerComponent.mock.calls;
  expect(appName).toBe('Fanous');
  const Root = getRootComponent();
  render(<Root hasMapsKey />);

  await pressButton('Get started');
  await pressButton('Use my location');
  await pressButton('Continue');
  await pressButton('Allow notifications');
  expect(await screen.findByTestId('time-fajr')).toHaveTextContent(/\d\d:\d\d/);

  const alarmsPerWeek = 5 * 7;
  await waitFor(() =>
    expect(nativeState.triggers.size).toBeGreaterThanOrEqual(alarmsPerWeek),
  );

  await pressElement(screen.getByTestId('open-qibla'));
  await act(async () =>
    DeviceEventEmitter.emit('HeadingUpdated', {heading: 118, accuracy: 10}),
  );
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();

  await pressElement(screen.getByTestId('qibla-mosques'));
  await screen.findByText('Mosque search is unavailable right now');
  fetchStandIn.mockResolvedValueOnce(Response.json(OVERPASS_RESPONSE));
  await pressButton('Retry');
  expect(await screen.findByTestId('mosque-map')).toBeOnTheScreen();

  // The two searches are the only requests: NetInfo sends no reachability probe.
  const hosts = fetchStandIn.mock.calls.map(
    ([url]) => new URL(String(url)).host,
  );
  expect(hosts).toEqual(['overpass-api.de', 'overpass-api.de']);
});
