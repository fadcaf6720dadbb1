import type {CivilDate} from '../../../types/prayer';
import type {Khatm} from '../../../types/reading';
import {daysBetween} from '../../calendar/dates';
import {PAGE_COUNT, pageOf} from '../structure';
import {getCurrentDay} from './khatm';

export interface PlanDates {
  /** Null if the plan starts as soon as it is made. */
  startDate: CivilDate | null;
  finishDate: CivilDate;
}

export interface Portion {
  firstPage: number;
  lastPage: number;
  /** Includes the page that the khatm is on. */
  unreadPageCount: number;
}

export type PlanStatus =
  | {kind: 'upcoming'; pagesPerDay: number}
  | ({kind: 'active'} & Portion)
  | {kind: 'expired'; unreadPageCount: number};

/** Includes `page` itself. */
const countPagesFrom = (page: number): number => PAGE_COUNT - page + 1;

/** Rounds up, so that the last days are the lightest. */
export function countPagesPerDay(
  firstPage: number,
  firstDate: CivilDate,
  finishDate: CivilDate,
): number {
  const dayCount = daysBetween(firstDate, finishDate) + 1;
  return Math.ceil(countPagesFrom(firstPage) / dayCount);
}

export function getPlanStatus(
  khatm: Khatm,
  {startDate, finishDate}: PlanDates,
  today: CivilDate,
): PlanStatus {
  const {date, startVerseId} = getCurrentDay(khatm, today);
  const currentPage = pageOf(khatm.verseId);
  if (startDate !== null && date < startDate) {
    const pagesPerDay = countPagesPerDay(currentPage, startDate, finishDate);
    return {kind: 'upcoming', pagesPerDay};
  }
  if (date > finishDate) {
    return {kind: 'expired', unreadPageCount: countPagesFrom(currentPage)};
  }
  const firstPage = pageOf(startVerseId);
  const lastPage =
    firstPage + countPagesPerDay(firstPage, date, finishDate) - 1;
  const unreadPageCount = Math.max(0, lastPage - currentPage + 1);
  return {kind: 'active', firstPage, lastPage, unreadPageCount};
}
