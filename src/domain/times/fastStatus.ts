import type {DayTimes, FastBoundary, TimesConfig} from '../../types/prayer';
import {addDays} from '../calendar/dates';
import {ramadanDay} from '../calendar/ramadan';
import {dateAt} from '../calendar/zones';

export interface Fast {
  /** The day of Ramadan, from 1. */
  dayNumber: number;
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
  {zone, hijriAdjust}: TimesConfig,
): FastStatus {
  const today = dateAt(now, zone);
  const tomorrow = addDays(today, 1);
  const fasts = days.flatMap(times => {
    const dayNumber = ramadanDay(times.date, hijriAdjust);
    return dayNumber === null ? [] : [{dayNumber, times}];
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

export function isBoundaryEstimated(
  times: DayTimes,
  boundary: FastBoundary,
): boolean {
  return times.estimated.includes(boundary === 'suhoor' ? 'fajr' : 'maghrib');
}
