import type {Recurrence} from '../../types/alarms';
import type {CivilDate, Ramadan} from '../../types/prayer';
import {addDays} from '../calendar/dates';
import {
  getLastPossibleFast,
  getUnfinishedRamadan,
  ramadanOf,
} from '../calendar/ramadan';
import {getOccurrence, type Timetable} from './timetable';

/** The dates on which a `ramadan` recurrence is due in one year. */
export interface RamadanRange {
  ramadan: Ramadan;
  /** An Islamic night precedes its day, so `nights` is one date earlier. `suhoors` includes an unconfirmed thirtieth day. */
  kind: 'days' | 'nights' | 'suhoors';
  first: CivilDate;
  last: CivilDate;
}

/** The prayers drift during the month, so a fixed time is compared with them at both its ends. */
function getRangeKind(
  recurrence: Recurrence,
  {first, last}: Ramadan,
  timetable: Timetable,
): RamadanRange['kind'] {
  const {anchor, offsetMin} = recurrence;
  if (anchor === 'isha') {
    return 'nights';
  }
  if (anchor === 'suhoor' || (anchor === 'fajr' && offsetMin < 0)) {
    return 'suhoors';
  }
  if (anchor !== 'fixed') {
    return 'days';
  }
  const ends = [addDays(first, -1), last].map(date => ({
    ...getOccurrence(recurrence, date, timetable),
    times: timetable.getDayTimes(date),
  }));
  if (
    ends.some(({anchorAt, at, times}) => Math.max(anchorAt, at) >= times.isha)
  ) {
    return 'nights';
  }
  return ends.some(({at, times}) => at < times.fajr) ? 'suhoors' : 'days';
}

function buildRange(
  recurrence: Recurrence,
  ramadan: Ramadan,
  timetable: Timetable,
): RamadanRange {
  const kind = getRangeKind(recurrence, ramadan, timetable);
  const {first, last} = ramadan;
  switch (kind) {
    case 'days':
      return {ramadan, kind, first, last};
    case 'nights':
      return {
        ramadan,
        kind,
        first: addDays(first, -1),
        last: addDays(last, -1),
      };
    case 'suhoors':
      return {ramadan, kind, first, last: getLastPossibleFast(ramadan)};
  }
}

/** Returns the range that contains or follows `date`. */
export function getRamadanRange(
  recurrence: Recurrence,
  date: CivilDate,
  timetable: Timetable,
): RamadanRange {
  const {calendar} = timetable.config;
  const ramadan = getUnfinishedRamadan(date, calendar);
  const range = buildRange(recurrence, ramadan, timetable);
  return date <= range.last
    ? range
    : buildRange(recurrence, ramadanOf(ramadan.year + 1, calendar), timetable);
}

/** Whether `recurrence` announces Suhoor on a `date` that may turn out to be Eid. */
export function isUnconfirmedSuhoor(
  recurrence: Recurrence,
  date: CivilDate,
  timetable: Timetable,
): boolean {
  if (recurrence.repeat !== 'ramadan' && recurrence.anchor !== 'suhoor') {
    return false;
  }
  const {kind, ramadan} = getRamadanRange(recurrence, date, timetable);
  return kind === 'suhoors' && date === ramadan.unconfirmedDate;
}
