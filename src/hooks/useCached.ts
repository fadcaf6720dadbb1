import {useEffect, useReducer} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/**
 * Passes on a value that a service holds in memory. While it is missing, runs
 * `load` and renders again. A failure goes to the screen's fault page.
 */
export function useCached<T>(
  value: T | undefined,
  load: () => Promise<unknown>,
): T | undefined {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    if (value === undefined) {
      load().then(renderAgain, showBoundary);
    }
  }, [value, load, showBoundary]);
  return value;
}
