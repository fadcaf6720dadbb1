import {screen} from '@testing-library/react-native';
import {createPhone} from '../support/phone';
import {createLocationSwitches, PARIS} from './fixtures';

/** Names of the assets that were evaluated or read. An import-time access fails, because this is not yet initialized. */
const mockAccessedAssets = new Set();

function mockTrackAsset(name) {
  mockAccessedAssets.add(name);
  return new Proxy(jest.requireActual(`../../src/assets/${name}.json`), {
    get(asset, key) {
      mockAccessedAssets.add(name);
      return asset[key];
    },
  });
}

jest.mock('../../src/assets/cities/cities.json', () =>
  mockTrackAsset('cities/cities'),
);
jest.mock('../../src/assets/quran/arabic.json', () =>
  mockTrackAsset('quran/arabic'),
);
jest.mock('../../src/assets/quran/itani.json', () =>
  mockTrackAsset('quran/itani'),
);
jest.mock('../../src/assets/quran/pickthall.json', () =>
  mockTrackAsset('quran/pickthall'),
);
jest.mock('../../src/assets/quran/plain.json', () =>
  mockTrackAsset('quran/plain'),
);
jest.mock('../../src/assets/quran/standard.json', () =>
  mockTrackAsset('quran/standard'),
);

test('a later launch shows Today and the 25 km offer without the Quran text or the city table', async () => {
  const phone = createPhone({switches: createLocationSwitches(PARIS)});
  const {services} = await phone.start();
  await services.prepareReader(1);
  // The first launch seeds the Quran, which also proves that accesses are tracked.
  expect(mockAccessedAssets).toContain('quran/arabic');
  expect(mockAccessedAssets).not.toContain('cities/cities');
  mockAccessedAssets.clear();

  await phone.launch();

  expect(screen.getByTestId('time-fajr')).toBeOnTheScreen();
  expect(await screen.findByTestId('location-change-offer')).toBeOnTheScreen();
  expect([...mockAccessedAssets]).toEqual([]);
});
