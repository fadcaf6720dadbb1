import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';

const NOTICE_TIMEOUT_MS = 5000;

/** Dismisses each notice that is not sticky after a timeout, whichever screen shows it by then. */
export function useNoticeTimeout(): void {
  const {notices} = useServices();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      const notice = notices.get();
      if (notice && !notice.sticky) {
        timer = setTimeout(() => notices.dismiss(notice.id), NOTICE_TIMEOUT_MS);
      }
    }
    restartTimer();
    const unsubscribe = notices.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [notices]);
}
