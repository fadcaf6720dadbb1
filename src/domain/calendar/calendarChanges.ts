import type {HijriCalendar, RamadanEntry} from '../../types/hijriCalendar';
import type {CivilDate} from '../../types/prayer';
import {
  buildRamadan,
  getLastPossibleFast,
  getRamadanEntry,
  getUnfinishedRamadan,
} from './ramadan';

export function updateRamadanEntry(
  calendar: HijriCalendar,
  year: number,
  change: Partial<RamadanEntry>,
): HijriCalendar {
  const ramadans = [
    ...calendar.ramadans.filter(entry => entry.year < year),
    {...getRamadanEntry(year, calendar), ...change},
    ...calendar.ramadans.filter(entry => entry.year > year),
  ];
  return {...calendar, ramadans};
}

/**
 * A Ramadan that is over under both adjustments keeps its dates. A later one takes
 * `hijriAdjust` and loses its start delay and length, which described other dates.
 */
export function changeAdjustment(
  calendar: HijriCalendar,
  hijriAdjust: number,
  today: CivilDate,
): HijriCalendar {
  const previousYear = getUnfinishedRamadan(today, calendar).year - 1;
  const previous = getRamadanEntry(previousYear, calendar);
  const moved = buildRamadan({
    year: previousYear,
    hijriAdjust,
    startDelayDays: 0,
    dayCount: null,
  });
  const movedEnd =
    previous.dayCount === null ? getLastPossibleFast(moved) : moved.last;
  const lastFinishedYear = today > movedEnd ? previousYear : previousYear - 1;
  return {
    hijriAdjust,
    ramadans: [
      ...calendar.ramadans.filter(({year}) => year < lastFinishedYear),
      getRamadanEntry(lastFinishedYear, calendar),
    ],
  };
}

/** Takes `restored`, except for the years that the user has answered for, or that only `current` has. */
export function mergeCalendars(
  current: HijriCalendar,
  restored: HijriCalendar,
): HijriCalendar {
  const isKept = (entry: RamadanEntry): boolean => {
    const other = restored.ramadans.find(({year}) => year === entry.year);
    return (
      !other ||
      entry.dayCount !== null ||
      (entry.startDelayDays > 0 && other.dayCount === null)
    );
  };
  return current.ramadans
    .filter(isKept)
    .reduce(
      (merged, entry) => updateRamadanEntry(merged, entry.year, entry),
      restored,
    );
}
