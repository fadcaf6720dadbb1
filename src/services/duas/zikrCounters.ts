import {z} from 'zod';
import phrases from '../../assets/duas/zikr.json';
import {i18n} from '../../locales';
import {ZikrCount} from '../../model/ZikrCount';
import type {CounterState, Zikr} from '../../types/duas';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import type {
  CollectionDefinition,
  PersistedCollection,
} from '../storage/collection';
import {createCachedList, type CachedList} from './cachedList';

/** Each method updates the state synchronously and queues a database write. */
export interface ZikrCounter extends Store<CounterState> {
  zikr: Zikr;
  /** Adds 1 to `count`, and vibrates if the result equals `target`. */
  incrementCount(): void;
  /** Sets `count` to 0 and shows a notice whose Undo adds the previous count back. */
  resetCount(): void;
  setTarget(target: number): void;
}

interface StoredCount {
  zikrId: string;
  state: CounterState;
}

const stateSchema = z.object({count: z.int().min(0), target: z.int().min(1)});

const zikrCountCollection: CollectionDefinition<string, StoredCount> = {
  table: ZikrCount.table,
  getKey: ({zikrId}) => zikrId,
  parseRow(row) {
    const state = stateSchema.safeParse(row).data;
    return state && {zikrId: String(row.zikr_id), state};
  },
  buildRow: ({zikrId, state}) => ({zikr_id: zikrId, ...state}),
  merge: (current, restored) =>
    restored.state.count > current.state.count ? restored : current,
};

function createCounter(
  {notices, device}: Core,
  counts: PersistedCollection<string, StoredCount>,
  zikr: Zikr,
): ZikrCounter {
  const defaultState = {count: 0, target: zikr.defaultTarget};

  function getState(): CounterState {
    return counts.get()?.get(zikr.id)?.state ?? defaultState;
  }

  function updateState(change: Partial<CounterState>): void {
    counts.putItem({zikrId: zikr.id, state: {...getState(), ...change}});
  }

  function addToCount(amount: number): void {
    updateState({count: getState().count + amount});
  }

  function incrementCount(): void {
    addToCount(1);
    const {count, target} = getState();
    if (count === target) {
      device.vibrate();
    }
  }

  function resetCount(): void {
    const previousCount = getState().count;
    if (previousCount > 0) {
      updateState({count: 0});
      notices.showRemoval(i18n.t('duas.zikr.resetNotice'), () =>
        addToCount(previousCount),
      );
    }
  }

  return {
    zikr,
    get: getState,
    subscribe: counts.subscribe,
    incrementCount,
    resetCount,
    setTarget: target => updateState({target}),
  };
}

/** Creates one counter for each bundled phrase. */
export function openZikrCounters(core: Core): CachedList<ZikrCounter> {
  const counts = core.storage.openCollection(zikrCountCollection);
  return createCachedList(async () => {
    await counts.load();
    return phrases.map(zikr => createCounter(core, counts, zikr));
  });
}
