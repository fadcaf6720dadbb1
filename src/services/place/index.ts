import type {Core} from '../core';
import {geocoder, type Geocoder} from './geocoder';
import {openMethodSelection, type MethodSelection} from './methodSelection';
import {openSavedLocation, type SavedLocationService} from './savedLocation';

export interface PlaceServices {
  geocoder: Geocoder;
  savedLocation: SavedLocationService;
  methodSelection: MethodSelection;
}

export function openPlaceServices(core: Core): PlaceServices {
  const methodSelection = openMethodSelection(core);
  const savedLocation = openSavedLocation(core, methodSelection);
  return {geocoder, savedLocation, methodSelection};
}
