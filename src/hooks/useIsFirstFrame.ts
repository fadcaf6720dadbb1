import {useDeferredValue} from 'react';

/** True in a component's first render only. What is off screen can wait for the deferred render that follows. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
