import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const mockSystemFeatures = new Set<string>();
jest.mock('react-native-device-info', () => ({
  hasSystemFeatureSync: feature => mockSystemFeatures.has(feature),
}));

let isSensorRunning = false;
NativeModules.CompassHeading = {
  addListener() {},
  removeListeners() {},
  start: () => (isSensorRunning = true),
  stop: () => (isSensorRunning = false),
};
// The library reads `NativeModules.CompassHeading` on import.
const {compass} = require('../../src/device/compass');

let unsubscribe;

function startWatching(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const readings = [];
  unsubscribe = compass.watchHeading(reading => readings.push(reading));
  return readings;
}

function emitHeading(heading: number, accuracy: number) {
  DeviceEventEmitter.emit('HeadingUpdated', {heading, accuracy});
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSystemFeatures.add('android.hardware.sensor.compass');
});

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['android', 1, true],
  ['android', 2, false],
  ['ios', 15, false],
  ['ios', 40, true],
  ['ios', -1, true],
] as const)(
  'on %s, accuracy %d gives needsCalibration=%s',
  (platform, accuracy, needsCalibration) => {
    const readings = startWatching(platform);
    emitHeading(71, accuracy);
    expect(readings).toEqual([{magneticHeading: 71, needsCalibration}]);
  },
);

test('reports null immediately on Android without the compass feature', () => {
  mockSystemFeatures.clear();
  expect(startWatching('android')).toEqual([null]);
});

test('reports null if no first reading arrives within 3 seconds', () => {
  const readings = startWatching('ios');
  jest.advanceTimersByTime(3000);
  expect(readings).toEqual([null]);
});

test('applies no timeout after the first reading', () => {
  const readings = startWatching('ios');
  emitHeading(71, 10);
  jest.advanceTimersByTime(60_000);
  expect(readings).not.toContain(null);
});

test('stops the sensor on unsubscribe', () => {
  startWatching('ios');
  expect(isSensorRunning).toBe(true);
  unsubscribe();
  expect(isSensorRunning).toBe(false);
});
