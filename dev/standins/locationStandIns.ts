import {parseCoordinates} from '../../src/domain/location/parseCoordinates';
import type {Coordinates} from '../../src/types/location';
import type {
  LocationProvider,
  LocationResult,
  LocationDevice,
} from '../../src/types/locationDevice';
import {createCompass, type CompassStandIn} from './compass';
import type {World} from './world';

export interface LocationStandIns extends LocationDevice {
  compass: CompassStandIn;
  location: LocationProvider & {
    /** Number of `requestLocation` calls, each of which may prompt the user. */
    getRequestCount(): number;
  };
}

/** London: the device location if the `place` switch is unset. */
const DEFAULT_LOCATION = '51.5074,-0.1278';

/** Parses the `LAT,LNG` value of the `place` switch; undefined if it is invalid. */
export function parseLocationSwitch(value: string): Coordinates | undefined {
  const [lat, lng = ''] = value.split(',');
  return parseCoordinates({lat, lng}).coordinates;
}

/**
 * The permission is granted by the `place` switch or by the first request,
 * unless the `location` switch is `denied`. While that switch is `slow`, results are withheld.
 */
export function createLocationStandIns(world: World): LocationStandIns {
  let requestCount = 0;

  function waitForSwitchChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = world.switches.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function getLocation(): Promise<LocationResult> {
    while (world.switches.get().location === 'slow') {
      await waitForSwitchChange();
    }
    const {place, location} = world.switches.get();
    if (location === 'denied' || (!place && requestCount === 0)) {
      return 'denied';
    }
    if (location === 'off' || location === 'timeout') {
      return location;
    }
    return parseLocationSwitch(place || DEFAULT_LOCATION) ?? 'timeout';
  }

  return {
    compass: createCompass(world),
    location: {
      getLocationWithoutPrompt: getLocation,
      requestLocation() {
        requestCount += 1;
        return getLocation();
      },
      getRequestCount: () => requestCount,
    },
  };
}
