import Fuse from 'fuse.js';
import type {City} from '../../types/location';
import {matchesArea, splitQuery, type QuerySplit} from './cityQuery';
import {getCity, type SearchableCityTable} from './cityTable';
import {getBucket, scanBucket, type KeyMatch} from './keyIndex';

/** Shorter keys match almost everything, and Fuse splits longer ones. */
const KEY_LENGTH = {min: 4, max: 32};
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_RESULTS = 8;
/** Results that cost this much more than the best one are dropped. */
const MAX_COST_DIFFERENCE = 1.5;
/** Number of candidates scored between two yields. */
const BATCH_SIZE = 150;
/** Alternate names are candidates only for this many of the largest cities. */
const MAJOR_CITY_COUNT = 1000;

interface ScoredCity {
  cityId: number;
  cost: number;
}

/**
 * Prefilters `bucket` for Fuse. After one edit, a key still starts with the same
 * two letters, has letters 2 and 3 transposed, or contains letters 3 to 5 of `nameKey`.
 */
function findCandidates(
  bucket: string,
  nameKey: string,
  maxCityId = Infinity,
): KeyMatch[] {
  const candidates: KeyMatch[] = [];
  const patterns = [
    `|${nameKey.slice(0, 2)}`,
    `|${nameKey[0]}${nameKey[2]}${nameKey[1]}`,
    nameKey.slice(2, 5),
  ];
  for (const pattern of patterns) {
    scanBucket(bucket, pattern, match => {
      if (match.cityId > maxCityId) {
        return false;
      }
      if (
        Math.abs(match.key.length - nameKey.length) <= MAX_LENGTH_DIFFERENCE
      ) {
        candidates.push(match);
      }
      return true;
    });
  }
  return candidates;
}

/** The cost is the approximate edit count plus penalties; lower is better. */
function scoreCandidates(
  candidates: KeyMatch[],
  nameKey: string,
): ScoredCity[] {
  const fuse = new Fuse(
    candidates.map(({key}) => key),
    {threshold: 0.4, distance: 10, includeScore: true},
  );
  return fuse.search(nameKey).map(({refIndex, score = 0}) => {
    const {cityId, key} = candidates[refIndex];
    const editCount = score * nameKey.length;
    const firstLetterPenalty = key[0] === nameKey[0] ? 0 : 1;
    // Fuse matches substrings, so its score ignores unmatched letters of the key.
    const lengthPenalty = Math.abs(key.length - nameKey.length) / 3;
    const populationRankPenalty = Math.log10(cityId + 10) / 2;
    return {
      cityId,
      cost:
        editCount + firstLetterPenalty + lengthPenalty + populationRankPenalty,
    };
  });
}

function* scoreSplit(
  table: SearchableCityTable,
  {nameKey, areaTerms}: QuerySplit,
): Generator<void, ScoredCity[]> {
  const candidates = [
    ...Object.values(table.primaryKeys).flatMap(bucket =>
      findCandidates(bucket, nameKey),
    ),
    ...findCandidates(
      getBucket(table.alternateKeys, nameKey),
      nameKey,
      MAJOR_CITY_COUNT,
    ),
  ].filter(({cityId}) => matchesArea(table, cityId, areaTerms));
  yield;

  const scoredCities: ScoredCity[] = [];
  for (let start = 0; start < candidates.length; start += BATCH_SIZE) {
    const batch = candidates.slice(start, start + BATCH_SIZE);
    scoredCities.push(...scoreCandidates(batch, nameKey));
    yield;
  }
  return scoredCities;
}

/**
 * Returns the cities with a name similar to `query`, best match first. Yields
 * between batches, so that the caller can process input events.
 */
export function* searchCitiesFuzzily(
  table: SearchableCityTable,
  query: string,
): Generator<void, City[]> {
  const scoredCities: ScoredCity[] = [];
  for (const split of splitQuery(query)) {
    const {length} = split.nameKey;
    if (length >= KEY_LENGTH.min && length <= KEY_LENGTH.max) {
      scoredCities.push(...(yield* scoreSplit(table, split)));
    }
  }

  scoredCities.sort((a, b) => a.cost - b.cost);
  const cityIds = scoredCities
    .filter(({cost}) => cost < scoredCities[0].cost + MAX_COST_DIFFERENCE)
    .map(({cityId}) => cityId);
  return [...new Set(cityIds)]
    .slice(0, MAX_RESULTS)
    .map(id => getCity(table, id));
}
