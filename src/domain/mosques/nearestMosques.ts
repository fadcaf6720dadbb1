import {MAX_MOSQUE_COUNT, type Mosque} from '../../types/mosque';
import {tokenizeName} from '../cities/searchKey';
import {distanceM} from '../geo';

/** Maximum separation of two records of one mosque, by how their names and addresses compare. */
const DUPLICATE_RADIUS_M = {equalNames: 120, missingName: 40, conflicting: 15};

function getElementType({placeId}: Mosque): string {
  return placeId.split('/')[0];
}

function containsAllWords(text: string, part: string): boolean {
  const words = tokenizeName(text);
  return tokenizeName(part).every(word => words.includes(word));
}

function getNameKeys({name, englishName = ''}: Mosque): string[] {
  return [name, englishName]
    .map(text => tokenizeName(text).join(''))
    .filter(Boolean);
}

/** Detects one mosque that is mapped twice, such as a node and a building outline. */
function isDuplicate(first: Mosque, second: Mosque): boolean {
  const separationM = distanceM(first, second);
  if (separationM > DUPLICATE_RADIUS_M.equalNames) {
    return false;
  }
  // "12 Nile Street" is compatible with "Nile Street" and with no address, but not with "40 Nile Street".
  const isAddressCompatible =
    containsAllWords(first.address, second.address) ||
    containsAllWords(second.address, first.address);
  const isNameShared = getNameKeys(first).some(key =>
    getNameKeys(second).includes(key),
  );
  if (isAddressCompatible && isNameShared) {
    return true;
  }
  const isNameMissing = first.name === '' || second.name === '';
  const radiusM =
    isAddressCompatible && isNameMissing
      ? DUPLICATE_RADIUS_M.missingName
      : DUPLICATE_RADIUS_M.conflicting;
  return (
    getElementType(first) !== getElementType(second) && separationM <= radiusM
  );
}

/** Many names are in English already, or hold both languages. */
function omitRedundantEnglishName({
  englishName = '',
  ...mosque
}: Mosque): Mosque {
  return containsAllWords(mosque.name, englishName)
    ? mosque
    : {...mosque, englishName};
}

/**
 * Returns the nearest `MAX_MOSQUE_COUNT` distinct mosques, sorted by distance.
 * A duplicate supplies the names and address that the nearer record lacks.
 */
export function selectNearestMosques(candidates: Mosque[]): Mosque[] {
  const sorted = [...candidates].sort((a, b) => a.distanceM - b.distanceM);
  const selected: Mosque[] = [];
  for (const candidate of sorted) {
    const last = selected.at(MAX_MOSQUE_COUNT - 1);
    if (
      last &&
      candidate.distanceM > last.distanceM + DUPLICATE_RADIUS_M.equalNames
    ) {
      break;
    }
    const original = selected.find(mosque => isDuplicate(mosque, candidate));
    if (original) {
      original.name ||= candidate.name;
      original.englishName ||= candidate.englishName;
      original.address ||= candidate.address;
    } else if (!last) {
      selected.push({...candidate});
    }
  }
  return selected.map(omitRedundantEnglishName);
}
