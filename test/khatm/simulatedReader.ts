import {
  findWholeSurah,
  getOpeningVerse,
} from '../../src/domain/quran/reading/recents';
import {
  citationOf,
  getPageRange,
  LAST_VERSE,
  PAGE_STARTS,
  pageOf,
} from '../../src/domain/quran/structure';
import type {Services} from '../../src/services/services';
import type {ReaderView} from '../../src/types/readerSettings';
import type {RecentEntry, VerseRange} from '../../src/types/reading';
import {parseCitation} from '../quran/support/citations';
import {createPhone} from '../support/phone';

const READING_STEP_MS = 20_000;
const SKIMMING_STEP_MS = 10;
const VISIBLE_VERSE_COUNTS = {verses: 2, recitation: 5};

/** A verse id or a citation. */
type Verse = number | string;
const getVerseId = (verse: Verse) =>
  typeof verse === 'string' ? parseCitation(verse) : verse;

export function getVisibleRange(
  view: ReaderView,
  position: number,
): VerseRange {
  if (view === 'pages') {
    return getPageRange(pageOf(position));
  }
  const last = Math.min(position + VISIBLE_VERSE_COUNTS[view] - 1, LAST_VERSE);
  return {first: position, last};
}

/** The position after one scroll or page turn towards `target`, or undefined on arrival. */
function getNextPosition(view: ReaderView, position: number, target: number) {
  if (view === 'pages') {
    const direction = Math.sign(pageOf(target) - pageOf(position));
    return direction
      ? PAGE_STARTS[pageOf(position) - 1 + direction]
      : undefined;
  }
  return position === target
    ? undefined
    : position + Math.sign(target - position);
}

const formatEntry = (entry: RecentEntry) =>
  findWholeSurah(entry)?.nameEn ?? citationOf(getOpeningVerse(entry));

/** Reports to the real services what `view` would, on a phone whose clock moves only when told to. */
export async function createSimulatedReader(
  view: ReaderView = 'verses',
  phone = createPhone(),
) {
  let now = phone.clock.now();
  let services: Services;

  async function restart() {
    await phone.saved();
    ({services} = await phone.start(({clock}) => ({
      clock: {...clock, now: () => now},
    })));
  }

  function advanceClock(milliseconds: number) {
    now += milliseconds;
  }

  function open(verse: Verse, sittingView = view) {
    advanceClock(READING_STEP_MS);
    let position = getVerseId(verse);
    const sitting = services.readingHistory.createSitting({verseId: position});
    sitting.save();
    sitting.reportVisibleVerses(getVisibleRange(sittingView, position));

    function moveTo(target: Verse, stepMs: number, isDone = () => false) {
      const next = getNextPosition(sittingView, position, getVerseId(target));
      if (next === undefined || isDone()) {
        return controls;
      }
      advanceClock(stepMs);
      position = next;
      sitting.reportPosition(position);
      sitting.reportVisibleVerses(getVisibleRange(sittingView, position));
      sitting.save();
      return moveTo(target, stepMs, isDone);
    }

    const controls = {
      readTo: (target: Verse, stepMs = READING_STEP_MS) =>
        moveTo(target, stepMs),
      skimTo: (target: Verse) => moveTo(target, SKIMMING_STEP_MS),
      readUntilVisible: (target: Verse) =>
        moveTo(
          target,
          READING_STEP_MS,
          () =>
            getVisibleRange(sittingView, position).last >= getVerseId(target),
        ),
      suspend() {
        sitting.suspend();
        return controls;
      },
      /** Returns the final position. */
      leave() {
        sitting.suspend();
        return position;
      },
    };
    return controls;
  }

  await restart();
  return {
    phone,
    restart,
    advanceClock,
    open,
    getServices: () => services,
    getProgress: () => services.readingHistory.get(),
    read: (first: Verse, last: Verse) => open(first).readTo(last).leave(),
    /** Stops as soon as `last` is in view, as people do at the end of a surah. */
    readThrough: (first: Verse, last: Verse) =>
      open(first).readUntilVisible(last).leave(),
    lookUp: (...verses: Verse[]) =>
      verses.forEach(verse => open(verse).leave()),
    moveKhatm: (verse: Verse) => services.khatm.moveTo(getVerseId(verse)),
    undo: () => services.notices.get()!.action!.run(),
    getKhatm() {
      const khatm = services.khatm.get();
      return khatm && citationOf(khatm.verseId);
    },
    getReadings: () =>
      services.readingHistory.get().recents.readings.map(formatEntry),
    getLookups: () =>
      services.readingHistory.get().recents.lookups.map(formatEntry),
  };
}

export type SimulatedReader = Awaited<ReturnType<typeof createSimulatedReader>>;
