import {createPhone} from '../support/phone';
import {
  BIRMINGHAM,
  createLocationSwitches,
  LONDON,
  MAKKAH,
  PARIS,
} from './fixtures';

const KM_PER_DEGREE = 111.195;

const offsetNorth = ({lat, lng}, distanceKm) => ({
  lat: lat + distanceKm / KM_PER_DEGREE,
  lng,
});

/** Starts the services with London as the saved location. */
async function startServices(phone = createPhone()) {
  const {services} = await phone.start();
  async function checkAt(coordinates) {
    phone.switches.set(createLocationSwitches(coordinates));
    await services.deviceLocation.refreshFix();
    return services.savedLocation.pendingChange.get();
  }
  return {...services, phone, checkAt};
}

test('a move of 24.9 km is not offered', async () => {
  const {checkAt} = await startServices();
  expect(await checkAt(offsetNorth(LONDON, 24.9))).toBeNull();
});

test('a move of 25.1 km is offered', async () => {
  const {checkAt} = await startServices();
  expect((await checkAt(offsetNorth(LONDON, 25.1))).distanceM).toBeCloseTo(
    25_100,
    -1,
  );
});

test('an offer does not change the saved location', async () => {
  const {checkAt, settings} = await startServices();
  await checkAt(BIRMINGHAM);
  expect(settings.get()).toMatchObject(LONDON);
});

test('the check never requests the permission', async () => {
  const {phone, deviceLocation} = await startServices();
  await deviceLocation.refreshFix();
  expect(phone.location.getRequestCount()).toBe(0);
});

test.each(['denied', 'off', 'timeout'])(
  'nothing is offered after the error %p',
  async location => {
    const {savedLocation, deviceLocation} = await startServices(
      createPhone({switches: {...createLocationSwitches(PARIS), location}}),
    );
    await deviceLocation.refreshFix();
    expect(savedLocation.pendingChange.get()).toBeNull();
  },
);

test('an accepted offer is saved across a restart', async () => {
  const {phone, checkAt, savedLocation} = await startServices();
  await checkAt(BIRMINGHAM);
  await savedLocation.acceptChange();
  await phone.saved();

  const {settings} = await startServices(phone);
  expect(settings.get()).toMatchObject({
    ...BIRMINGHAM,
    placeName: 'Birmingham',
    locationSource: 'gps',
  });
});

describe('after "Not now" in Birmingham and a restart', () => {
  async function dismissAndRestart() {
    const {phone, checkAt, savedLocation} = await startServices();
    await checkAt(BIRMINGHAM);
    savedLocation.dismissChange();
    await phone.saved();
    return startServices(phone);
  }

  test('nearby locations are not offered', async () => {
    const {checkAt} = await dismissAndRestart();
    expect(await checkAt(offsetNorth(BIRMINGHAM, 10))).toBeNull();
  });

  test('a further move is offered', async () => {
    const {checkAt} = await dismissAndRestart();
    expect(await checkAt(PARIS)).toMatchObject({coordinates: PARIS});
  });

  test('the next trip from London to Birmingham is offered', async () => {
    const {checkAt} = await dismissAndRestart();
    await checkAt(LONDON);
    expect(await checkAt(BIRMINGHAM)).toMatchObject({coordinates: BIRMINGHAM});
  });
});

test('selecting a distant city does not trigger an offer', async () => {
  const {checkAt, savedLocation, geocoder} = await startServices();
  await checkAt(LONDON);
  await savedLocation.saveLocation(
    await geocoder.resolveLocation(MAKKAH, 'manual'),
  );
  expect(await checkAt(LONDON)).toBeNull();
});

test('a dismissal stored in record format 1 suppresses the offer', async () => {
  const phone = createPhone();
  phone.disk.records.set(
    'dismissedLocation',
    '{"version":1,"coordinates":{"lat":52.4862,"lng":-1.8904}}',
  );
  const {checkAt} = await startServices(phone);
  expect(await checkAt(BIRMINGHAM)).toBeNull();
});

test('an offer stays, with a notice, if the city table cannot be read', async () => {
  const {services} = await createPhone({
    switches: createLocationSwitches(PARIS),
  }).start(() => ({
    readAsset: () => Promise.reject(new Error('ENOENT')),
  }));
  await services.deviceLocation.refreshFix();
  await services.savedLocation.acceptChange();
  expect(services.notices.get().text).toBe('Could not update your location.');
  expect(services.savedLocation.pendingChange.get()).not.toBeNull();
});
