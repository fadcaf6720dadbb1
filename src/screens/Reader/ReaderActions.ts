import type {VerseId} from '../../types/quran';

export interface VerseGestures {
  onPressIn(): void;
  onPress(): void;
  onLongPress(): void;
}

/** What each of the reader's views reports to the visit that shows it. */
export interface ReaderActions {
  getGestures(verseId: VerseId): VerseGestures;
  /** Reports a scroll or a page turn. `findPosition` gets the previous reading position, and returns the new one. */
  reportScroll(findPosition: (previous: VerseId) => VerseId): void;
  beginAgain(): void;
}
