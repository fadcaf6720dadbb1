import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {FIRST_VERSE} from '../../domain/quran/structure';

/** Lets the tab draw its rows first. */
const PREPARE_DELAY_MS = 300;

/** Loads the text that Continue reading opens, shortly after the screen appears. */
export function usePrepareReader(): void {
  const {readingHistory, prepareReader} = useServices();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        prepareReader(
          readingHistory.get().lastPosition?.verseId ?? FIRST_VERSE,
        );
      }, PREPARE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [prepareReader, readingHistory]),
  );
}
