import type {AlarmsDevice} from '../../src/types/alarmsDevice';
import type {World} from './world';

/** May narrow each member to a type with controls for tests and the panel. */
export interface AlarmsStandIns extends AlarmsDevice {}

export function createAlarmsStandIns(_world: World): AlarmsStandIns {
  return {};
}
