import {
  MAX_REMINDER_OFFSET_MIN,
  type Recurrence,
  type ReminderAnchor,
  type ReminderFields,
} from '../../types/alarms';
import type {CivilDate} from '../../types/prayer';
import {dateAt} from '../calendar/zones';
import {findNextOccurrence, hasSameTiming} from './occurrences';
import {
  createOffsetDraft,
  parseOffset,
  type OffsetDraft,
  type OffsetError,
} from './offsetDraft';
import {findTitleError, normalizeTitle, type TitleError} from './reminderTitle';
import type {Timetable} from './timetable';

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

/** An offset from a prayer would move a fixed time away from the one that the user picks, so it is reset. */
export function setReminderAnchor(
  draft: ReminderDraft,
  anchor: ReminderAnchor,
): ReminderDraft {
  return anchor === 'fixed' && draft.anchor !== 'fixed'
    ? {...draft, anchor, offset: createOffsetDraft(0)}
    : {...draft, anchor};
}

/** @param existing The reminder that `draft` edits. It may stay in the past while it is disabled or still to ring. */
export function validateReminderDraft(
  draft: ReminderDraft,
  now: number,
  timetable: Timetable,
  existing?: Recurrence,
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
  const timing = {anchor, fixedTime, offsetMin, repeat, date};
  const recurrence =
    existing && hasSameTiming(existing, timing) ? existing : timing;
  const isUpcoming =
    findNextOccurrence(recurrence, now, timetable) !== undefined;
  const mayBePast = existing !== undefined && (isUpcoming || !enabled);
  if (date !== null && !mayBePast) {
    if (date < dateAt(now, timetable.config.zone)) {
      errors.date = 'datePast';
    } else if (!isUpcoming) {
      errors.date = 'timePast';
    }
  }
  return errors.title || errors.date
    ? {errors, recurrence}
    : {errors, recurrence, fields: {...timing, title, enabled}};
}
