import {createContext} from 'react';
import {useRequired} from '../../contexts/required';
import type {
  ScriptId,
  TranslationId,
} from '../../domain/quran/editions/registry';
import type {VerseId} from '../../types/quran';
import type {ReaderActions} from './ReaderActions';

/** Everything that decides the heights of the rows. */
export interface TextLayout {
  script: ScriptId;
  translationId: TranslationId | null;
  showTransliteration: boolean;
  arabicSize: number;
  translationSize: number;
  fontScale: number;
  width: number;
}

/** What the rows of one laid-out text share. It never changes while they are mounted. */
export interface Reader extends ReaderActions, TextLayout {
  /** The verse that the text opened at. */
  startVerseId: VerseId;
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  return useRequired(ReaderContext);
}
