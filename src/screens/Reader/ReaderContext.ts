import {createContext} from 'react';
import {useRequired} from '../../contexts/required';
import type {TranslationId, VerseId} from '../../types/quran';
import type {ReaderActions} from './ReaderActions';

/** What the rows of one laid-out text share. It never changes while they are mounted. */
export interface Reader extends ReaderActions {
  /** The verse that the text opened at. */
  start: VerseId;
  arabicSize: number;
  translationSize: number;
  translation: TranslationId | null;
  width: number;
  height: number;
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  return useRequired(ReaderContext);
}
