import {act, fireEvent, screen} from '@testing-library/react-native';
import {enterText, pressElement} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';
import {createLocationSwitches, MAKKAH, PARIS} from './fixtures';

async function pressLabels(...labels) {
  for (const label of labels) {
    await pressElement(screen.findByText(label));
  }
}

describe('onboarding', () => {
  test('saves Muslim World League and Shafi by default, even where the country has a method', async () => {
    const phone = createPhone({
      settings: null,
      switches: createLocationSwitches(MAKKAH),
    });
    const {services} = await phone.launch();
    await pressLabels('Get started', 'Use my location', 'Continue', 'Not now');
    expect(services.settings.get()).toMatchObject({
      ...MAKKAH,
      onboarded: true,
      locationSource: 'gps',
      method: 'MuslimWorldLeague',
      asrSchool: 'shafi',
    });
  });

  test('saves the selected method and Asr school', async () => {
    const phone = createPhone({
      settings: null,
      switches: createLocationSwitches(MAKKAH),
    });
    const {services} = await phone.launch();
    await pressLabels(
      'Get started',
      'Use my location',
      'Umm al-Qura, Makkah',
      'Hanafi',
      'Continue',
      'Not now',
    );
    expect(services.settings.get()).toMatchObject({
      method: 'UmmAlQura',
      asrSchool: 'hanafi',
    });
  });

  test('reaches Today when the notification permission is denied', async () => {
    await createPhone({
      settings: null,
      switches: {notifications: 'denied'},
    }).launch();
    await pressLabels(
      'Get started',
      'Use my location',
      'Continue',
      'Allow notifications',
    );
    expect(await screen.findByTestId('time-fajr')).toBeOnTheScreen();
  });

  test.each([
    ['denied', /not allowed to use your location/],
    ['off', /switched off/],
    ['timeout', /could not find its location in time/],
  ])(
    'opens manual entry with the cause after the error %p',
    async (location, expectedMessage) => {
      await createPhone({settings: null, switches: {location}}).launch();
      await pressLabels('Get started', 'Use my location');
      expect(screen.getByTestId('city-search')).toBeOnTheScreen();
      expect(screen.getByTestId('location-error')).toHaveTextContent(
        expectedMessage,
      );
    },
  );

  test('keeps the other settings when it replaces a corrupt location', async () => {
    const otherSettings = {
      method: 'Karachi',
      asrSchool: 'hanafi',
      hijriAdjust: -1,
    };
    const phone = createPhone({
      settings: {...IN_LONDON, ...otherSettings, lat: 'corrupt'},
    });
    const {services} = await phone.launch();
    await pressLabels('Get started', 'Use my location', 'Continue', 'Not now');
    expect(services.settings.get()).toMatchObject({
      ...IN_LONDON,
      ...otherSettings,
    });
  });
});

describe('Location', () => {
  test('"Use my location" saves the device location', async () => {
    const {services, navigate} = await createPhone({
      switches: createLocationSwitches(PARIS),
    }).launch();
    await navigate('Location');
    await pressLabels('Use my location');
    expect(services.settings.get()).toMatchObject({
      ...PARIS,
      placeName: 'Paris',
      locationSource: 'gps',
    });
  });

  test('a selected city is saved with its elevation', async () => {
    const {services, navigate} = await createPhone().launch();
    await navigate('Location');
    await enterText(screen.getByTestId('city-search'), 'bandung');
    await pressLabels('Bandung');
    expect(services.settings.get().placeElevationM).toBe(714);
  });

  test('reads no city data until the user types', async () => {
    const phone = createPhone();
    await (await phone.launch()).navigate('Location');
    expect(phone.disk.assetReads.join()).not.toMatch(/cities/);
  });

  test('a late GPS result does not overwrite a selected city', async () => {
    let resolveRequest;
    const {services, navigate} = await createPhone().launch(({location}) => ({
      location: {
        ...location,
        requestLocation: () =>
          new Promise(resolve => (resolveRequest = resolve)),
      },
    }));
    await navigate('Location');
    fireEvent.press(screen.getByText('Use my location'));
    await enterText(screen.getByTestId('city-search'), 'makkah');
    await pressLabels('Mecca');
    await act(async () => resolveRequest(PARIS));
    expect(services.settings.get().placeName).toBe('Mecca');
  });

  test('a failed write is reported instead of the confirmation', async () => {
    const phone = createPhone({switches: createLocationSwitches(PARIS)});
    const {navigate} = await phone.launch();
    await navigate('Location');
    phone.disk.full = true;
    await pressLabels('Use my location');
    await phone.saved();
    expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
  });
});

test('About shows the URL of a link that no app can open', async () => {
  const {navigate} = await createPhone().launch(() => ({
    openUrl: () => Promise.reject(new Error('No handler for URL')),
  }));
  await navigate('About');
  await pressLabels('tanzil.net');
  expect(screen.getByTestId('notice')).toHaveTextContent(
    /https:\/\/tanzil\.net/,
  );
});
