import type {QiblaDevice} from '../../src/types/qiblaDevice';
import type {World} from './world';

/** May narrow each member to a type with controls for tests and the panel. */
export interface QiblaStandIns extends QiblaDevice {}

export function createQiblaStandIns(_world: World): QiblaStandIns {
  return {};
}
