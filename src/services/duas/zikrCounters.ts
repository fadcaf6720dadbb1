import phrases from '../../assets/duas/zikr.json';
import {i18n} from '../../locales';
import {ZikrCount} from '../../model/ZikrCount';
import type {Device} from '../../types/device';
import type {CounterState, Zikr} from '../../types/duas';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';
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

interface Dependencies extends Pick<Core, 'userDb' | 'save' | 'notices'> {
  device: Pick<Device, 'vibrate'>;
}

function createCounter(
  {userDb, save, notices, device}: Dependencies,
  zikr: Zikr,
  storedRecord: ZikrCount | undefined,
): ZikrCounter {
  const table = userDb.get<ZikrCount>(ZikrCount.table);
  const store = createStore<CounterState>({
    count: storedRecord?.count ?? 0,
    target: storedRecord?.target ?? zikr.defaultTarget,
  });
  let record = storedRecord;
  let isWriteQueued = false;

  function assignFields(draft: ZikrCount): void {
    draft.zikrId = zikr.id;
    draft.count = store.get().count;
    draft.target = store.get().target;
  }

  async function writeState(): Promise<void> {
    isWriteQueued = false;
    record = await userDb.write(() =>
      record ? record.update(assignFields) : table.create(assignFields),
    );
  }

  function updateState(change: Partial<CounterState>): void {
    store.set({...store.get(), ...change});
    // A queued write reads the state when it runs, so fast taps build no backlog.
    if (!isWriteQueued) {
      isWriteQueued = true;
      save(writeState);
    }
  }

  function addToCount(amount: number): void {
    updateState({count: store.get().count + amount});
  }

  function incrementCount(): void {
    addToCount(1);
    const {count, target} = store.get();
    if (count === target) {
      device.vibrate();
    }
  }

  function resetCount(): void {
    const previousCount = store.get().count;
    // A double tap on Reset must not replace the notice that restores the count.
    if (previousCount === 0) {
      return;
    }
    updateState({count: 0});
    notices.show({
      text: i18n.t('duas.zikr.resetNotice'),
      action: {
        label: i18n.t('common.undo'),
        run: () => addToCount(previousCount),
      },
    });
  }

  return {
    zikr,
    get: store.get,
    subscribe: store.subscribe,
    incrementCount,
    resetCount,
    setTarget: target => updateState({target}),
  };
}

/** Creates one counter for each bundled phrase. */
export function openZikrCounters(
  dependencies: Dependencies,
): CachedList<ZikrCounter> {
  return createCachedList(async () => {
    const table = dependencies.userDb.get<ZikrCount>(ZikrCount.table);
    const records = await table.query().fetch();
    const recordsById = new Map(records.map(record => [record.zikrId, record]));
    return phrases.map(zikr =>
      createCounter(dependencies, zikr, recordsById.get(zikr.id)),
    );
  });
}
