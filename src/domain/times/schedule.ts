import {
  PRAYERS,
  type CivilDate,
  type DayTimes,
  type Prayer,
  type TimesConfig,
} from '../../types/prayer';
import {addDays} from '../calendar/dates';
import {prayerTimes} from './prayerTimes';

export interface NextPrayer {
  prayer: Prayer;
  /** Epoch milliseconds. */
  instant: number;
}

/** Yesterday's Isha can fall after midnight, and in a distant zone most of tomorrow's times can fall before it. */
const ADJACENT_DAY_OFFSETS = [-1, 0, 1, 2];

/** Returns, in order, every timetable that can contain the next event at some instant of `today`. */
export function getAdjacentDays(
  today: CivilDate,
  config: TimesConfig,
): DayTimes[] {
  return ADJACENT_DAY_OFFSETS.map(offset =>
    prayerTimes(addDays(today, offset), config),
  );
}

/**
 * Returns the first of the five prayers after `now`. Sunrise is not a prayer.
 * @param days The result of `getAdjacentDays` for the date of `now`.
 */
export function findNextPrayer(days: DayTimes[], now: number): NextPrayer {
  for (const day of days) {
    const prayer = PRAYERS.find(name => name !== 'sunrise' && day[name] > now);
    if (prayer) {
      return {prayer, instant: day[prayer]};
    }
  }
  throw new RangeError(`days contains no prayer after now=${now}`);
}
