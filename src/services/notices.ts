import type {Store} from '../types/store';
import {createStore} from './store';

export interface Notice {
  text: string;
  action?: {label: string; run(): void};
  /** Stays until the user answers it. */
  sticky?: boolean;
}

/** The one short message shown at the foot of the screen. */
export interface Notices extends Store<(Notice & {id: number}) | null> {
  show(notice: Notice): void;
  dismiss(id: number): void;
}

export function createNotices(): Notices {
  const {get, set, subscribe} = createStore<ReturnType<Notices['get']>>(null);
  let shown = 0;
  return {
    get,
    subscribe,
    show: notice => set({...notice, id: ++shown}),
    dismiss(id) {
      if (get()?.id === id) {
        set(null);
      }
    },
  };
}
