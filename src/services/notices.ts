import {i18n} from '../locales';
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
  /** Replaces the current notice, and returns the new one's id. */
  show(notice: Notice): number;
  /** Reports a removal or a reset. Undo reverts every one reported while the notice was shown, newest first. */
  showRemoval(text: string, restore: () => unknown): void;
  dismiss(id: number): void;
}

export function createNotices(): Notices {
  const {get, set, subscribe} = createStore<ReturnType<Notices['get']>>(null);
  let lastId = 0;
  let removalNoticeId = 0;
  let shownRestores: (() => unknown)[] = [];

  function show(notice: Notice): number {
    const id = ++lastId;
    set({...notice, id});
    return id;
  }

  function dismiss(id: number): void {
    if (get()?.id === id) {
      set(null);
    }
  }

  function showRemoval(text: string, restore: () => unknown): void {
    const earlierRestores = get()?.id === removalNoticeId ? shownRestores : [];
    const restores = [restore, ...earlierRestores];
    const count = earlierRestores.length;
    const id = show({
      text: count === 0 ? text : i18n.t('common.andMore', {text, count}),
      action: {
        label: i18n.t('common.undo'),
        run() {
          dismiss(id);
          restores.forEach(runRestore => runRestore());
        },
      },
    });
    removalNoticeId = id;
    shownRestores = restores;
  }

  return {get, subscribe, show, showRemoval, dismiss};
}
