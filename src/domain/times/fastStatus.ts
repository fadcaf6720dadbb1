import type {
  DayTimes,
  FastBoundary,
  Ramadan,
  TimesConfig,
} from '../../types/prayer';
import {addDays, daysBetween} from '../calendar/dates';
import {getUnfinishedRamadan} from '../calendar/ramadan';
import {dateAt} from '../calendar/zones';

export interface Fast {
  ramadan: Ramadan;
  /** The day of Ramadan, from 1. */
  dayNumber: number;
  /** True for a thirtieth day that may turn out to be Eid. */
  isUnconfirmed: boolean;
  times: DayTimes;
}

export interface FastStatus {
  /** The fast in progress, or else the next one if its Suhoor ends today or tomorrow. */
  currentFast?: Fast;
  /** The fast whose Iftar was earlier today. */
  completedFast?: Fast;
}

/** @param days The result of `getAdjacentDays` for the date of `now`. */
export function getFastStatus(
  days: DayTimes[],
  now: number,
  {zone, calendar}: TimesConfig,
): FastStatus {
  const today = dateAt(now, zone);
  const tomorrow = addDays(today, 1);
  const fasts = days.flatMap(times => {
    const ramadan = getUnfinishedRamadan(times.date, calendar);
    const dayNumber = daysBetween(ramadan.first, times.date) + 1;
    const isUnconfirmed = times.date === ramadan.unconfirmedDate;
    return dayNumber < 1 ? [] : [{ramadan, dayNumber, isUnconfirmed, times}];
  });
  return {
    currentFast: fasts.find(
      ({times}) => now < times.iftar && dateAt(times.suhoor, zone) <= tomorrow,
    ),
    completedFast: fasts.find(
      ({times}) => times.iftar <= now && dateAt(times.iftar, zone) === today,
    ),
  };
}

export function getNextBoundary({times}: Fast, now: number): FastBoundary {
  return now < times.suhoor ? 'suhoor' : 'iftar';
}

export function isBoundaryEstimated(
  times: DayTimes,
  boundary: FastBoundary,
): boolean {
  return times.estimated.includes(boundary === 'suhoor' ? 'fajr' : 'maghrib');
}
