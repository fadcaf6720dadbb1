import type {Recurrence} from '../../types/alarms';
import type {CivilDate, Prayer} from '../../types/prayer';
import {addDays} from '../calendar/dates';
import {dateAt} from '../calendar/zones';
import {getRamadanRange} from './ramadanRange';
import {getOccurrence, type Occurrence, type Timetable} from './timetable';

const TIMING_FIELDS = [
  'anchor',
  'fixedTime',
  'offsetMin',
  'repeat',
  'date',
] as const;

export function hasSameTiming(first: Recurrence, second: Recurrence): boolean {
  return TIMING_FIELDS.every(field => first[field] === second[field]);
}

export function getAlarmRecurrence(
  prayer: Prayer,
  offsetMin: number,
): Recurrence {
  return {
    anchor: prayer,
    fixedTime: null,
    offsetMin,
    repeat: 'daily',
    date: null,
  };
}

/** Returns the first date on or after `from` that matches `recurrence.repeat`. */
function findActiveDate(
  recurrence: Recurrence,
  from: CivilDate,
  timetable: Timetable,
): CivilDate | null {
  const {repeat, date} = recurrence;
  switch (repeat) {
    case 'daily':
      return from;
    case 'once':
      return date !== null && date >= from ? date : null;
    case 'ramadan': {
      const {first} = getRamadanRange(recurrence, from, timetable);
      return first > from ? first : from;
    }
  }
}

/** Returns the occurrences in the interval (`start`, `end`], followed by the first one after `end`, if any. */
export function listOccurrences(
  recurrence: Recurrence,
  start: number,
  end: number,
  timetable: Timetable,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  // The previous date's occurrence can fall after midnight.
  const previousDate = addDays(dateAt(start, timetable.config.zone), -1);
  let date = findActiveDate(recurrence, previousDate, timetable);
  while (date !== null) {
    const occurrence = getOccurrence(recurrence, date, timetable);
    if (occurrence.at > start) {
      occurrences.push(occurrence);
    }
    if (occurrence.at > end) {
      break;
    }
    date = findActiveDate(recurrence, timetable.getNextDate(date), timetable);
  }
  return occurrences;
}

export function findNextOccurrence(
  recurrence: Recurrence,
  now: number,
  timetable: Timetable,
): Occurrence | undefined {
  return listOccurrences(recurrence, now, now, timetable)[0];
}
