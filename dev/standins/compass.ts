import type {Compass, CompassReading} from '../../src/types/locationDevice';
import type {World} from './world';

export interface CompassStandIn extends Compass {
  isRunning(): boolean;
}

/** Creates a compass that reports the `heading` and `compass` switches. */
export function createCompass({switches}: World): CompassStandIn {
  let listenerCount = 0;
  function getReading(): CompassReading | null {
    const {compass, heading} = switches.get();
    if (compass === 'none') {
      return null;
    }
    return {
      magneticHeading: Number(heading) || 0,
      needsCalibration: compass === 'low',
    };
  }
  return {
    isRunning: () => listenerCount > 0,
    watchHeading(listener) {
      const unsubscribe = switches.subscribe(() => listener(getReading()));
      listenerCount += 1;
      listener(getReading());
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
