import type {Core} from '../core';
import type {Geocoder} from './geocoder';

/**
 * Looks up `placeElevationM` for a location that was saved or restored without one. The lookup
 * gives a number anywhere on Earth, so it repeats only after a failed read or write.
 */
export function startElevationBackfill(
  {device, settings, onClose}: Core,
  geocoder: Geocoder,
): void {
  async function backfillElevation(): Promise<void> {
    const {lat, lng, placeElevationM, locationSource} = settings.get();
    if (placeElevationM !== null || lat === null || lng === null) {
      return;
    }
    try {
      const resolved = await geocoder.resolveLocation(
        {lat, lng},
        locationSource,
      );
      const latest = settings.get();
      if (
        latest.placeElevationM === null &&
        latest.lat === lat &&
        latest.lng === lng
      ) {
        settings.update({placeElevationM: resolved.placeElevationM});
      }
    } catch (error) {
      device.logError('Looking up the elevation', error);
    }
  }

  backfillElevation();
  onClose(settings.subscribe(backfillElevation));
}
