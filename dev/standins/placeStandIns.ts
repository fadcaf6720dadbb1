import type {PlaceDevice} from '../../src/types/placeDevice';
import type {World} from './world';

/** May narrow each member to a type with controls for tests and the panel. */
export interface PlaceStandIns extends PlaceDevice {}

export function createPlaceStandIns(_world: World): PlaceStandIns {
  return {};
}
