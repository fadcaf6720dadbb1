import {getDeviceOrigin} from '../../src/domain/location/origin';
import {createPhone} from '../support/phone';
import {JAKARTA, LONDON, PARIS} from './fixtures';

const MINUTE_MS = 60_000;

/** Starts the services with London saved, and a provider whose attempts the test resolves by index. */
async function startServices() {
  const phone = createPhone();
  const resolvers = [];
  const startAttempt = () => new Promise(resolve => resolvers.push(resolve));
  const {services} = await phone.start(() => ({
    location: {
      requestLocation: startAttempt,
      getLocationWithoutPrompt: startAttempt,
    },
  }));
  const {deviceLocation, settings} = services;
  async function resolveAttempt(index, result) {
    resolvers.at(index)(result);
    await new Promise(setImmediate);
  }
  return {
    ...deviceLocation,
    phone,
    resolvers,
    resolveAttempt,
    getOrigin: () => getDeviceOrigin(deviceLocation.get(), settings.get()),
    /** Returns to the foreground after `elapsedMs`, where the attempt gives `result`. */
    async returnToApp(result, elapsedMs = 0) {
      phone.clock.set(phone.clock.now() + elapsedMs);
      phone.lifecycle.foreground();
      await resolveAttempt(-1, result);
    },
  };
}

test('a background task does not read the location', async () => {
  expect((await startServices()).resolvers).toEqual([]);
});

test('closed services do not read the location', async () => {
  const {phone, resolvers} = await startServices();
  await phone.kill();
  phone.lifecycle.foreground();
  expect(resolvers).toEqual([]);
});

test('the origin is the saved location while the first fix is being found', async () => {
  const {refreshFix, getOrigin} = await startServices();
  refreshFix();
  expect(getOrigin()).toMatchObject({
    ...LONDON,
    source: 'saved',
    isLocating: true,
  });
});

test('a return to the foreground refreshes the fix', async () => {
  const {returnToApp, getOrigin} = await startServices();
  await returnToApp(JAKARTA);
  expect(getOrigin()).toMatchObject({
    ...JAKARTA,
    source: 'current',
    isLocating: false,
  });
});

test.each(['timeout', 'off', 'denied'])(
  'the last good fix survives the error %p',
  async error => {
    const {returnToApp, getOrigin} = await startServices();
    await returnToApp(JAKARTA);
    await returnToApp(error);
    expect(getOrigin()).toMatchObject({...JAKARTA, error});
  },
);

test.each([
  [4, 'current'],
  [6, 'lastKnown'],
  [-60, 'lastKnown'],
])(
  'after the clock advances by %i minutes, a fix is %p',
  async (minutes, expectedSource) => {
    const {returnToApp, getOrigin} = await startServices();
    await returnToApp(JAKARTA);
    await returnToApp('timeout', minutes * MINUTE_MS);
    expect(getOrigin().source).toBe(expectedSource);
  },
);

test('a late result of an earlier attempt does not replace a newer fix', async () => {
  const {refreshFix, resolveAttempt, returnToApp, getOrigin} =
    await startServices();
  refreshFix();
  await returnToApp(JAKARTA);
  await resolveAttempt(0, PARIS);
  expect(getOrigin()).toMatchObject(JAKARTA);
});

test('the foreground event of a permission dialog does not fail the pending request', async () => {
  const {requestFix, returnToApp, getOrigin} = await startServices();
  requestFix();
  await returnToApp('timeout');
  expect(getOrigin()).toMatchObject({isLocating: true, error: null});
});

test('a request that outlasts a failed refresh supplies the fix', async () => {
  const {requestFix, returnToApp, resolveAttempt, getOrigin} =
    await startServices();
  requestFix();
  await returnToApp('timeout');
  await resolveAttempt(0, PARIS);
  expect(getOrigin()).toMatchObject({...PARIS, source: 'current', error: null});
});
