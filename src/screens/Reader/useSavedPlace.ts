import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {VerseId} from '../../types/quran';
import type {Store} from '../../types/store';

/** While the text keeps moving, the place is saved this often. */
const SAVE_AFTER_MS = 300;

/**
 * Keeps a reading place at `position`: the given one, or else a new one.
 * Returns a function that saves at once and gives the place's id.
 */
export function useSavedPlace(
  position: Store<VerseId>,
  place: number | undefined,
): () => number {
  const {readingPlaces, device} = useServices();
  const id = useRef(place);
  const saved = useRef<VerseId>(undefined);

  const saveNow = useCallback(() => {
    const verse = position.get();
    if (id.current === undefined) {
      id.current = readingPlaces.jump(verse);
    } else if (verse !== saved.current) {
      readingPlaces.readOn(id.current, verse);
    }
    saved.current = verse;
    return id.current;
  }, [position, readingPlaces]);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const saveSoon = (): void => {
        timer ??= setTimeout(() => {
          timer = undefined;
          saveNow();
        }, SAVE_AFTER_MS);
      };
      saveNow();
      const stops = [
        position.subscribe(saveSoon),
        device.lifecycle.onBackground(saveNow),
      ];
      return () => {
        stops.forEach(stop => stop());
        clearTimeout(timer);
        saveNow();
      };
    }, [device, position, saveNow]),
  );

  return saveNow;
}
