import type {CivilDate} from '../../../types/prayer';
import type {Khatm, ReadingProgress} from '../../../types/reading';
import {mergeRecents} from './recents';

export const mergeDates = (...dates: CivilDate[]): CivilDate[] =>
  [...new Set(dates)].sort();

/** Takes the khatm that is further on, unless the backup's has been finished since the backup was saved. */
function mergeKhatm(
  current: ReadingProgress,
  {khatm: restoredKhatm, finishDates}: ReadingProgress,
): Khatm | null {
  if (!restoredKhatm) {
    return current.khatm;
  }
  const isFinishedSince = current.finishDates.some(
    date => date >= restoredKhatm.day.date && !finishDates.includes(date),
  );
  if (isFinishedSince) {
    return current.khatm;
  }
  const further =
    current.khatm && current.khatm.verseId >= restoredKhatm.verseId
      ? current.khatm
      : restoredKhatm;
  return {...further, plan: current.khatm?.plan ?? restoredKhatm.plan};
}

export function mergeProgress(
  current: ReadingProgress,
  restored: ReadingProgress,
): ReadingProgress {
  const isRestoredNewer =
    (restored.lastPosition?.updatedAt ?? -Infinity) >
    (current.lastPosition?.updatedAt ?? -Infinity);
  return {
    lastPosition: (isRestoredNewer ? restored : current).lastPosition,
    khatm: mergeKhatm(current, restored),
    finishDates: mergeDates(...current.finishDates, ...restored.finishDates),
    recents: mergeRecents(current.recents, restored.recents),
  };
}
