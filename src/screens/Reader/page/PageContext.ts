import {createContext} from 'react';
import {useRequired} from '../../../contexts/required';
import type {PageMetrics} from '../../../domain/quran/mushaf/pageMetrics';
import type {VerseId} from '../../../types/quran';
import type {WritableStore} from '../../../types/store';
import type {ReaderActions} from '../ReaderActions';

/** What all mounted pages share. */
export interface PageContextValue {
  actions: ReaderActions;
  metrics: PageMetrics;
  /** The verse under the finger, which is highlighted on all of its lines. */
  pressedVerseId: WritableStore<VerseId | null>;
}

export const PageContext = createContext<PageContextValue | null>(null);

export function usePageContext(): PageContextValue {
  return useRequired(PageContext);
}
