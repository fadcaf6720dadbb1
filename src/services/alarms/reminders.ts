import {Q} from '@nozbe/watermelondb';
import randomId from '@nozbe/watermelondb/utils/common/randomId';
import {reminderSchema} from '../../domain/alarms/reminderSchema';
import {ReminderRecord} from '../../model/ReminderRecord';
import type {Reminder, ReminderFields} from '../../types/alarms';
import type {Store, Unsubscribe} from '../../types/store';
import type {Core} from '../core';
import {once} from '../once';
import {createStore} from '../store';

/**
 * The reminders in creation order, or undefined until loaded. A mutation
 * updates the store first, then resolves to whether it reached the database.
 */
export interface ReminderStore extends Store<readonly Reminder[] | undefined> {
  load(): Promise<void>;
  add(fields: ReminderFields): Promise<boolean>;
  update(id: string, change: Partial<ReminderFields>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Unlike `subscribe`, does not report the initial load. */
  onChange(listener: () => void): Unsubscribe;
}

export function openReminderStore({userDb, save, device}: Core): ReminderStore {
  const table = userDb.get<ReminderRecord>(ReminderRecord.table);
  const {get, set, subscribe} = createStore<readonly Reminder[] | undefined>(
    undefined,
  );
  const changeCount = createStore(0);

  const load = once(async () => {
    const records = await table.query(Q.sortBy('created_at')).fetch();
    // A corrupt row is skipped and left in the table, so that it cannot block the other reminders.
    set(records.flatMap(record => reminderSchema.safeParse(record).data ?? []));
  });

  /** Makes the row with `id` match the store. Idempotent, as `save` requires. */
  const writeRow = (id: string): Promise<void> =>
    userDb.write(async () => {
      const record = (await table.query(Q.where('id', id)).fetch()).at(0);
      const reminder = get()?.find(candidate => candidate.id === id);
      if (!reminder) {
        await record?.destroyPermanently();
      } else if (record) {
        await record.update(row => row.assignFields(reminder));
      } else {
        await table.create(row => {
          row._raw.id = id;
          row.assignFields(reminder);
        });
      }
    });

  async function applyMutation(
    id: string,
    mutate: (reminders: readonly Reminder[]) => Reminder[],
  ): Promise<boolean> {
    await load();
    set(mutate(get() ?? []));
    changeCount.set(changeCount.get() + 1);
    return save(() => writeRow(id));
  }

  return {
    get,
    subscribe,
    load,
    onChange: changeCount.subscribe,
    add(fields) {
      const added = {...fields, id: randomId(), createdAt: device.clock.now()};
      return applyMutation(added.id, reminders => [...reminders, added]);
    },
    update: (id, change) =>
      applyMutation(id, reminders =>
        reminders.map(reminder =>
          reminder.id === id ? {...reminder, ...change} : reminder,
        ),
      ),
    remove: id =>
      applyMutation(id, reminders =>
        reminders.filter(reminder => reminder.id !== id),
      ),
  };
}
