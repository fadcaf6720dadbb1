import {waitFor} from '@testing-library/react-native';
import {createPhone, IN_LONDON} from '../support/phone';
import {BANDUNG, createLocationSwitches, MID_ATLANTIC} from './fixtures';

const BANDUNG_ELEVATION_M = 714;

/** Creates a phone whose settings are in storage format 1, which has no elevation. */
function createFormat1Phone(coordinates) {
  const phone = createPhone();
  const settings = {...IN_LONDON, ...coordinates, placeElevationM: undefined};
  phone.disk.records.set('settings', JSON.stringify({version: 1, ...settings}));
  return phone;
}

async function startAndBackfill(phone) {
  const {settings} = (await phone.start()).services;
  await waitFor(() => expect(settings.get().placeElevationM).not.toBeNull());
  await phone.saved();
  return settings.get();
}

test('a format 1 location gains its elevation and keeps its other fields', async () => {
  expect(await startAndBackfill(createFormat1Phone(BANDUNG))).toMatchObject({
    ...IN_LONDON,
    ...BANDUNG,
    placeElevationM: BANDUNG_ELEVATION_M,
  });
});

test.each([
  ['a city', BANDUNG],
  ['a remote location', MID_ATLANTIC],
])('two launches in %s read the city table once', async (_, coordinates) => {
  const phone = createFormat1Phone(coordinates);
  await startAndBackfill(phone);
  await startAndBackfill(phone);
  expect(phone.disk.assetReads).toEqual(['cities/table.json']);
});

test('a fresh install reads no city data', async () => {
  const phone = createPhone({settings: null});
  await phone.start();
  expect(phone.disk.assetReads).toEqual([]);
});

test('a failed lookup is repeated at the next launch', async () => {
  const phone = createFormat1Phone(BANDUNG);
  await phone.start(() => ({
    readAsset: () => Promise.reject(new Error('EIO')),
  }));
  await phone.saved();
  expect((await startAndBackfill(phone)).placeElevationM).toBe(
    BANDUNG_ELEVATION_M,
  );
});

test('a slow lookup does not overwrite the elevation of a newer location', async () => {
  let releaseRead;
  const readGate = new Promise(resolve => (releaseRead = resolve));
  const {services} = await createFormat1Phone(BANDUNG).start(({readAsset}) => ({
    readAsset: path => readGate.then(() => readAsset(path)),
  }));
  await services.savedLocation.saveLocation(IN_LONDON);
  releaseRead();
  await new Promise(setImmediate);
  expect(services.settings.get().placeElevationM).toBe(
    IN_LONDON.placeElevationM,
  );
});

test('an accepted update offer saves the elevation', async () => {
  const {services} = await createPhone({
    switches: createLocationSwitches(BANDUNG),
  }).start();
  await services.deviceLocation.refreshFix();
  await services.savedLocation.acceptChange();
  expect(services.settings.get().placeElevationM).toBe(BANDUNG_ELEVATION_M);
});
