import {act, screen} from '@testing-library/react-native';
import {openScreen, pressText} from '../qibla/screenHelpers';

const LONDON = {lat: 51.5074, lng: -0.1278};
const CAIRO = {lat: 30.0444, lng: 31.2357};
const DEVICE_POSITION = {lat: 51.55123, lng: -0.07123};
const AT_DEVICE_POSITION = {place: '51.55123,-0.07123'};
const GPS_SOURCE = {locationSource: 'gps'};

test('a row shows the name, address and distance', async () => {
  await openScreen('Mosques');
  expect(screen.getAllByTestId('mosque')[0]).toHaveTextContent(
    /Central Mosque12 Market Street.*430 m/,
  );
});

test('labels a mosque without a name', async () => {
  await openScreen('Mosques');
  expect(screen.getByText('Unnamed mosque')).toBeOnTheScreen();
});

test('names the recipients of the location', async () => {
  await openScreen('Mosques');
  expect(screen.getByText(/about 100 m.*Overpass/)).toBeOnTheScreen();
  expect(screen.getByText(/from Google/)).toBeOnTheScreen();
});

test('shows only the list in a build without a Maps key', async () => {
  await openScreen('Mosques', {device: {useIsMapAvailable: () => false}});
  expect(screen.getByText('Central Mosque')).toBeOnTheScreen();
  expect(screen.queryByTestId('mosque-map')).toBeNull();
  expect(screen.queryByText(/Google/)).toBeNull();
});

test('repeats a failed search only on Retry', async () => {
  const {phone, requests} = await openScreen('Mosques', {
    switches: {mosques: 'refused'},
  });
  await act(async () => phone.lifecycle.foreground());
  expect(requests).toHaveLength(1);
  await pressText('Retry');
  expect(requests).toHaveLength(2);
});

test('shows a notice when no app handles the directions URL', async () => {
  const openUrl = () => Promise.reject(new Error('No Activity found'));
  await openScreen('Mosques', {device: {openUrl}});
  await pressText('Central Mosque');
  expect(
    await screen.findByText('No maps app could open the directions.'),
  ).toBeOnTheScreen();
});

test('ignores a late response for the previous location', async () => {
  const resolvers = [];
  const find = () => new Promise(resolve => resolvers.push(resolve));
  const {services} = await openScreen('Mosques', {
    device: {mosqueSearch: {find}},
  });
  await act(() => services.settings.update(CAIRO));
  const [resolveLondon, resolveCairo] = resolvers;

  const mosque = {...CAIRO, placeId: 'way/1', name: 'Al-Azhar', distanceM: 90};
  await act(async () => resolveCairo([mosque]));
  await act(async () => resolveLondon([]));
  expect(screen.getByText('Al-Azhar')).toBeOnTheScreen();
});

describe('with a GPS location', () => {
  const options = {switches: AT_DEVICE_POSITION, settings: GPS_SOURCE};

  test('searches once, around the current position', async () => {
    const {requests} = await openScreen('Mosques', options);
    expect(requests).toEqual([DEVICE_POSITION]);
  });

  test('persists neither the position nor the results', async () => {
    const {phone} = await openScreen('Mosques', options);
    await phone.saved();
    expect([...phone.disk.records.values()].join()).not.toMatch(
      /51\.55|Central/,
    );
  });

  test.each([
    ['off', /switched off.*saved location/],
    ['timeout', /in time.*saved location/],
  ])(
    'falls back to the saved location on "%s"',
    async (location, expectedText) => {
      const {requests} = await openScreen('Mosques', {
        switches: {location},
        settings: GPS_SOURCE,
      });
      expect(requests).toEqual([LONDON]);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test('with a manual location, uses the current position only on request', async () => {
  const {requests} = await openScreen('Mosques', {
    switches: AT_DEVICE_POSITION,
  });
  expect(requests).toEqual([LONDON]);
  await pressText('Use my position');
  expect(requests).toEqual([LONDON, DEVICE_POSITION]);
});

describe('with the location permission denied', () => {
  const options = {switches: {location: 'denied'}, settings: GPS_SOURCE};

  test('searches only after a manual location is entered', async () => {
    const {requests, services} = await openScreen('Mosques', options);
    expect(screen.getByText('Enter your location manually')).toBeOnTheScreen();
    await act(() =>
      services.settings.update({...CAIRO, locationSource: 'manual'}),
    );
    expect(requests).toEqual([CAIRO]);
  });

  test('offers the saved location', async () => {
    const {requests} = await openScreen('Mosques', options);
    await pressText('Search near London');
    expect(requests).toEqual([LONDON]);
  });
});
