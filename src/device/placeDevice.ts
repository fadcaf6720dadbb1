import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {Fix, NoFix, PlaceDevice} from '../types/placeDevice';

type Options = Parameters<typeof Geolocation.getCurrentPosition>[2];

/** Android lets the user grant the approximate one alone, which is close enough. */
const EITHER_OF =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const CAUSES: Partial<Record<PositionError, NoFix>> = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.POSITION_UNAVAILABLE]: 'off',
  [PositionError.SETTINGS_NOT_SATISFIED]: 'off',
};

async function locate(
  permit: typeof checkMultiple,
  options: Options,
): Promise<Fix> {
  // A request rejects on Android when the app has just left the screen.
  const statuses = await permit(EITHER_OF).catch(() => ({}));
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) {
    return 'denied';
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) => resolve(CAUSES[code] ?? 'timeout'),
      // Unforced, Android gives up when Google's Location Accuracy is off, though GPS is on.
      {...options, forceRequestLocation: true},
    ),
  );
}

export function createPlaceDevice(): PlaceDevice {
  return {
    location: {
      ask: () =>
        locate(requestMultiple, {
          // Only `high` uses the satellites, which is all that an offline phone has.
          accuracy: {android: 'high', ios: 'hundredMeters'},
          timeout: 20_000,
          maximumAge: 60_000,
        }),
      glance: () =>
        locate(checkMultiple, {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          timeout: 10_000,
          maximumAge: 5 * 60_000,
          showLocationDialog: false,
        }),
    },
  };
}
