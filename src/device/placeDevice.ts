import type {PlaceDevice} from '../types/placeDevice';

export function createPlaceDevice(): PlaceDevice {
  return {};
}
