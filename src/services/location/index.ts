import type {Core} from '../core';
import {startElevationBackfill} from './elevationBackfill';
import {createGeocoder, type Geocoder} from './geocoder';
import {openMethodSelection, type MethodSelection} from './methodSelection';
import {openSavedLocation, type SavedLocationService} from './savedLocation';

export interface LocationServices {
  geocoder: Geocoder;
  savedLocation: SavedLocationService;
  methodSelection: MethodSelection;
}

export function openLocationServices(core: Core): LocationServices {
  const geocoder = createGeocoder(core.device);
  const methodSelection = openMethodSelection(core);
  const savedLocation = openSavedLocation(core, geocoder, methodSelection);
  startElevationBackfill(core, geocoder);
  return {geocoder, savedLocation, methodSelection};
}
