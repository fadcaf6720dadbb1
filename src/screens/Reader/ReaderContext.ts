import {createContext} from 'react';
import {useRequired} from '../../contexts/required';
import type {TranslationId, Verse, VerseId} from '../../types/quran';

export interface VerseGestures {
  onPressIn(): void;
  onPress(): void;
  onLongPress(): void;
}

/** What the rows of one laid-out text share. It never changes while they are mounted. */
export interface Reader {
  /** The verse that the text opened at. */
  start: VerseId;
  arabicSize: number;
  translationSize: number;
  translation: TranslationId | null;
  width: number;
  height: number;
  gesturesFor(verse: Verse): VerseGestures;
  /** Reports a scroll. `find` gets the verse that was at the top, and gives the one that is now. */
  scrolled(find: (current: VerseId) => VerseId): void;
  beginAgain(): void;
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  return useRequired(ReaderContext);
}
