/** The location adapter, through its libraries' own JavaScript. */
import {NativeModules} from 'react-native';
import {installNativeModules} from '../native/nativeModules';
import {LONDON} from './fixtures';

let system;

const getStatuses = permissions =>
  Object.fromEntries(permissions.map(name => [name, system.status]));

installNativeModules();
Object.assign(NativeModules.RNPermissions, {
  check: async () => system.status,
  checkMultiple: async permissions => getStatuses(permissions),
  request: async () => (system.status = system.promptResponse),
  async requestMultiple(permissions) {
    system.status = system.promptResponse;
    return getStatuses(permissions);
  },
});
NativeModules.RNFusedLocation.getCurrentPosition = (
  _options,
  onSuccess,
  onError,
) =>
  system.errorCode
    ? onError({code: system.errorCode})
    : onSuccess({coords: {latitude: LONDON.lat, longitude: LONDON.lng}});

const {location} =
  require('../../src/device/locationDevice').createLocationDevice();

test('requestLocation prompts and returns the coordinates', async () => {
  system = {status: 'denied', promptResponse: 'granted'};
  expect(await location.requestLocation()).toEqual(LONDON);
});

test('requestLocation reports a refused prompt', async () => {
  system = {status: 'denied', promptResponse: 'blocked'};
  expect(await location.requestLocation()).toBe('denied');
});

test('getLocationWithoutPrompt does not prompt', async () => {
  system = {status: 'denied', promptResponse: 'granted'};
  expect(await location.getLocationWithoutPrompt()).toBe('denied');
});

test.each([
  [1, 'denied'],
  [2, 'off'],
  [3, 'timeout'],
  [5, 'off'],
])('native error code %i maps to %p', async (errorCode, expectedError) => {
  system = {promptResponse: 'granted', errorCode};
  expect(await location.requestLocation()).toBe(expectedError);
});
