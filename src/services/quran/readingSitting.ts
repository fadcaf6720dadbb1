import {dateAt} from '../../domain/calendar/zones';
import {moveKhatm} from '../../domain/quran/reading/khatm';
import {
  createKhatmTracker,
  KHATM_END,
  trackViewport,
} from '../../domain/quran/reading/khatmTracker';
import {mergeDates} from '../../domain/quran/reading/mergeProgress';
import {
  addSitting,
  createSittingExtent,
  extendSitting,
} from '../../domain/quran/reading/recents';
import type {Clock} from '../../types/device';
import type {VerseId} from '../../types/quran';
import type {ReadingProgress, VerseRange, Viewport} from '../../types/reading';
import type {StoredRecord} from '../../types/store';

/** While the text keeps moving, the sitting is saved this often. */
const SAVE_INTERVAL_MS = 300;

/** One stretch of reading. It writes the last position, the khatm and Recent. */
export interface Sitting {
  reportPosition(readingPosition: VerseId): void;
  reportVisibleVerses(visible: VerseRange): void;
  /** Saves now what would otherwise be saved within `SAVE_INTERVAL_MS`. */
  save(): void;
  /** Saves, and keeps any later scrolling back from taking the khatm behind its present verse. */
  suspend(): void;
}

export interface SittingOptions {
  verseId: VerseId;
  onKhatmFinish?(): void;
}

const createViewport = (readingPosition: VerseId): Viewport => ({
  readingPosition,
  visible: {first: readingPosition, last: readingPosition - 1},
});

/** Writes nothing until the first report or `save`. */
export function createSitting(
  record: StoredRecord<ReadingProgress>,
  clock: Clock,
  {verseId, onKhatmFinish}: SittingOptions,
): Sitting {
  let knownProgress = record.get();
  // Each save starts from these, so an entry that the sitting overlapped only on its way is kept.
  let baseRecents = knownProgress.recents;
  let viewport = createViewport(verseId);
  let extent = createSittingExtent(verseId);
  let tracker = createKhatmTracker(
    knownProgress.khatm?.verseId ?? null,
    viewport,
    clock.now(),
    knownProgress.lastPosition,
  );
  let isSaved = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  /** "Move my khatm here", Undo and a restore change the record during a sitting. */
  function adoptExternalChanges(): void {
    const {khatm, recents} = record.get();
    if (khatm !== knownProgress.khatm) {
      tracker = createKhatmTracker(
        khatm?.verseId ?? null,
        viewport,
        clock.now(),
      );
    }
    if (recents !== knownProgress.recents) {
      baseRecents = recents;
    }
    knownProgress = record.get();
  }

  function buildKhatmChange(): Partial<ReadingProgress> {
    const {khatm, finishDates} = knownProgress;
    const {khatmVerseId} = tracker;
    if (khatmVerseId === null) {
      return {khatm: null};
    }
    if (khatmVerseId === khatm?.verseId) {
      return {};
    }
    const today = dateAt(clock.now(), clock.timeZone());
    return khatmVerseId === KHATM_END
      ? {khatm: null, finishDates: mergeDates(...finishDates, today)}
      : {khatm: moveKhatm(khatm, khatmVerseId, today)};
  }

  function save(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (isSaved) {
      return;
    }
    isSaved = true;
    adoptExternalChanges();
    const updatedAt = clock.now();
    const {runStart, khatmVerseId} = tracker;
    record.update({
      lastPosition: {verseId: viewport.readingPosition, runStart, updatedAt},
      recents: addSitting(baseRecents, extent, updatedAt),
      ...buildKhatmChange(),
    });
    knownProgress = record.get();
    if (khatmVerseId === KHATM_END) {
      tracker = createKhatmTracker(null, viewport, updatedAt);
      onKhatmFinish?.();
    }
  }

  function updateViewport(next: Viewport): void {
    adoptExternalChanges();
    viewport = next;
    extent = extendSitting(extent, viewport);
    tracker = trackViewport(tracker, viewport, clock.now());
    isSaved = false;
    if (tracker.khatmVerseId === KHATM_END) {
      save();
    } else {
      saveTimer ??= setTimeout(save, SAVE_INTERVAL_MS);
    }
  }

  return {
    save,
    suspend() {
      save();
      tracker = {...tracker, initialKhatmVerseId: tracker.khatmVerseId};
    },
    reportPosition(readingPosition) {
      if (readingPosition !== viewport.readingPosition) {
        updateViewport(createViewport(readingPosition));
      }
    },
    reportVisibleVerses({first, last}) {
      if (first !== viewport.visible.first || last !== viewport.visible.last) {
        updateViewport({...viewport, visible: {first, last}});
      }
    },
  };
}
