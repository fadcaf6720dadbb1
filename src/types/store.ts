export type Unsubscribe = () => void;

/** A value that changes over time. Screens read one with `useStore`. */
export interface Store<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

export interface WritableStore<T> extends Store<T> {
  set(value: T): void;
}

export interface StoredRecord<T> extends Store<T> {
  /** Takes effect at once. Resolves to whether it reached storage; a failure is shown to the user. */
  update(change: Partial<T>): Promise<boolean>;
}
