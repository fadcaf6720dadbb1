import type {MatchedLocation} from '../../types/prayerOffsets';
import {distanceM} from '../geo';

/** A fix a few streets away can take the name of the adjoining town, and one across a large city keeps its name. */
const MATCH_RADIUS_M = {anyName: 3000, sameName: 25_000};

/** Returns the nearest entry of `locations` that counts as the same location as `target`. */
export function findMatchedLocation(
  locations: readonly MatchedLocation[],
  target: Omit<MatchedLocation, 'offsets'>,
): MatchedLocation | undefined {
  const getRadiusM = ({placeName}: MatchedLocation): number =>
    placeName === target.placeName
      ? MATCH_RADIUS_M.sameName
      : MATCH_RADIUS_M.anyName;
  return locations
    .filter(entry => distanceM(entry, target) <= getRadiusM(entry))
    .sort((a, b) => distanceM(a, target) - distanceM(b, target))[0];
}
