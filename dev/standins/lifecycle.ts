import {createStore} from '../../src/services/store';
import type {Lifecycle} from '../../src/types/device';
import type {Store} from '../../src/types/store';

export interface LifecycleStandIn extends Lifecycle {
  foreground(): void;
  background(): void;
  back(): void;
}

function signal(): [Store<number>['subscribe'], () => void] {
  const count = createStore(0);
  return [count.subscribe, () => count.set(count.get() + 1)];
}

export function createLifecycle(): LifecycleStandIn {
  const [onForeground, foreground] = signal();
  const [onBackground, background] = signal();
  const [onBack, back] = signal();
  return {onForeground, foreground, onBackground, background, onBack, back};
}
