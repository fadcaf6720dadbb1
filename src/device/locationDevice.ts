import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {LocationError} from '../types/location';
import type {LocationResult, LocationDevice} from '../types/locationDevice';
import {compass} from './compass';

type GeolocationOptions = Parameters<typeof Geolocation.getCurrentPosition>[2];

/** Any one is sufficient: Android users may grant only the approximate location. */
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const ERRORS_BY_CODE: Partial<Record<PositionError, LocationError>> = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

async function getLocation(
  getPermissionStatuses: typeof checkMultiple,
  options: GeolocationOptions,
): Promise<LocationResult> {
  // On Android, a permission request rejects if no Activity is attached.
  const statuses = await getPermissionStatuses(LOCATION_PERMISSIONS).catch(
    () => ({}),
  );
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) {
    return 'denied';
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) => resolve(ERRORS_BY_CODE[code] ?? 'off'),
      {
        ...options,
        maximumAge: 60_000,
        // Without this flag, Android fails when Google Location Accuracy is disabled, even with GPS enabled.
        forceRequestLocation: true,
      },
    ),
  );
}

export function createLocationDevice(): LocationDevice {
  return {
    compass,
    location: {
      requestLocation: () =>
        getLocation(requestMultiple, {
          // Only `high` uses GPS, the only source available offline.
          accuracy: {android: 'high', ios: 'hundredMeters'},
          timeout: 20_000,
        }),
      getLocationWithoutPrompt: () =>
        getLocation(checkMultiple, {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          timeout: 10_000,
          showLocationDialog: false,
        }),
    },
  };
}
