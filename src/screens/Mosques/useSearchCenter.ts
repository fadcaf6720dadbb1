import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {distanceM} from '../../domain/geo';
import type {Coordinates, Origin} from '../../types/location';

/** A new fix that arrives within this time saves a search around the previous one. */
const NEW_FIX_TIMEOUT_MS = 500;
/** Smaller differences between two fixes are noise, and start no search. */
const MIN_MOVE_M = 100;

/** Returns the point to search around, which follows `origin`; undefined while it is unknown or refused. */
export function useSearchCenter(
  origin: Origin,
  needsFix: boolean,
): Coordinates | undefined {
  const {requestFix} = useServices().deviceLocation;
  const [isAwaitingFix, setIsAwaitingFix] = useState(needsFix);
  const [center, setCenter] = useState<Coordinates>();

  useEffect(() => {
    if (needsFix) {
      const stopWaiting = (): void => setIsAwaitingFix(false);
      const timer = setTimeout(stopWaiting, NEW_FIX_TIMEOUT_MS);
      // A one-time permission expires between launches, so this request must be able to prompt.
      requestFix().then(() => {
        clearTimeout(timer);
        stopWaiting();
      });
      return () => clearTimeout(timer);
    }
  }, [needsFix, requestFix]);

  const {lat, lng, source, isLocating, error} = origin;
  const isSettled = !isAwaitingFix && (source === 'current' || !isLocating);
  const hasMoved = !center || distanceM(center, origin) > MIN_MOVE_M;
  if (error === 'denied') {
    if (center) {
      setCenter(undefined);
    }
  } else if (isSettled && hasMoved) {
    setCenter({lat, lng});
  }
  return center;
}
