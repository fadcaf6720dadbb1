import type {VerseId} from '../../../types/quran';
import type {ReadingProgress, RecentEntry} from '../../../types/reading';
import {dateAt} from '../../calendar/zones';
import {LAST_VERSE, pagesBefore} from '../structure';
import {createKhatm} from './khatm';
import {mergeDates} from './mergeProgress';
import {countPagesBetween} from './pageDistance';

/** An item of format 1's `places`, which are stored newest first. */
export interface Format1Place {
  verse: VerseId;
  from: VerseId;
  furthest: VerseId;
  /** The pages before `from` that were read in the places which this one continued. */
  earlierPages: number;
  updatedAt: number;
}

/** `earlierPages` is a sum of fractions. */
const ROUNDING_TOLERANCE = 1e-3;

const isReading = ({earlierPages, from, furthest}: Format1Place): boolean =>
  earlierPages + countPagesBetween(from, furthest) >= 1;

const isReadThrough = (place: Format1Place): boolean =>
  isReading(place) &&
  place.earlierPages + ROUNDING_TOLERANCE >= pagesBefore(place.from);

const convertToEntry = (place: Format1Place): RecentEntry => ({
  first: Math.min(place.from, place.verse),
  last: Math.max(place.furthest, place.verse),
  readingPosition: place.verse,
  updatedAt: place.updatedAt,
});

/** Every place becomes a recent entry. The furthest read-through from 1:1 since the last finished one becomes the khatm. */
export function convertPlaces(
  places: Format1Place[],
  zone: string,
): ReadingProgress {
  const readThroughs = places.filter(isReadThrough);
  const finishTimes = readThroughs
    .filter(({verse}) => verse === LAST_VERSE)
    .map(({updatedAt}) => updatedAt);
  const [furthest] = readThroughs
    .filter(({updatedAt}) => updatedAt > Math.max(...finishTimes))
    .sort((a, b) => b.verse - a.verse);
  const [newest] = places;
  return {
    lastPosition: newest
      ? {
          verseId: newest.verse,
          runStart: newest.verse,
          updatedAt: newest.updatedAt,
        }
      : null,
    khatm: furthest
      ? createKhatm(furthest.verse, dateAt(furthest.updatedAt, zone))
      : null,
    finishDates: mergeDates(...finishTimes.map(time => dateAt(time, zone))),
    recents: {
      readings: places.filter(isReading).map(convertToEntry),
      lookups: places.filter(place => !isReading(place)).map(convertToEntry),
    },
  };
}
