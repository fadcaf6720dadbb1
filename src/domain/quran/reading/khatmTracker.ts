import type {VerseId} from '../../../types/quran';
import type {LastPosition, Viewport} from '../../../types/reading';
import {LAST_VERSE, SURAHS} from '../structure';
import {countPagesBetween} from './pageDistance';

/** The value of `KhatmTracker.khatmVerseId` once the last verse has been read. */
export const KHATM_END: VerseId = LAST_VERSE + 1;

const BAQARAH_START = SURAHS[1].firstVerse;
const SKIM_WINDOW_MS = 1000;
/** One swipe can move a tall screen by over a page, so a skim must also pass this much unseen text. */
const SKIM_UNSEEN_PAGES = 0.5;

interface Sample {
  time: number;
  viewport: Viewport;
  khatmVerseId: VerseId | null;
}

/** Decides how one sitting moves the khatm. A null verse means that there is no khatm. */
export interface KhatmTracker {
  khatmVerseId: VerseId | null;
  initialKhatmVerseId: VerseId | null;
  initialPosition: VerseId;
  /** The earliest verse in view since the sitting began or last skimmed. */
  runStart: VerseId;
  isCarrying: boolean;
  /** The state `SKIM_WINDOW_MS` ago, then every later one. */
  samples: Sample[];
}

/** A sitting that resumes `lastPosition` ahead of the khatm also resumes its count towards a page. */
export function createKhatmTracker(
  khatmVerseId: VerseId | null,
  viewport: Viewport,
  time: number,
  lastPosition: LastPosition | null = null,
): KhatmTracker {
  const resumesRun =
    lastPosition?.verseId === viewport.readingPosition &&
    khatmVerseId !== null &&
    lastPosition.runStart > khatmVerseId;
  return {
    khatmVerseId,
    initialKhatmVerseId: khatmVerseId,
    initialPosition: viewport.readingPosition,
    runStart: resumesRun ? lastPosition.runStart : viewport.visible.first,
    isCarrying: false,
    samples: [{time, viewport, khatmVerseId}],
  };
}

/** The absolute age also expires samples after the clock is set back. */
function dropExpiredSamples(samples: Sample[], now: number): Sample[] {
  const expiredCount = samples.filter(
    ({time}) => Math.abs(now - time) >= SKIM_WINDOW_MS,
  ).length;
  return samples.slice(Math.max(0, expiredCount - 1));
}

function isSkim(before: Viewport, {readingPosition}: Viewport): boolean {
  const distance = countPagesBetween(before.readingPosition, readingPosition);
  const unseen = countPagesBetween(before.visible.last + 1, readingPosition);
  return distance < -1 || (distance > 1 && unseen > SKIM_UNSEEN_PAGES);
}

/** Whether reading from `runStart` up to `reached` picks up the khatm, or starts one. */
function picksUpKhatm(
  {khatmVerseId, runStart}: Pick<KhatmTracker, 'khatmVerseId' | 'runStart'>,
  reached: VerseId,
): boolean {
  if (khatmVerseId === null) {
    return runStart < BAQARAH_START && reached >= BAQARAH_START;
  }
  return runStart <= khatmVerseId
    ? reached > khatmVerseId
    : countPagesBetween(khatmVerseId, runStart) <= 1 &&
        countPagesBetween(runStart, reached) >= 1;
}

function followReading(
  tracker: KhatmTracker,
  {readingPosition, visible}: Viewport,
): KhatmTracker {
  const {khatmVerseId, initialKhatmVerseId, initialPosition} = tracker;
  const runStart = Math.min(tracker.runStart, visible.first);
  // The last verses never reach the top of the screen.
  const reached = visible.last === LAST_VERSE ? KHATM_END : readingPosition;
  const isLookup =
    readingPosition === initialPosition &&
    readingPosition > (khatmVerseId ?? 0);
  const isCarrying =
    tracker.isCarrying ||
    (!isLookup && picksUpKhatm({khatmVerseId, runStart}, reached));
  return {
    ...tracker,
    runStart,
    isCarrying,
    khatmVerseId: isCarrying
      ? Math.max(reached, initialKhatmVerseId ?? BAQARAH_START)
      : khatmVerseId,
  };
}

export function trackViewport(
  tracker: KhatmTracker,
  viewport: Viewport,
  time: number,
): KhatmTracker {
  const samples = dropExpiredSamples(tracker.samples, time);
  if (isSkim(samples[0].viewport, viewport)) {
    // A skim is detected only after its first page, so that page's progress is reverted.
    const {khatmVerseId} = samples[0];
    return {
      ...tracker,
      khatmVerseId,
      runStart: viewport.visible.first,
      isCarrying: false,
      samples: [...samples, {time, viewport}].map(sample => ({
        ...sample,
        khatmVerseId,
      })),
    };
  }
  const next = followReading(tracker, viewport);
  const {khatmVerseId} = next;
  return {...next, samples: [...samples, {time, viewport, khatmVerseId}]};
}
