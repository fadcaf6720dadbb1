import {useServices} from '../../contexts/ServicesContext';
import {FIRST_VERSE} from '../../domain/quran/structure';
import {useOpenReader} from '../quran/useOpenReader';

/** Returns a function that starts a khatm at 1:1 and opens it. */
export function useStartKhatm(): () => void {
  const {khatm} = useServices();
  const openReader = useOpenReader();
  return () => {
    khatm.moveTo(FIRST_VERSE);
    openReader({verse: FIRST_VERSE});
  };
}
