import type {VerseId} from './quran';

export interface VerseBookmark {
  verseId: VerseId;
  createdAt: number;
  /** Empty if the bookmark has no note. */
  note: string;
}

/** `place` is the reading place to carry on; without it the visit starts a new one. */
export type ReaderParams = {verse: VerseId; place?: number};

/** Somewhere the user has been reading. */
export interface ReadingPlace {
  id: number;
  verse: VerseId;
  /** The stretch read from this place: where it began, and how far it has got. */
  from: VerseId;
  furthest: VerseId;
  /** Pages read before `from` that this place carries on. */
  earlierPages: number;
  updatedAt: number;
}
