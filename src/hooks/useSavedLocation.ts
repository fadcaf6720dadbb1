import {useMemo} from 'react';
import type {NamedLocation} from '../types/location';
import {useSetting} from './useSetting';

/** The result keeps its identity until the location changes. Throws before onboarding. */
export function useSavedLocation(): NamedLocation {
  const lat = useSetting('lat');
  const lng = useSetting('lng');
  const placeName = useSetting('placeName');
  const locationSource = useSetting('locationSource');
  return useMemo(() => {
    if (lat === null || lng === null) {
      throw new Error(`Settings have no location: lat=${lat}, lng=${lng}`);
    }
    return {lat, lng, placeName, locationSource};
  }, [lat, lng, placeName, locationSource]);
}
