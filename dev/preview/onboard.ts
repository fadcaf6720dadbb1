import type {Services} from '../../src/services/services';
import type {StandIns} from '../standins';

/** With a `place` switch and no stored profile, onboards with the defaults. */
export async function onboardAtPlace(
  _standIns: StandIns,
  _services: Services,
): Promise<void> {}
