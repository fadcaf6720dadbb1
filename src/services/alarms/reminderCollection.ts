import {reminderSchema} from '../../domain/alarms/reminderSchema';
import {ReminderRecord} from '../../model/ReminderRecord';
import type {Reminder} from '../../types/alarms';
import type {CollectionDefinition, Row} from '../storage/collection';

const FORMAT_1_WAKE_UP_TITLE = 'Wake up for Suhoor';

/** In format 1, each "Wake me" added an ordinary reminder with these values. */
function migrateRow(row: Row): Row {
  if (typeof row.is_wake_up === 'boolean') {
    return row;
  }
  const isWakeUp =
    row.title === FORMAT_1_WAKE_UP_TITLE &&
    row.anchor === 'suhoor' &&
    row.repeat === 'ramadan' &&
    Number(row.offset_min) < 0;
  return {...row, is_wake_up: isWakeUp};
}

export const reminderCollection: CollectionDefinition<string, Reminder> = {
  table: ReminderRecord.table,
  getKey: ({id}) => id,
  parseRow: row =>
    reminderSchema.safeParse({
      ...row,
      fixedTime: row.fixed_time,
      offsetMin: row.offset_min,
      createdAt: row.created_at,
      isWakeUp: row.is_wake_up,
      zone: row.zone ?? null,
      pinnedOccurrence: row.pinned_date
        ? {date: row.pinned_date, at: row.pinned_at}
        : null,
    }).data,
  buildRow: ({
    fixedTime,
    offsetMin,
    createdAt,
    isWakeUp,
    pinnedOccurrence,
    ...fields
  }) => ({
    ...fields,
    fixed_time: fixedTime,
    offset_min: offsetMin,
    created_at: createdAt,
    is_wake_up: isWakeUp,
    pinned_date: pinnedOccurrence?.date ?? null,
    pinned_at: pinnedOccurrence?.at ?? null,
  }),
  migrateRow,
};
