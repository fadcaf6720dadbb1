import type {Recurrence} from '../../types/alarms';
import type {CivilDate, DayTimes, TimesConfig} from '../../types/prayer';
import {addDays, MINUTE} from '../calendar/dates';
import {remember} from '../calendar/remember';
import {instantAt} from '../calendar/zones';
import {prayerTimes} from '../times/prayerTimes';

/** Memoizes the per-date work that all recurrences with one `config` share. */
export interface Timetable {
  config: TimesConfig;
  getDayTimes(date: CivilDate): DayTimes;
  getNextDate(date: CivilDate): CivilDate;
}

export interface Occurrence {
  /** The timetable date of the anchor. `at` can fall on an adjacent calendar date. */
  date: CivilDate;
  /** Epoch milliseconds, without and with the offset. */
  anchorAt: number;
  at: number;
}

export function createTimetable(config: TimesConfig): Timetable {
  return {
    config,
    getDayTimes: remember(date => prayerTimes(date, config)),
    getNextDate: remember(date => addDays(date, 1)),
  };
}

/** Returns when `recurrence` is due on `date`, whether or not its `repeat` includes that date. */
export function getOccurrence(
  {anchor, fixedTime, offsetMin, pinnedOccurrence}: Recurrence,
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
  const at =
    pinnedOccurrence?.date === date
      ? pinnedOccurrence.at
      : anchorAt + offsetMin * MINUTE;
  return {date, anchorAt, at};
}
