import {createContext} from 'react';
import {useRequired} from '../../../contexts/required';
import type {PageMetrics} from '../../../domain/quran/mushaf/pageMetrics';
import type {ReaderActions} from '../ReaderActions';

/** What all mounted pages share. */
export interface PageContextValue {
  actions: ReaderActions;
  metrics: PageMetrics;
}

export const PageContext = createContext<PageContextValue | null>(null);

export function usePageContext(): PageContextValue {
  return useRequired(PageContext);
}
