import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useOrigin, type Origin} from '../../hooks/useOrigin';
import {useSetting} from '../../hooks/useSetting';
import type {Coordinates} from '../../types/location';
import {useVisibleEffect} from './useVisibleEffect';

interface QiblaOrigin {
  origin: Origin;
  /** Switches `origin` to the current position. May prompt for permission; shows a notice on failure. */
  requestPosition(): Promise<void>;
}

/**
 * Returns the saved location. If its source is GPS, the current position
 * replaces it as soon as one is available without a prompt.
 */
export function useQiblaOrigin(): QiblaOrigin {
  const {t} = useTranslation();
  const {device, notices} = useServices();
  const isGpsSource = useSetting('locationSource') === 'gps';
  const [position, setPosition] = useState<Coordinates>();

  useVisibleEffect(
    useCallback(() => {
      let isCancelled = false;
      // The device may have moved while the screen was hidden.
      setPosition(undefined);
      if (isGpsSource) {
        device.location.getLocationWithoutPrompt().then(result => {
          if (!isCancelled && typeof result === 'object') {
            setPosition(result);
          }
        });
      }
      return () => {
        isCancelled = true;
      };
    }, [isGpsSource, device]),
  );

  async function requestPosition(): Promise<void> {
    const result = await device.location.requestLocation();
    if (typeof result === 'object') {
      setPosition(result);
      return;
    }
    notices.show({
      text: t(`qibla.locationError.${result}`),
      action:
        result === 'denied'
          ? {label: t('qibla.openSettings'), run: device.openSettings}
          : undefined,
    });
  }

  return {origin: useOrigin(position), requestPosition};
}
