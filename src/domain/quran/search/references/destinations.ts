import type {Surah, VerseId} from '../../../../types/quran';
import {
  DIVISION_STARTS,
  QUARTER_STARTS,
  SURAHS,
  verseAt,
  type Division,
} from '../../structure';

/** A quarter's number counts from 1 to 240. */
export type NumberedPart = Division | 'quarter';

export type Destination =
  | {kind: 'surah'; surah: Surah}
  | {kind: 'verse'; verseId: VerseId}
  | {kind: NumberedPart; number: number};

export type QueryProblem =
  | {kind: 'tooLong' | 'surah' | 'hizbQuarter' | NumberedPart; max: number}
  | {kind: 'tooShort'}
  | {kind: 'ayah'; max: number; name: string}
  /** The surah called `name` has `number`, but the query cites `citedNumber`. */
  | {kind: 'mismatch'; name: string; number: number; citedNumber: number};

/** Where a reference leads, or why it leads nowhere. */
export interface Resolution {
  destinations: Destination[];
  problem?: QueryProblem;
}

export const reject = (problem: QueryProblem): Resolution => ({
  destinations: [],
  problem,
});

export function resolvePart(kind: NumberedPart, number: number): Resolution {
  const starts = kind === 'quarter' ? QUARTER_STARTS : DIVISION_STARTS[kind];
  return number >= 1 && number <= starts.length
    ? {destinations: [{kind, number}]}
    : reject({kind, max: starts.length});
}

export function resolveSurah(number: number, ayah?: number): Resolution {
  const surah: Surah | undefined = SURAHS[number - 1];
  if (!surah) {
    return reject({kind: 'surah', max: SURAHS.length});
  }
  if (ayah === undefined) {
    return {destinations: [{kind: 'surah', surah}]};
  }
  const verseId = verseAt({surah: number, ayah});
  return verseId
    ? {destinations: [{kind: 'verse', verseId}]}
    : reject({kind: 'ayah', max: surah.ayahCount, name: surah.nameEn});
}

/** Every reading that leads somewhere; when none does, the first one's problem. */
export function mergeReadings(readings: Resolution[]): Resolution {
  const destinations = readings.flatMap(reading => reading.destinations);
  return destinations.length > 0 ? {destinations} : readings[0];
}
