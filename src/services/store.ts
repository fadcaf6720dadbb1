import type {Store, WritableStore} from '../types/store';

export function createStore<T>(initial: T): WritableStore<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (next !== value) {
        value = next;
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** A store of `select(source.get())`, computed again only when the source's value has changed. */
export function deriveStore<Source, Value>(
  source: Store<Source>,
  select: (sourceValue: Source) => Value,
): Store<Value> {
  let cached: {sourceValue: Source; value: Value} | undefined;
  return {
    get() {
      const sourceValue = source.get();
      if (!cached || cached.sourceValue !== sourceValue) {
        cached = {sourceValue, value: select(sourceValue)};
      }
      return cached.value;
    },
    subscribe: source.subscribe,
  };
}
