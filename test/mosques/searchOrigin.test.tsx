import {screen} from '@testing-library/react-native';
import {createLocationSwitches, LONDON, PARIS} from '../location/fixtures';
import {pressText} from '../support/interactions';
import {
  GPS_SOURCE,
  HOUR_MS,
  openScreen,
  selectCity,
} from '../qibla/screenHelpers';

const DEVICE_POSITION = {lat: 51.55123, lng: -0.07123};
const AT_DEVICE_POSITION = createLocationSwitches(DEVICE_POSITION);
const LISTED_CAIRO = {lat: 30.0626, lng: 31.2497};
const LISTED_LONDON = {lat: 51.5085, lng: -0.1257};

describe('with a GPS location', () => {
  const options = {switches: AT_DEVICE_POSITION, settings: GPS_SOURCE};

  test('searches once, around the current position', async () => {
    const {requests} = await openScreen('Mosques', options);
    expect(requests).toEqual([DEVICE_POSITION]);
  });

  test('searches again after travel', async () => {
    const {requests, leaveAndReturn} = await openScreen('Mosques', options);
    await leaveAndReturn(createLocationSwitches(PARIS), HOUR_MS);
    expect(requests).toEqual([DEVICE_POSITION, PARIS]);
  });

  test('does not search again for a fix 20 m from the last', async () => {
    const {requests, leaveAndReturn} = await openScreen('Mosques', options);
    await leaveAndReturn({place: '51.55141,-0.07123'}, HOUR_MS);
    expect(requests).toEqual([DEVICE_POSITION]);
  });

  test('does not call an outdated fix current', async () => {
    const {leaveAndReturn} = await openScreen('Mosques', options);
    await leaveAndReturn({location: 'timeout'}, HOUR_MS);
    expect(screen.getByTestId('origin')).toHaveTextContent(
      /Your last position/,
    );
  });

  test('Retry searches around a new fix', async () => {
    const {requests, setSwitches} = await openScreen('Mosques', {
      ...options,
      switches: {...AT_DEVICE_POSITION, mosques: 'refused'},
    });
    await setSwitches(createLocationSwitches(PARIS));
    await pressText('Retry');
    expect(requests).toEqual([DEVICE_POSITION, PARIS]);
  });

  test('searches around a current fix if the next one is slow', async () => {
    const {navigate, setSwitches} = await openScreen('Qibla', options);
    await setSwitches({location: 'slow'});
    await navigate('Mosques');
    expect(
      await screen.findByText('Central Mosque', {}, {timeout: 5000}),
    ).toBeOnTheScreen();
  });

  test('offers the saved location before the first fix', async () => {
    const {requests} = await openScreen('Mosques', {
      ...options,
      switches: {location: 'slow'},
    });
    await pressText('Search near London');
    expect(requests).toEqual([LONDON]);
  });

  test('shows the offline message before the first fix', async () => {
    await openScreen('Mosques', {
      ...options,
      switches: {location: 'slow', mosques: 'offline'},
    });
    expect(
      screen.getByText('Mosque search needs a connection'),
    ).toBeOnTheScreen();
  });

  test('selecting another city moves the search and not the prayer times', async () => {
    const {requests, services} = await openScreen('Mosques', options);
    const settingsBefore = services.settings.get();
    await pressText('Change location');
    await selectCity('Cairo');
    expect(requests).toEqual([DEVICE_POSITION, LISTED_CAIRO]);
    expect(services.settings.get()).toBe(settingsBefore);
  });

  test('persists neither the position nor the results', async () => {
    const {phone} = await openScreen('Mosques', options);
    await phone.saved();
    expect([...phone.disk.records.values()].join()).not.toMatch(
      /51\.55|Central/,
    );
  });

  test.each([
    ['off', /switched off.*from London/],
    ['timeout', /in time.*from London/],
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

  test('searches only after a location is entered, even the saved one', async () => {
    const {requests} = await openScreen('Mosques', {
      ...options,
      settings: {...GPS_SOURCE, ...LISTED_LONDON},
    });
    expect(requests).toEqual([]);
    await pressText('Enter a location');
    await selectCity('London');
    expect(requests).toEqual([LISTED_LONDON]);
  });

  test('selecting the same city leaves the prompt a second time', async () => {
    await openScreen('Mosques', options);
    await pressText('Enter a location');
    await selectCity('London');
    await pressText('Use my position');
    await pressText('Enter a location');
    await selectCity('London');
    expect(screen.getByText('Central Mosque')).toBeOnTheScreen();
  });

  test('searches once the permission is granted in the system settings', async () => {
    const {requests, leaveAndReturn} = await openScreen('Mosques', options);
    await leaveAndReturn(AT_DEVICE_POSITION);
    expect(requests).toEqual([DEVICE_POSITION]);
  });

  test('a return to the app neither prompts again nor searches', async () => {
    const {phone, requests, leaveAndReturn} = await openScreen(
      'Mosques',
      options,
    );
    await leaveAndReturn(options.switches);
    expect(phone.location.getRequestCount()).toBe(1);
    expect(requests).toEqual([]);
  });

  test('offers the saved location', async () => {
    const {requests} = await openScreen('Mosques', options);
    await pressText('Search near London');
    expect(requests).toEqual([LONDON]);
  });
});
