import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressText} from '../support/interactions';
import {GPS_SOURCE, HOUR_MS, openScreen, selectCity} from './screenHelpers';

test('without a compass, shows the magnetic bearing', async () => {
  await openScreen('Qibla', {switches: {compass: 'none'}});
  expect(screen.getByText(/magnetic compass.* 118°/)).toBeOnTheScreen();
});

test('shows the needle when a late first reading arrives', async () => {
  const {setSwitches} = await openScreen('Qibla', {
    switches: {compass: 'none'},
  });
  await setSwitches({});
  expect(screen.getByTestId('qibla-needle')).toBeOnTheScreen();
});

test('shows the calibration hint only while accuracy is low', async () => {
  const {setSwitches} = await openScreen('Qibla', {switches: {compass: 'low'}});
  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  await setSwitches({});
  expect(screen.queryByText(/figure of eight/)).toBeNull();
});

test('sends no mosque search', async () => {
  const {requests} = await openScreen('Qibla');
  expect(requests).toEqual([]);
});

describe('the sensor', () => {
  test('pauses while the app is in the background', async () => {
    const {phone} = await openScreen('Qibla');
    await act(async () => phone.lifecycle.background());
    expect(phone.compass.isRunning()).toBe(false);
    await act(async () => phone.lifecycle.foreground());
    expect(phone.compass.isRunning()).toBe(true);
  });

  test('stays off while another screen is focused', async () => {
    const {phone, navigate} = await openScreen('Qibla');
    await navigate('Mosques');
    await act(async () => phone.lifecycle.foreground());
    expect(phone.compass.isRunning()).toBe(false);
  });

  test('stops on Back, also after a repeated foreground event', async () => {
    const {phone} = await openScreen('Qibla');
    await act(async () => phone.lifecycle.foreground());
    await act(async () => fireEvent.press(screen.getByLabelText('Back')));
    expect(phone.compass.isRunning()).toBe(false);
  });
});

describe('saved north of the Kaaba, with the device south of it', () => {
  const settings = {lat: 21.43, lng: 39.8262, placeName: 'Makkah'};
  const switches = {place: '21.415,39.8262'};

  test('a GPS location follows the device without a prompt', async () => {
    const {phone} = await openScreen('Qibla', {
      switches,
      settings: {...settings, locationSource: 'gps'},
    });
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('0°');
    expect(phone.location.getRequestCount()).toBe(0);
  });

  test('a manual location shows no bearing until the position is known', async () => {
    await openScreen('Qibla', {switches, settings});
    expect(screen.queryByTestId('qibla-bearing')).toBeNull();
    await pressText('Use my position');
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('0°');
  });

  test('the user can confirm the saved location', async () => {
    await openScreen('Qibla', {switches, settings});
    await pressText('Show the Qibla for Makkah');
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('180°');
  });

  test('an outdated fix shows no bearing', async () => {
    const {leaveAndReturn} = await openScreen('Qibla', {
      switches,
      settings: {...settings, ...GPS_SOURCE},
    });
    await leaveAndReturn({...switches, location: 'timeout'}, HOUR_MS);
    expect(screen.getByText('Your exact position is needed')).toBeOnTheScreen();
  });

  test('a failed position request names the cause', async () => {
    await openScreen('Qibla', {switches: {location: 'denied'}, settings});
    await pressText('Use my position');
    expect(
      await screen.findByText(/not allowed to use your position/),
    ).toBeOnTheScreen();
  });
});

test('a confirmation for Jeddah does not hold for Mecca', async () => {
  await openScreen('Qibla', {
    settings: {lat: 21.4901, lng: 39.1862, placeName: 'Jeddah'},
  });
  await pressText('Show the Qibla for Jeddah');
  await pressText('Change location');
  await selectCity('Mecca');
  expect(screen.getByText('Show the Qibla for Mecca')).toBeOnTheScreen();
});

test('a location saved at the Kaaba does not claim that the user is still there', async () => {
  await openScreen('Qibla', {
    settings: {lat: 21.4225, lng: 39.8262, ...GPS_SOURCE},
  });
  expect(screen.getByText('Your exact position is needed')).toBeOnTheScreen();
});
