import randomId from '@nozbe/watermelondb/utils/common/randomId';
import {reminderSchema} from '../../domain/alarms/reminderSchema';
import {ReminderRecord} from '../../model/ReminderRecord';
import type {Reminder, ReminderFields} from '../../types/alarms';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import type {CollectionDefinition} from '../storage/collection';
import {deriveStore} from '../store';

/**
 * The reminders in creation order, or undefined until loaded. A mutation
 * updates the store first, then resolves to whether it reached the database.
 */
export interface ReminderStore extends Store<readonly Reminder[] | undefined> {
  load(): Promise<unknown>;
  add(fields: ReminderFields): Promise<boolean>;
  update(id: string, change: Partial<ReminderFields>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

const reminderCollection: CollectionDefinition<string, Reminder> = {
  table: ReminderRecord.table,
  getKey: ({id}) => id,
  parseRow: ({fixed_time, offset_min, created_at, ...columns}) =>
    reminderSchema.safeParse({
      ...columns,
      fixedTime: fixed_time,
      offsetMin: offset_min,
      createdAt: created_at,
    }).data,
  buildRow: ({fixedTime, offsetMin, createdAt, ...fields}) => ({
    ...fields,
    fixed_time: fixedTime,
    offset_min: offsetMin,
    created_at: createdAt,
  }),
};

export function openReminderStore({storage, device}: Core): ReminderStore {
  const collection = storage.openCollection(reminderCollection);
  return {
    ...deriveStore(
      collection,
      reminders =>
        reminders &&
        [...reminders.values()].sort((a, b) => a.createdAt - b.createdAt),
    ),
    load: collection.load,
    async add(fields) {
      const added = {...fields, id: randomId(), createdAt: device.clock.now()};
      await collection.load();
      return collection.putItem(added);
    },
    async update(id, change) {
      await collection.load();
      const reminder = collection.get()?.get(id);
      return reminder ? collection.putItem({...reminder, ...change}) : true;
    },
    async remove(id) {
      await collection.load();
      return collection.removeItem(id);
    },
  };
}
