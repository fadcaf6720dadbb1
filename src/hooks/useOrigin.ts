import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../types/location';
import {useSetting} from './useSetting';

/** The point from which bearings and distances are measured. */
export interface Origin extends Coordinates {
  name: string;
  /** False for the saved location. */
  isCurrentPosition: boolean;
}

/** Returns `currentPosition` if it is defined, otherwise the saved location. */
export function useOrigin(currentPosition?: Coordinates): Origin {
  const {t} = useTranslation();
  const lat = useSetting('lat');
  const lng = useSetting('lng');
  const name = useSetting('placeName');
  return useMemo(() => {
    if (currentPosition) {
      return {
        ...currentPosition,
        name: t('qibla.currentPosition'),
        isCurrentPosition: true,
      };
    }
    if (lat === null || lng === null) {
      throw new Error(`Settings have no location: lat=${lat}, lng=${lng}`);
    }
    return {lat, lng, name, isCurrentPosition: false};
  }, [currentPosition, lat, lng, name, t]);
}
