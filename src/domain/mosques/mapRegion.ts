import type {Coordinates} from '../../types/location';
import {getShortestRotation} from '../qibla/angles';
import {roundCoordinates} from './roundCoordinates';

/** The centre and the span of a map viewport, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const MIN_OFFSET_DEGREES = 0.002;
/** Keeps the outermost marker icons inside the viewport. */
const PADDING_FACTOR = 1.35;

function getSpan(offsets: number[]): number {
  const maxOffset = Math.max(MIN_OFFSET_DEGREES, ...offsets.map(Math.abs));
  return 2 * maxOffset * PADDING_FACTOR;
}

/** Returns a region that contains all `markers`. Its centre is rounded because the map provider receives it. */
export function getMapRegion(
  origin: Coordinates,
  markers: Coordinates[],
): MapRegion {
  const {lat, lng} = roundCoordinates(origin);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: getSpan(markers.map(marker => marker.lat - lat)),
    longitudeDelta: getSpan(
      markers.map(marker => getShortestRotation(lng, marker.lng)),
    ),
  };
}
