import type {Surah, VerseId} from '../../../types/quran';
import type {RecentEntry, Recents, Viewport} from '../../../types/reading';
import {SURAHS, surahOf} from '../structure';
import {countPagesBetween} from './pageDistance';

/** For readings and for look-ups, each. */
export const MAX_RECENT_COUNT = 10;

/** How far a reading of one surah may have scrolled into the next. */
const OVERSHOOT_PAGES = 0.5;

/** What one sitting has covered so far. */
export interface SittingExtent {
  initialPosition: VerseId;
  readingPosition: VerseId;
  minPosition: VerseId;
  maxPosition: VerseId;
  firstVisible: VerseId;
  lastVisible: VerseId;
}

export function createSittingExtent(verseId: VerseId): SittingExtent {
  return {
    initialPosition: verseId,
    readingPosition: verseId,
    minPosition: verseId,
    maxPosition: verseId,
    firstVisible: verseId,
    lastVisible: verseId,
  };
}

export function extendSitting(
  extent: SittingExtent,
  {readingPosition, visible}: Viewport,
): SittingExtent {
  return {
    ...extent,
    readingPosition,
    minPosition: Math.min(extent.minPosition, readingPosition),
    maxPosition: Math.max(extent.maxPosition, readingPosition),
    firstVisible: Math.min(extent.firstVisible, visible.first),
    lastVisible: Math.max(extent.lastVisible, visible.last, readingPosition),
  };
}

const getLastVerse = ({firstVerse, ayahCount}: Surah): VerseId =>
  firstVerse + ayahCount - 1;

/** The surah that `entry` covered from start to end, if it covered little else. */
export function findWholeSurah(entry: RecentEntry): Surah | undefined {
  const surah = SURAHS.find(({firstVerse}) => firstVerse >= entry.first);
  if (!surah || entry.last < getLastVerse(surah)) {
    return undefined;
  }
  const {first, readingPosition} = entry;
  const isConfined =
    countPagesBetween(first, surah.firstVerse) < 1 &&
    countPagesBetween(getLastVerse(surah) + 1, readingPosition) <
      OVERSHOOT_PAGES &&
    surahOf(readingPosition).number <= surah.number + 1;
  return isConfined ? surah : undefined;
}

export const getOpeningVerse = (entry: RecentEntry): VerseId =>
  findWholeSurah(entry)?.firstVerse ?? entry.readingPosition;

/** Leaves out the verses that were merely in view around the reading. */
function getReadRange(entry: RecentEntry): [first: VerseId, last: VerseId] {
  const surah = findWholeSurah(entry);
  return surah
    ? [surah.firstVerse, getLastVerse(surah)]
    : [entry.first, entry.readingPosition];
}

function isOverlapping(entry: RecentEntry, other: RecentEntry): boolean {
  const [first, last] = getReadRange(entry);
  const [otherFirst, otherLast] = getReadRange(other);
  return first <= otherLast && otherFirst <= last;
}

/** Neighbouring whole surahs, such as Ar-Rahman and Al-Waqi'ah, are separate readings. */
function isContinuation(entry: RecentEntry, earlier: RecentEntry): boolean {
  const gap = countPagesBetween(earlier.readingPosition, entry.first);
  return (
    gap >= 0 && gap <= 1 && !(findWholeSurah(entry) && findWholeSurah(earlier))
  );
}

function addReading({readings, lookups}: Recents, entry: RecentEntry): Recents {
  const otherReadings = readings.filter(
    other => !isOverlapping(entry, other) && !isContinuation(entry, other),
  );
  return {
    readings: [entry, ...otherReadings].slice(0, MAX_RECENT_COUNT),
    lookups: lookups.filter(lookup => !isOverlapping(entry, lookup)),
  };
}

function addLookup({readings, lookups}: Recents, entry: RecentEntry): Recents {
  const openingVerse = getOpeningVerse(entry);
  if (readings.some(reading => getOpeningVerse(reading) === openingVerse)) {
    return {readings, lookups};
  }
  const otherLookups = lookups.filter(other => !isOverlapping(entry, other));
  return {
    readings,
    lookups: [entry, ...otherLookups].slice(0, MAX_RECENT_COUNT),
  };
}

/** A whole surah is not resumed from the next one, into which it may have scrolled. */
function findResumedEntry(
  {readings, lookups}: Recents,
  verseId: VerseId,
): RecentEntry | undefined {
  const surah = surahOf(verseId);
  return [...readings, ...lookups].find(
    entry =>
      entry.readingPosition === verseId &&
      (findWholeSurah(entry) ?? surah) === surah,
  );
}

/** A sitting that opens where an entry stopped extends that entry, however short it is. */
export function addSitting(
  recents: Recents,
  extent: SittingExtent,
  updatedAt: number,
): Recents {
  const {initialPosition, readingPosition, minPosition, maxPosition} = extent;
  const resumed = findResumedEntry(recents, initialPosition);
  const resumesReading = recents.readings.some(entry => entry === resumed);
  const hasMoved = maxPosition > minPosition;
  // Without this bound a month's reading would be one entry, which any side reading within it would replace.
  const earliestFirst =
    resumesReading && hasMoved ? surahOf(initialPosition).firstVerse : 0;
  const resumedFirst = Math.max(resumed?.first ?? minPosition, earliestFirst);
  const entry = {
    first: Math.min(minPosition, resumedFirst),
    last: Math.max(
      hasMoved ? extent.lastVisible : readingPosition,
      resumed?.last ?? 0,
    ),
    readingPosition,
    updatedAt,
  };
  const start = Math.min(entry.first, extent.firstVisible);
  const isReading =
    resumesReading || countPagesBetween(start, maxPosition) >= 1;
  const others = resumed ? removeEntry(recents, resumed) : recents;
  return isReading ? addReading(others, entry) : addLookup(others, entry);
}

export function removeEntry(
  {readings, lookups}: Recents,
  entry: RecentEntry,
): Recents {
  return {
    readings: readings.filter(other => other !== entry),
    lookups: lookups.filter(other => other !== entry),
  };
}

/** Of entries that open at the same verse, keeps the newest. */
function mergeEntries(entries: RecentEntry[]): RecentEntry[] {
  const newestFirst = [...entries].sort((a, b) => b.updatedAt - a.updatedAt);
  const openingVerses = newestFirst.map(getOpeningVerse);
  return newestFirst
    .filter((_, index) => openingVerses.indexOf(openingVerses[index]) === index)
    .slice(0, MAX_RECENT_COUNT);
}

export function mergeRecents(current: Recents, added: Recents): Recents {
  return {
    readings: mergeEntries([...current.readings, ...added.readings]),
    lookups: mergeEntries([...current.lookups, ...added.lookups]),
  };
}
