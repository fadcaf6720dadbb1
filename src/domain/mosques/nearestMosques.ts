import {MAX_MOSQUE_COUNT, type Mosque} from '../../types/mosque';
import {distanceM} from '../geo';

/** Maximum separation of two records of one mosque, by how their names compare. */
export const DUPLICATE_RADIUS_M = {
  equalNames: 120,
  missingName: 40,
  differentNames: 15,
};

function getElementType({placeId}: Mosque): string {
  return placeId.split('/')[0];
}

/** Detects one mosque that is mapped twice, such as a node and a building outline. */
function isDuplicate(first: Mosque, second: Mosque): boolean {
  const haveNames = first.name !== '' && second.name !== '';
  if (haveNames && first.name.toLowerCase() === second.name.toLowerCase()) {
    return distanceM(first, second) <= DUPLICATE_RADIUS_M.equalNames;
  }
  const radiusM = haveNames
    ? DUPLICATE_RADIUS_M.differentNames
    : DUPLICATE_RADIUS_M.missingName;
  // The difference in `distanceM` is a cheap lower bound on the separation.
  return (
    Math.abs(first.distanceM - second.distanceM) <= radiusM &&
    getElementType(first) !== getElementType(second) &&
    distanceM(first, second) <= radiusM
  );
}

/**
 * Returns the nearest `MAX_MOSQUE_COUNT` distinct mosques, sorted by distance.
 * A duplicate supplies the name and address that the nearer record lacks.
 */
export function selectNearestMosques(candidates: Mosque[]): Mosque[] {
  const sorted = [...candidates].sort((a, b) => a.distanceM - b.distanceM);
  const selected: Mosque[] = [];
  for (const candidate of sorted) {
    const original = selected.find(mosque => isDuplicate(mosque, candidate));
    if (original) {
      original.name ||= candidate.name;
      original.address ||= candidate.address;
    } else if (selected.length < MAX_MOSQUE_COUNT) {
      selected.push({...candidate});
    }
  }
  return selected;
}
