import randomId from '@nozbe/watermelondb/utils/common/randomId';
import {hasSameTiming} from '../../domain/alarms/occurrences';
import {findWakeUp, getWakeUpTiming} from '../../domain/alarms/wakeUp';
import {moveToZone} from '../../domain/alarms/zoneChange';
import {i18n} from '../../locales';
import {
  MAX_REMINDER_COUNT,
  type Reminder,
  type ReminderFields,
} from '../../types/alarms';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {deriveStore} from '../store';
import {reminderCollection} from './reminderCollection';

/**
 * The reminders in creation order, or undefined until loaded. A mutation updates the
 * store first, then resolves to whether it reached the database. A failure shows a notice.
 */
export interface ReminderStore extends Store<readonly Reminder[] | undefined> {
  load(): Promise<unknown>;
  /** Refused at `MAX_REMINDER_COUNT`. */
  add(fields: ReminderFields): Promise<boolean>;
  update(id: string, change: Partial<ReminderFields>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Creates or changes the one "Wake me" reminder, and enables it. Not subject to the limit. */
  saveWakeUp(offsetMin: number): Promise<boolean>;
  /** Moves the loaded fixed-time reminders to the device's current zone. */
  followDeviceZone(undeliveredIds: readonly string[]): void;
}

export function openReminderStore({
  storage,
  notices,
  device: {clock},
}: Core): ReminderStore {
  const collection = storage.openCollection(reminderCollection);
  const store = deriveStore(
    collection,
    reminders =>
      reminders &&
      [...reminders.values()].sort((a, b) => a.createdAt - b.createdAt),
  );

  const runWhenLoaded = (
    mutate: (items: ReadonlyMap<string, Reminder>) => Promise<boolean>,
  ): Promise<boolean> =>
    // The collection logs the cause of a failed load.
    collection.load().then(
      items => mutate(collection.get() ?? items),
      () => refuseChange(i18n.t('alarms.list.unreadable')),
    );

  function refuseChange(text: string): false {
    notices.show({text, sticky: true});
    return false;
  }

  const getZoneFields = ({
    fixedTime,
  }: ReminderFields): Pick<Reminder, 'zone' | 'pinnedOccurrence'> => ({
    zone: fixedTime === null ? null : clock.timeZone(),
    pinnedOccurrence: null,
  });

  const createReminder = (fields: ReminderFields): Reminder => ({
    ...fields,
    ...getZoneFields(fields),
    id: randomId(),
    createdAt: clock.now(),
    isWakeUp: false,
  });

  /** Format 1 and backups can bring several wake-ups. Each change notifies this again, until one is left. */
  function resolveSurplusWakeUp(): void {
    const kept = findWakeUp(store.get());
    const surplus = store.get()?.find(item => item.isWakeUp && item !== kept);
    if (!surplus) {
      return;
    }
    if (surplus.offsetMin === kept?.offsetMin) {
      collection.removeItem(surplus.id);
    } else {
      collection.putItem({...surplus, isWakeUp: false, enabled: false});
    }
  }
  collection.subscribe(resolveSurplusWakeUp);

  return {
    ...store,
    load: collection.load,
    add: fields =>
      runWhenLoaded(async ({size}) =>
        size < MAX_REMINDER_COUNT
          ? collection.putItem(createReminder(fields))
          : refuseChange(i18n.t('alarms.list.full', {max: MAX_REMINDER_COUNT})),
      ),
    update: (id, change) =>
      runWhenLoaded(async items => {
        const reminder = items.get(id);
        if (!reminder) {
          return true;
        }
        const updated = {...reminder, ...change};
        return collection.putItem(
          hasSameTiming(reminder, updated)
            ? updated
            : {...updated, ...getZoneFields(updated)},
        );
      }),
    remove: id => runWhenLoaded(() => collection.removeItem(id)),
    saveWakeUp: offsetMin =>
      runWhenLoaded(() => {
        const fields = {
          ...getWakeUpTiming(offsetMin),
          title: i18n.t('alarms.wakeUp.reminderTitle'),
          enabled: true,
        };
        const wakeUp = findWakeUp(store.get()) ?? createReminder(fields);
        return collection.putItem({...wakeUp, ...fields, isWakeUp: true});
      }),
    followDeviceZone(undeliveredIds) {
      for (const reminder of store.get() ?? []) {
        const moved = moveToZone(
          reminder,
          clock.timeZone(),
          clock.now(),
          undeliveredIds,
        );
        if (moved !== reminder) {
          collection.putItem(moved);
        }
      }
    },
  };
}
