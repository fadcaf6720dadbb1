import type {CivilDate} from './prayer';
import type {VerseId} from './quran';

/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 2000;

export interface VerseBookmark {
  verseId: VerseId;
  createdAt: number;
  /** Empty if the bookmark has no note. */
  note: string;
}

export type ReaderParams = {verse: VerseId};

/** Inclusive. */
export interface VerseRange {
  first: VerseId;
  last: VerseId;
}

/** What the reader shows at one moment. */
export interface Viewport {
  readingPosition: VerseId;
  /** From the top verse to the last one whose end is in view. `last` is `first - 1` if no verse ends in view. */
  visible: VerseRange;
}

export interface LastPosition {
  verseId: VerseId;
  /** Where the unbroken reading that led to `verseId` began. */
  runStart: VerseId;
  updatedAt: number;
}

/** The verses that a reading or a look-up covered, and where it stopped. */
export interface RecentEntry extends VerseRange {
  readingPosition: VerseId;
  updatedAt: number;
}

/** Both lists are newest first. */
export interface Recents {
  readings: RecentEntry[];
  lookups: RecentEntry[];
}

/** A Ramadan plan stores the year, so that it follows later changes to the month's dates. */
export type KhatmPlan =
  {kind: 'ramadan'; hijriYear: number} | {kind: 'date'; finishDate: CivilDate};

export interface Khatm {
  /** Every verse before this one has been read. */
  verseId: VerseId;
  /** The last day on which the khatm changed, and where that day's portion starts. */
  day: {date: CivilDate; startVerseId: VerseId};
  plan: KhatmPlan | null;
}

/** The stored `reading` record. */
export interface ReadingProgress {
  lastPosition: LastPosition | null;
  khatm: Khatm | null;
  /** The days on which a khatm was finished, oldest first. */
  finishDates: CivilDate[];
  recents: Recents;
}
