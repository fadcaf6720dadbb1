import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';

/** Keeps the work out of the launch. */
const PRELOAD_DELAY_MS = 1000;

/** Loads the duas and Names, so that their screens open from memory. A screen meets, and shows, any failure again. */
export function usePreloadDuas(): void {
  const {duas, divineNames, favouriteDuas, zikrCounters} = useServices();
  useEffect(() => {
    const lists = [duas, divineNames, favouriteDuas, zikrCounters];
    const timer = setTimeout(
      () => Promise.allSettled(lists.map(list => list.load())),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [duas, divineNames, favouriteDuas, zikrCounters]);
}
