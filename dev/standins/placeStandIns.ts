import type {Fix, Locator, PlaceDevice} from '../../src/types/placeDevice';
import type {World} from './world';

export interface PlaceStandIns extends PlaceDevice {
  location: Locator & {
    /** How often the app has done something that may prompt the user. */
    timesAsked(): number;
  };
}

/** Where the phone is without a `place` switch. */
const LONDON = '51.5074,-0.1278';

/** Permission comes with a `place` switch, or once the app asks, unless the `location` switch denies it. */
export function createPlaceStandIns({switches}: World): PlaceStandIns {
  let asked = 0;
  const glance = async (): Promise<Fix> => {
    const {place, location} = switches.get();
    if (location === 'denied' || (!place && asked === 0)) {
      return 'denied';
    }
    if (location === 'off' || location === 'timeout') {
      return location;
    }
    const [lat, lng] = (place || LONDON).split(',').map(Number);
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : 'timeout';
  };
  return {
    location: {
      glance,
      ask() {
        asked += 1;
        return glance();
      },
      timesAsked: () => asked,
    },
  };
}
