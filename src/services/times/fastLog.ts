import {z} from 'zod';
import type {FastDay} from '../../domain/times/fastLog';
import {FastLog} from '../../model/FastLog';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import type {CollectionDefinition} from '../storage/collection';
import {deriveStore} from '../store';

/** The days logged as fasted, in all years; undefined until `loadEntries` resolves. */
export interface FastLogService extends Store<readonly FastDay[] | undefined> {
  loadEntries(): Promise<unknown>;
  /** Updates the store before the database, and resolves to whether the write succeeded. */
  setFasted(fastDay: FastDay, isFasted: boolean): Promise<boolean>;
}

interface FastEntry extends FastDay {
  isFasted: boolean;
}

const rowSchema = z
  .object({
    hijri_year: z.int(),
    day: z.int().min(1).max(30),
    fasted: z.boolean(),
  })
  .transform(row => ({
    hijriYear: row.hijri_year,
    day: row.day,
    isFasted: row.fasted,
  }));

const fastCollection: CollectionDefinition<string, FastEntry> = {
  table: FastLog.table,
  getKey: ({hijriYear, day}) => `${hijriYear}-${day}`,
  parseRow: row => rowSchema.safeParse(row).data,
  buildRow: ({hijriYear, day, isFasted}) => ({
    hijri_year: hijriYear,
    day,
    fasted: isFasted,
  }),
};

export function openFastLog({storage}: Core): FastLogService {
  const collection = storage.openCollection(fastCollection);
  return {
    ...deriveStore(
      collection,
      entries =>
        entries &&
        [...entries.values()]
          .filter(({isFasted}) => isFasted)
          .map(({hijriYear, day}) => ({hijriYear, day})),
    ),
    loadEntries: collection.load,
    async setFasted(fastDay, isFasted) {
      await collection.load();
      return collection.putItem({...fastDay, isFasted});
    },
  };
}
