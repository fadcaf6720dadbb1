import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useOrigin, type Origin} from '../../hooks/useOrigin';
import {useSetting} from '../../hooks/useSetting';
import type {LocationError, LocationResult} from '../../types/locationDevice';

interface SearchOrigin {
  /** `origin` is the current position if this is `located`, otherwise the saved location. */
  status: 'saved' | 'locating' | 'located' | LocationError;
  origin: Origin;
  requestPosition(): void;
  selectSavedLocation(): void;
}

/** Requests the current position on mount, unless the saved location was entered manually. */
export function useSearchOrigin(): SearchOrigin {
  const {location} = useServices().device;
  const isGpsSource = useSetting('locationSource') === 'gps';
  const [state, setState] = useState<'saved' | 'locating' | LocationResult>(
    isGpsSource ? 'locating' : 'saved',
  );
  useEffect(() => {
    if (state === 'locating') {
      // A one-time permission expires between launches, so this call must be able to prompt.
      location.requestLocation().then(setState);
    }
  }, [state, location]);
  const hasPosition = typeof state === 'object';
  return {
    status: hasPosition ? 'located' : state,
    origin: useOrigin(hasPosition ? state : undefined),
    requestPosition: () => setState('locating'),
    selectSavedLocation: () => setState('saved'),
  };
}
