import {z} from 'zod';
import {distanceM} from '../../domain/geo';
import type {Coordinates, SavedLocation} from '../../types/location';
import type {LocationError} from '../../types/locationDevice';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';
import type {Geocoder} from './geocoder';
import type {MethodSelection} from './methodSelection';

export interface LocationChange {
  /** The device's location. */
  coordinates: Coordinates;
  /** Distance from the saved location. */
  distanceM: number;
}

export interface SavedLocationService {
  /** May prompt for the permission. Does not save the result. */
  detectLocation(): Promise<SavedLocation | LocationError>;
  /** Resolves to whether the write succeeded. */
  saveLocation(location: SavedLocation): Promise<boolean>;
  /** Non-null while the user should be asked to update the saved location. */
  pendingChange: Store<LocationChange | null>;
  /** Updates `pendingChange`. Never prompts, and never loads the city table. */
  checkForChange(): Promise<void>;
  acceptChange(): Promise<void>;
  /** Suppresses offers while the device stays within `CHANGE_THRESHOLD_M` of its current location. */
  dismissChange(): void;
}

const CHANGE_THRESHOLD_M = 25_000;

const dismissedLocationSchema = z.object({
  coordinates: z
    .object({lat: z.number(), lng: z.number()})
    .nullable()
    .catch(null),
});

function isWithinThreshold(from: Coordinates, to: Coordinates | null): boolean {
  return to !== null && distanceM(from, to) <= CHANGE_THRESHOLD_M;
}

export function openSavedLocation(
  {device, settings, storage}: Core,
  geocoder: Geocoder,
  methodSelection: MethodSelection,
): SavedLocationService {
  const dismissed = storage.openRecord({
    key: 'dismissedLocation',
    schema: dismissedLocationSchema,
  });
  const pendingChange = createStore<LocationChange | null>(null);
  let lastDeviceLocation: Coordinates | null = null;

  function setDismissedLocation(coordinates: Coordinates | null): void {
    pendingChange.set(null);
    if (coordinates !== dismissed.get().coordinates) {
      dismissed.update({coordinates});
    }
  }

  async function detectLocation(): Promise<SavedLocation | LocationError> {
    const result = await device.location.requestLocation();
    if (typeof result === 'string') {
      return result;
    }
    lastDeviceLocation = result;
    return geocoder.resolveLocation(result, 'gps');
  }

  function saveLocation(location: SavedLocation): Promise<boolean> {
    const previous = settings.get();
    const write = settings.update(location);
    // Selecting a distant city is deliberate, so it must not trigger an offer to revert.
    setDismissedLocation(
      isWithinThreshold(location, lastDeviceLocation)
        ? null
        : lastDeviceLocation,
    );
    if (previous.onboarded && location.placeCountry !== previous.placeCountry) {
      methodSelection.offerMethodForCountry(location.placeCountry);
    }
    return write;
  }

  async function checkForChange(): Promise<void> {
    const result = await device.location.getLocationWithoutPrompt();
    const {lat, lng} = settings.get();
    if (typeof result === 'string' || lat === null || lng === null) {
      return;
    }
    lastDeviceLocation = result;
    if (isWithinThreshold(result, {lat, lng})) {
      // Returning to the saved location resets the dismissal for the next trip.
      setDismissedLocation(null);
    } else if (isWithinThreshold(result, dismissed.get().coordinates)) {
      pendingChange.set(null);
    } else {
      pendingChange.set({
        coordinates: result,
        distanceM: distanceM(result, {lat, lng}),
      });
    }
  }

  return {
    detectLocation,
    saveLocation,
    pendingChange,
    checkForChange,
    async acceptChange() {
      const change = pendingChange.get();
      if (change) {
        saveLocation(await geocoder.resolveLocation(change.coordinates, 'gps'));
      }
    },
    dismissChange: () => setDismissedLocation(lastDeviceLocation),
  };
}
