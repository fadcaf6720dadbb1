import {Q} from '@nozbe/watermelondb';
import {isSameFastDay, type FastDay} from '../../domain/times/fastLog';
import {FastLog} from '../../model/FastLog';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {once} from '../once';
import {createStore} from '../store';

/** The days logged as fasted, in all years; undefined until `loadEntries` resolves. */
export interface FastLogService extends Store<readonly FastDay[] | undefined> {
  loadEntries(): Promise<void>;
  /** Updates the store before the database, and resolves to whether the write succeeded. */
  setFasted(fastDay: FastDay, isFasted: boolean): Promise<boolean>;
}

export function openFastLog({userDb, save}: Core): FastLogService {
  const collection = userDb.get<FastLog>(FastLog.table);
  const store = createStore<readonly FastDay[] | undefined>(undefined);
  const getFastedDays = (): readonly FastDay[] => store.get() ?? [];

  const loadEntries = once(async () => {
    const rows = await collection.query(Q.where('fasted', true)).fetch();
    store.set(rows.map(({hijriYear, day}) => ({hijriYear, day})));
  });

  /** Writes the store's current value for `fastDay`, so a retry never restores a stale one. */
  function persistDay(fastDay: FastDay): Promise<void> {
    return userDb.write(async () => {
      const [existingRow] = await collection
        .query(
          Q.where('hijri_year', fastDay.hijriYear),
          Q.where('day', fastDay.day),
        )
        .fetch();
      const assignFields = (row: FastLog): void => {
        row.hijriYear = fastDay.hijriYear;
        row.day = fastDay.day;
        row.fasted = getFastedDays().some(entry =>
          isSameFastDay(entry, fastDay),
        );
      };
      await (existingRow
        ? existingRow.update(assignFields)
        : collection.create(assignFields));
    });
  }

  async function setFasted(
    fastDay: FastDay,
    isFasted: boolean,
  ): Promise<boolean> {
    await loadEntries();
    const otherDays = getFastedDays().filter(
      entry => !isSameFastDay(entry, fastDay),
    );
    store.set(isFasted ? [...otherDays, fastDay] : otherDays);
    return save(() => persistDay(fastDay));
  }

  return {get: store.get, subscribe: store.subscribe, loadEntries, setFasted};
}
