import type {ComponentType} from 'react';
import type {Mosque, MosqueSearch} from './mosque';
import type {Coordinates} from './place';
import type {Unsubscribe} from './store';

export interface CompassReading {
  /** Direction of the screen's top edge, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  needsCalibration: boolean;
}

export interface Compass {
  /**
   * Runs the sensor until unsubscribed. `listener` receives null if the sensor
   * is unavailable; readings can still follow.
   */
  watchHeading(listener: (reading: CompassReading | null) => void): Unsubscribe;
}

export interface MosqueMapProps {
  origin: Coordinates;
  originLabel: string;
  mosques: Mosque[];
  isDark: boolean;
  onSelect(mosque: Mosque): void;
}

export type DirectionsUrlFormat = 'geoUri' | 'appleMaps';

export interface QiblaDevice {
  compass: Compass;
  mosqueSearch: MosqueSearch;
  /** Reads the system's connectivity state; sends no request. */
  isOffline(): Promise<boolean>;
  directionsUrlFormat: DirectionsUrlFormat;
  /** False in a build without a Google Maps key, where mounting `MosqueMap` crashes. */
  useIsMapAvailable(): boolean;
  /** Fills its parent view. */
  MosqueMap: ComponentType<MosqueMapProps>;
}
