import {createLocationDevice} from '../../src/device/locationDevice';
import {LONDON} from './fixtures';

let mockSystem;

jest.mock('react-native-permissions', () => {
  const getStatuses = permissions =>
    Object.fromEntries(permissions.map(name => [name, mockSystem.status]));
  return {
    PERMISSIONS: {
      IOS: {LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE'},
    },
    RESULTS: {GRANTED: 'granted'},
    checkMultiple: async permissions => getStatuses(permissions),
    async requestMultiple(permissions) {
      mockSystem.status = mockSystem.promptResponse;
      return getStatuses(permissions);
    },
  };
});

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  PositionError: {PERMISSION_DENIED: 1, TIMEOUT: 3},
  default: {
    getCurrentPosition: (onSuccess, onError) =>
      mockSystem.errorCode
        ? onError({code: mockSystem.errorCode})
        : onSuccess({coords: {latitude: 51.5074, longitude: -0.1278}}),
  },
}));

const {location} = createLocationDevice();

test('requestLocation prompts and returns the coordinates', async () => {
  mockSystem = {status: 'denied', promptResponse: 'granted'};
  expect(await location.requestLocation()).toEqual(LONDON);
});

test('requestLocation reports a refused prompt', async () => {
  mockSystem = {status: 'denied', promptResponse: 'blocked'};
  expect(await location.requestLocation()).toBe('denied');
});

test('getLocationWithoutPrompt does not prompt', async () => {
  mockSystem = {status: 'denied', promptResponse: 'granted'};
  expect(await location.getLocationWithoutPrompt()).toBe('denied');
});

test.each([
  [1, 'denied'],
  [2, 'off'],
  [3, 'timeout'],
  [5, 'off'],
])('native error code %i maps to %p', async (errorCode, expectedError) => {
  mockSystem = {promptResponse: 'granted', errorCode};
  expect(await location.requestLocation()).toBe(expectedError);
});
