import type {CivilDate} from '../../../types/prayer';
import type {VerseId} from '../../../types/quran';
import type {Khatm, KhatmPlan} from '../../../types/reading';
import {daysBetween} from '../../calendar/dates';
import {PAGE_COUNT, pagesBefore} from '../structure';

export function createKhatm(
  verseId: VerseId,
  today: CivilDate,
  plan: KhatmPlan | null = null,
): Khatm {
  return {verseId, day: {date: today, startVerseId: verseId}, plan};
}

/** Travelling west can set the date back by a day; the day that has already begun then stays current. */
export function getCurrentDay(
  {day, verseId}: Khatm,
  today: CivilDate,
): Khatm['day'] {
  const daysAhead = daysBetween(today, day.date);
  return daysAhead === 0 || daysAhead === 1
    ? day
    : {date: today, startVerseId: verseId};
}

/** Starts a khatm if `khatm` is null. Today's portion changes only if `verseId` is before its start. */
export function moveKhatm(
  khatm: Khatm | null,
  verseId: VerseId,
  today: CivilDate,
): Khatm {
  if (!khatm) {
    return createKhatm(verseId, today);
  }
  const {date, startVerseId} = getCurrentDay(khatm, today);
  return {
    ...khatm,
    verseId,
    day: {date, startVerseId: Math.min(startVerseId, verseId)},
  };
}

/** The share of the Quran's pages before `verseId`, from 0 to 1. */
export function getShareRead(verseId: VerseId): number {
  return pagesBefore(verseId) / PAGE_COUNT;
}
