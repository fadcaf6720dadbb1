import {
  MAX_REMINDER_OFFSET_MIN,
  type Recurrence,
  type ReminderFields,
} from '../../types/alarms';
import type {CivilDate} from '../../types/prayer';
import {dateAt} from '../calendar/zones';
import {findNextOccurrence, type Timetable} from './occurrences';
import {
  createOffsetDraft,
  parseOffset,
  type OffsetDraft,
  type OffsetError,
} from './offsetDraft';
import {findTitleError, normalizeTitle, type TitleError} from './reminderTitle';

/** The state of the reminder form. It retains `fixedTime` and `date` while they do not apply. */
export interface ReminderDraft extends Omit<ReminderFields, 'offsetMin'> {
  offset: OffsetDraft;
  date: CivilDate;
}

export interface ReminderErrors {
  title?: TitleError;
  fixedTime?: 'timeMissing';
  offset?: OffsetError;
  date?: 'datePast' | 'timePast';
}

export interface ReminderValidation {
  errors: ReminderErrors;
  /** Defined when `fixedTime` and `offset` are valid. */
  recurrence?: Recurrence;
  /** Defined when there are no errors. */
  fields?: ReminderFields;
}

export function createReminderDraft(
  {title, anchor, fixedTime, offsetMin, repeat, date, enabled}: ReminderFields,
  today: CivilDate,
): ReminderDraft {
  const offset = createOffsetDraft(offsetMin);
  return {
    title,
    anchor,
    fixedTime,
    offset,
    repeat,
    date: date ?? today,
    enabled,
  };
}

function findDateError(
  recurrence: Recurrence,
  now: number,
  timetable: Timetable,
): ReminderErrors['date'] {
  if (recurrence.date === null) {
    return undefined;
  }
  if (recurrence.date < dateAt(now, timetable.config.zone)) {
    return 'datePast';
  }
  return findNextOccurrence(recurrence, now, timetable)
    ? undefined
    : 'timePast';
}

export function validateReminderDraft(
  draft: ReminderDraft,
  now: number,
  timetable: Timetable,
): ReminderValidation {
  const {anchor, repeat, enabled} = draft;
  const title = normalizeTitle(draft.title);
  const fixedTime = anchor === 'fixed' ? draft.fixedTime : null;
  const date = repeat === 'once' ? draft.date : null;
  const {offsetMin, error: offsetError} = parseOffset(
    draft.offset,
    MAX_REMINDER_OFFSET_MIN,
  );
  const errors: ReminderErrors = {
    title: findTitleError(title),
    fixedTime:
      anchor === 'fixed' && fixedTime === null ? 'timeMissing' : undefined,
    offset: offsetError,
  };
  if (offsetMin === undefined || errors.fixedTime) {
    return {errors};
  }
  const recurrence = {anchor, fixedTime, offsetMin, repeat, date};
  errors.date = findDateError(recurrence, now, timetable);
  return errors.title || errors.date
    ? {errors, recurrence}
    : {errors, recurrence, fields: {...recurrence, title, enabled}};
}
