import type {Core} from '../core';

export interface PlaceServices {}

export function openPlaceServices(_core: Core): PlaceServices {
  return {};
}
