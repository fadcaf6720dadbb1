import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/**
 * The result of `load`, or undefined until it arrives. `load` must be stable.
 * A failure goes to the screen's fault page, which offers to try again.
 */
export function useLoaded<T>(load: () => Promise<T>): T | undefined {
  const [loaded, setLoaded] = useState<{by: typeof load; value: T}>();
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setLoaded({by: load, value}),
      (error: unknown) => wanted && showBoundary(error),
    );
    return () => {
      wanted = false;
    };
  }, [load, showBoundary]);
  return loaded?.by === load ? loaded.value : undefined;
}
