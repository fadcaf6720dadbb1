import type {Core} from '../core';
import {openDeviceLocation, type DeviceLocationService} from './deviceLocation';
import {startElevationBackfill} from './elevationBackfill';
import {createGeocoder, type Geocoder} from './geocoder';
import {openMethodSelection, type MethodSelection} from './methodSelection';
import {openSavedLocation, type SavedLocationService} from './savedLocation';

export interface LocationServices {
  deviceLocation: DeviceLocationService;
  geocoder: Geocoder;
  savedLocation: SavedLocationService;
  methodSelection: MethodSelection;
}

export function openLocationServices(core: Core): LocationServices {
  const services = {
    deviceLocation: openDeviceLocation(core),
    geocoder: createGeocoder(core.device),
    methodSelection: openMethodSelection(core),
  };
  startElevationBackfill(core, services.geocoder);
  return {...services, savedLocation: openSavedLocation(core, services)};
}
