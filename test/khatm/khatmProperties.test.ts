import fc from 'fast-check';
import {
  JUZ_STARTS,
  LAST_VERSE,
  PAGE_STARTS,
  pageOf,
  pagesBefore,
} from '../../src/domain/quran/structure';
import {READER_VIEWS, type ReaderView} from '../../src/types/readerSettings';
import {createSimulatedReader, getVisibleRange} from './simulatedReader';

const BAQARAH_START = 8;
const END = LAST_VERSE + 1;
const EPSILON = 1e-6;

const clampVerse = (verseId: number) =>
  Math.max(1, Math.min(LAST_VERSE, verseId));
const countPages = (from: number, to: number) =>
  pagesBefore(to) - pagesBefore(from);

/** The khatm's rules in terms of whole sittings, with no clock and no scroll events. */
function createModel() {
  const model = {
    khatm: null as number | null,
    hasFinished: false,
    position: 1,
    runStart: 1,
    read(view: ReaderView, opened: number, stopped: number) {
      const {khatm} = model;
      const isResumed =
        opened === model.position && khatm !== null && model.runStart > khatm;
      const start = Math.min(
        getVisibleRange(view, opened).first,
        isResumed ? model.runStart : END,
      );
      const end =
        getVisibleRange(view, stopped).last === LAST_VERSE ? END : stopped;
      model.position = stopped;
      model.runStart = start;
      if (khatm === null) {
        model.khatm =
          start < BAQARAH_START && end >= BAQARAH_START ? end : null;
      } else if (stopped > opened || opened <= khatm) {
        const isPageJustAfter =
          countPages(khatm, start) <= 1 + EPSILON &&
          countPages(start, end) >= 1 - EPSILON;
        if (start <= khatm || isPageJustAfter) {
          model.khatm = Math.max(khatm, end);
        }
      }
      if (model.khatm === END) {
        model.khatm = null;
        model.hasFinished = true;
      }
    },
    skim(stopped: number) {
      model.position = stopped;
      model.runStart = stopped;
    },
  };
  return model;
}

const step = fc.record({
  action: fc.constantFrom(
    ...['read', 'read', 'read', 'read', 'lookUp', 'skim', 'move', 'restart'],
  ),
  view: fc.constantFrom(...READER_VIEWS),
  origin: fc.constantFrom(
    ...['khatm', 'nearKhatm', 'nearKhatm', 'lastPosition', 'nextJuz'],
    ...['fatihah', 'nearEnd', 'anywhere'],
  ),
  offset: fc.integer({min: -25, max: 25}),
  verseId: fc.integer({min: 1, max: LAST_VERSE}),
  verseCount: fc.oneof(fc.nat(4), fc.nat(30), fc.nat(250)),
});

test('the khatm equals the model’s after any mix of sittings, look-ups, skims, moves and restarts', async () => {
  const outcomes = {carried: 0, unmoved: 0, finished: 0};
  const property = fc.asyncProperty(
    fc.array(step, {minLength: 30, maxLength: 40}),
    async steps => {
      const reader = await createSimulatedReader();
      const model = createModel();
      for (const {action, view, origin, offset, verseId, verseCount} of steps) {
        const khatmBefore = model.khatm;
        const anchor = khatmBefore ?? 1;
        const opened = clampVerse(
          {
            khatm: anchor,
            nearKhatm: anchor + offset,
            lastPosition: model.position,
            nextJuz: JUZ_STARTS.find(start => start > anchor) ?? 1,
            fatihah: 1,
            nearEnd: LAST_VERSE - 25 + offset,
            anywhere: verseId,
          }[origin]!,
        );
        const skimTarget = PAGE_STARTS[pageOf(opened) + 4];
        if (action === 'restart') {
          await reader.restart();
        } else if (action === 'move') {
          reader.moveKhatm(opened);
          model.khatm = opened;
        } else if (action === 'skim' && skimTarget) {
          model.skim(reader.open(opened, view).skimTo(skimTarget).leave());
        } else {
          const target = clampVerse(
            opened + (action === 'read' ? verseCount : 0),
          );
          const stopped = reader.open(opened, view).readTo(target).leave();
          model.read(view, opened, stopped);
          outcomes[model.khatm === khatmBefore ? 'unmoved' : 'carried'] += 1;
        }
        const {khatm, finishDates} = reader.getProgress();
        expect(khatm?.verseId ?? null).toBe(model.khatm);
        expect(finishDates.length > 0).toBe(model.hasFinished);
      }
      outcomes.finished += Number(model.hasFinished);
      await reader.phone.kill();
    },
  );
  await fc.assert(property, {seed: 1448, numRuns: 30});
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(3);
}, 60_000);
