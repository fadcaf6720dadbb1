/** `isOffline`, through NetInfo's own JavaScript. */
import {NativeModules} from 'react-native';
import {installNativeModules} from '../native/nativeModules';

const WIFI = {type: 'wifi', isConnected: true};
const DISCONNECTED = {type: 'none', isConnected: false};

let nativeState;

installNativeModules();
NativeModules.RNCNetInfo.getCurrentState = async () => nativeState;
global.fetch = jest.fn(() => new Promise(() => {}));

const {isOffline} =
  require('../../src/device/mosquesDevice').createMosquesDevice();

test.each([
  [WIFI, false],
  [{...WIFI, isInternetReachable: false}, false],
  [{type: 'unknown', isConnected: null}, false],
  [DISCONNECTED, true],
])('the native state %j gives %p', async (state, expected) => {
  nativeState = state;
  expect(await isOffline()).toBe(expected);
});

test('sees a change for which the system sent no event', async () => {
  nativeState = WIFI;
  await isOffline();
  nativeState = DISCONNECTED;
  expect(await isOffline()).toBe(true);
});

test('sends no reachability request', async () => {
  nativeState = WIFI;
  await isOffline();
  expect(fetch).not.toHaveBeenCalled();
});
