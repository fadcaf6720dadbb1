import type {Anchor, Recurrence} from '../../types/alarms';
import type {
  CivilDate,
  DayTimes,
  Prayer,
  TimesConfig,
} from '../../types/prayer';
import {addDays, MINUTE} from '../calendar/dates';
import {comingRamadan} from '../calendar/ramadan';
import {remember} from '../calendar/remember';
import {dateAt, instantAt} from '../calendar/zones';
import {prayerTimes} from '../times/prayerTimes';

export interface Occurrence {
  /** The timetable date of the anchor. `at` can fall on an adjacent calendar date. */
  date: CivilDate;
  /** Epoch milliseconds, without and with the offset. */
  anchorAt: number;
  at: number;
}

export interface DateRange {
  first: CivilDate;
  last: CivilDate;
}

/** Memoizes the per-date work that all recurrences with one `config` share. */
export interface Timetable {
  config: TimesConfig;
  getDayTimes(date: CivilDate): DayTimes;
  getNextDate(date: CivilDate): CivilDate;
}

export function createTimetable(config: TimesConfig): Timetable {
  return {
    config,
    getDayTimes: remember(date => prayerTimes(date, config)),
    getNextDate: remember(date => addDays(date, 1)),
  };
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

/**
 * Returns the `ramadan` repeat range that contains or follows `date`. An
 * Islamic night precedes its day, so the range for `isha` is one date earlier.
 */
export function getRamadanRange(
  anchor: Anchor,
  date: CivilDate,
  hijriAdjust: number,
): DateRange {
  if (anchor !== 'isha') {
    return comingRamadan(date, hijriAdjust);
  }
  const {first, last} = comingRamadan(addDays(date, 1), hijriAdjust);
  return {first: addDays(first, -1), last: addDays(last, -1)};
}

/** Returns the first date on or after `from` that matches `recurrence.repeat`. */
function findActiveDate(
  {anchor, repeat, date}: Recurrence,
  from: CivilDate,
  {config}: Timetable,
): CivilDate | null {
  switch (repeat) {
    case 'daily':
      return from;
    case 'once':
      return date !== null && date >= from ? date : null;
    case 'ramadan': {
      const {first} = getRamadanRange(anchor, from, config.hijriAdjust);
      return first > from ? first : from;
    }
  }
}

function getOccurrence(
  {anchor, fixedTime, offsetMin}: Recurrence,
  date: CivilDate,
  timetable: Timetable,
): Occurrence {
  let anchorAt: number;
  if (anchor !== 'fixed') {
    anchorAt = timetable.getDayTimes(date)[anchor];
  } else if (fixedTime !== null) {
    anchorAt = instantAt(date, fixedTime, timetable.config.zone);
  } else {
    throw new TypeError('fixedTime must not be null when anchor is "fixed"');
  }
  return {date, anchorAt, at: anchorAt + offsetMin * MINUTE};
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
