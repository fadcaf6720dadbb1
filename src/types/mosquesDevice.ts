import type {ComponentType} from 'react';
import type {Mosque, MosqueSearch} from './mosque';
import type {Coordinates} from './location';

export interface MosqueMapProps {
  origin: Coordinates;
  originLabel: string;
  mosques: Mosque[];
  isDark: boolean;
  onSelect(mosque: Mosque): void;
}

export type DirectionsUrlFormat = 'geoUri' | 'appleMaps';

export interface MosquesDevice {
  mosqueSearch: MosqueSearch;
  /** Reads the system's connectivity state; sends no request. */
  isOffline(): Promise<boolean>;
  directionsUrlFormat: DirectionsUrlFormat;
  /** False in a build without a Google Maps key, where mounting `MosqueMap` crashes. */
  useIsMapAvailable(): boolean;
  /** Fills its parent view. */
  MosqueMap: ComponentType<MosqueMapProps>;
}
