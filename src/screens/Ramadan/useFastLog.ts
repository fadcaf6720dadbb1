import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import type {CivilDate} from '../../types/prayer';

interface FastLogState {
  /** Undefined while loading and after a failure. */
  fastedDates?: readonly CivilDate[];
  hasFailed: boolean;
  loadEntries(): void;
}

/** Loads the fast log. A failure stays out of the error boundary, because the times do not depend on the log. */
export function useFastLog(): FastLogState {
  const {fastLog} = useServices();
  const fastedDates = useStore(fastLog);
  const [hasRejected, setHasRejected] = useState(false);
  const loadEntries = useCallback(() => {
    // The collection logs the cause.
    fastLog.loadEntries().catch(() => setHasRejected(true));
  }, [fastLog]);
  useEffect(loadEntries, [loadEntries]);
  return {fastedDates, hasFailed: hasRejected && !fastedDates, loadEntries};
}
