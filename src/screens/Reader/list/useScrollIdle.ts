import {useEffect, useRef} from 'react';

const POLL_INTERVAL_MS = 100;

/**
 * Calls `onIdle` after a whole interval without a scroll event. Returns the function to call on
 * each event. It polls, because restarting a timer in every frame is a native call each time.
 */
export function useScrollIdle(onIdle: () => void): () => void {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const hasScrolled = useRef(false);
  useEffect(() => () => clearInterval(timer.current), []);

  function poll(): void {
    if (!hasScrolled.current) {
      clearInterval(timer.current);
      timer.current = undefined;
      onIdle();
    }
    hasScrolled.current = false;
  }

  return () => {
    hasScrolled.current = true;
    timer.current ??= setInterval(poll, POLL_INTERVAL_MS);
  };
}
