import {z} from 'zod';
import {distanceM} from '../../domain/geo';
import {isSameArea} from '../../domain/location/origin';
import {i18n} from '../../locales';
import type {Coordinates, SavedLocation} from '../../types/location';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {reportFailure} from '../failures';
import {createStore} from '../store';
import type {DeviceLocationService} from './deviceLocation';
import type {Geocoder} from './geocoder';
import {openLocationRecord} from './locationRecord';
import type {MethodSelection} from './methodSelection';

export interface LocationChange {
  /** The device's location. */
  coordinates: Coordinates;
  /** Distance from the saved location. */
  distanceM: number;
}

export interface SavedLocationService {
  /** Resolves to whether the write succeeded. */
  saveLocation(location: SavedLocation): Promise<boolean>;
  /** Non-null while the user should be asked to update the saved location. It needs no city data. */
  pendingChange: Store<LocationChange | null>;
  acceptChange(): Promise<void>;
  /** Suppresses offers while the device stays in its current area. */
  dismissChange(): void;
}

interface Dependencies {
  deviceLocation: DeviceLocationService;
  geocoder: Geocoder;
  methodSelection: MethodSelection;
}

const dismissedLocationSchema = z.object({
  coordinates: z
    .object({lat: z.number(), lng: z.number()})
    .nullable()
    .catch(null),
});

export function openSavedLocation(
  core: Core,
  {deviceLocation, geocoder, methodSelection}: Dependencies,
): SavedLocationService {
  const {settings} = core;
  const dismissed = openLocationRecord(core, {
    key: 'dismissedLocation',
    schema: dismissedLocationSchema,
  });
  const pendingChange = createStore<LocationChange | null>(null);

  /** Returns the last fix if it is outside the saved location's area. */
  function findChange(): LocationChange | null {
    const {fix} = deviceLocation.get();
    const {lat, lng} = settings.get();
    if (!fix || lat === null || lng === null || isSameArea(fix, {lat, lng})) {
      return null;
    }
    return {
      coordinates: {lat: fix.lat, lng: fix.lng},
      distanceM: distanceM(fix, {lat, lng}),
    };
  }

  function updatePendingChange(): void {
    const change = findChange();
    const isDismissed =
      change && isSameArea(change.coordinates, dismissed.get().coordinates);
    pendingChange.set(isDismissed ? null : change);
  }

  function setDismissedLocation(coordinates: Coordinates | null): void {
    if (coordinates !== dismissed.get().coordinates) {
      dismissed.update({coordinates});
    }
  }

  function dismissChange(): void {
    setDismissedLocation(findChange()?.coordinates ?? null);
  }

  function saveLocation(location: SavedLocation): Promise<boolean> {
    const previous = settings.get();
    const write = settings.update(location);
    // Selecting a distant city is deliberate, so it must not trigger an offer to revert.
    dismissChange();
    if (previous.onboarded && location.placeCountry !== previous.placeCountry) {
      methodSelection.handleCountryChange(
        previous.placeCountry,
        location.placeCountry,
      );
    }
    return write;
  }

  async function acceptChange(): Promise<void> {
    const change = pendingChange.get();
    if (!change) {
      return;
    }
    try {
      saveLocation(await geocoder.resolveLocation(change.coordinates, 'gps'));
    } catch (error) {
      reportFailure(core, {
        operation: 'Resolving the location',
        error,
        text: i18n.t('location.change.failed'),
      });
    }
  }

  [deviceLocation, settings, dismissed].forEach(store =>
    store.subscribe(updatePendingChange),
  );
  // Returning to the saved location resets the dismissal for the next trip.
  deviceLocation.subscribe(() => {
    if (deviceLocation.get().fix && !findChange()) {
      setDismissedLocation(null);
    }
  });

  return {saveLocation, pendingChange, acceptChange, dismissChange};
}
