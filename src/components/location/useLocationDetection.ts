import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useServices} from '../../contexts/ServicesContext';
import type {LocationError, SavedLocation} from '../../types/location';

export interface DetectionCallbacks {
  onDetect(location: SavedLocation): void;
  onError(error: LocationError): void;
}

interface LocationDetection {
  isDetecting: boolean;
  startDetection(): Promise<void>;
}

/** Discards a result that arrives after the screen lost focus, so that it cannot overwrite a manual selection. */
export function useLocationDetection({
  onDetect,
  onError,
}: DetectionCallbacks): LocationDetection {
  const {deviceLocation, geocoder} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [isDetecting, setIsDetecting] = useState(false);
  const activeRequest = useRef<Promise<unknown> | null>(null);

  const clearRequest = useCallback(() => {
    activeRequest.current = null;
    setIsDetecting(false);
  }, []);
  useFocusEffect(useCallback(() => clearRequest, [clearRequest]));

  async function detectLocation(): Promise<void> {
    const request = deviceLocation
      .requestFix()
      .then<SavedLocation | LocationError>(fix =>
        typeof fix === 'string' ? fix : geocoder.resolveLocation(fix, 'gps'),
      );
    activeRequest.current = request;
    setIsDetecting(true);
    const result = await request;
    if (activeRequest.current !== request) {
      return;
    }
    clearRequest();
    if (typeof result === 'string') {
      onError(result);
    } else {
      onDetect(result);
    }
  }

  return {
    isDetecting,
    startDetection: () => detectLocation().catch(showBoundary),
  };
}
