import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useLoaded} from '../../hooks/useLoaded';
import type {MosqueSearchResult} from '../../services/mosques/mosques';
import type {Coordinates} from '../../types/location';

/**
 * Searches once for each `center`. Until the result arrives it returns `offline` if the system reports
 * no connection, or else undefined. The request is sent regardless, since that report can be wrong.
 */
export function useMosqueSearch(
  center: Coordinates | undefined,
): MosqueSearchResult | undefined {
  const {device, mosques} = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => {
    device.isOffline().then(setIsOffline);
  }, [device, center]);
  const result = useLoaded(
    useCallback(
      async () => center && mosques.findNearby(center),
      [mosques, center],
    ),
  );
  return result ?? (isOffline ? 'offline' : undefined);
}
