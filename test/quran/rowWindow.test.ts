import fc from 'fast-check';
import {createFling, getFrameDistances} from '../../dev/bench/reader/gestures';
import {createList, ROW_COUNT, VIEWPORT_HEIGHT} from './support/simulatedList';

/** Maximum distance that the native view scrolls before JavaScript handles the queued events. */
const MAX_EVENT_LAG = 2 * VIEWPORT_HEIGHT;
const PROPERTY_OPTIONS = {seed: 1448, numRuns: 150};

/** Applies `steps` (scroll distances and method names) to `list`, calling `onStep` after each. */
function applySteps(list, steps, onStep = () => {}) {
  list.finishOpening();
  let lag = 0;
  function flushAtLagLimit(nextDistance: number) {
    if (lag + nextDistance >= MAX_EVENT_LAG) {
      list.flushEvents();
      lag = 0;
    }
  }
  for (const step of steps) {
    if (typeof step === 'number') {
      flushAtLagLimit(Math.abs(step));
      list.scrollBy(step);
      lag += Math.abs(step);
      flushAtLagLimit(0);
    } else {
      list[step]();
    }
    onStep();
  }
  list.flushEvents();
  onStep();
}

const arbitraryOptions = fc.record({
  rowHeights: fc.array(fc.integer({min: 100, max: 2500}), {
    minLength: 1,
    maxLength: 20,
  }),
  startRow: fc.integer({min: 1, max: ROW_COUNT - 1}),
  startOffset: fc.constantFrom(0, 60),
  estimatedHeight: fc.integer({min: 100, max: 1500}),
});

const arbitrarySteps = fc.array(
  fc.oneof(
    {weight: 3, arbitrary: fc.integer({min: -600, max: 600})},
    {weight: 6, arbitrary: fc.constantFrom('commitFrame', 'deliverEvent')},
    fc.constantFrom('finishScrolling', 'startTouch', 'endTouch'),
    fc.integer({min: -50_000, max: 50_000}),
  ),
  {maxLength: 150, size: 'max'},
);

const assertListProperty = checkList =>
  fc.assert(
    fc.property(arbitraryOptions, arbitrarySteps, (options, steps) =>
      checkList(createList(options), steps),
    ),
    PROPERTY_OPTIONS,
  );

test('the first frame shows the start row at the start offset', () => {
  assertListProperty(list => {
    expect(list.getOffsetError()).toBe(0);
  });
});

test('no row is prepended while the list is opening', () => {
  fc.assert(
    fc.property(arbitraryOptions, options => {
      const list = createList(options);
      list.flushEvents();
      expect(list.getMountedFrame().first).toBe(options.startRow);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the content moves only by the scrolled distance', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps, () => expect(list.getOffsetError()).toBe(0));
  });
});

test('the mounted row count is bounded', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps, () =>
      expect(list.getMountedRowCount()).toBeLessThan(190),
    );
  });
});

test('the viewport is filled once all events are delivered', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps);
    expect(list.isViewportFilled()).toBe(true);
  });
});

test('the reported position is exact once all events are delivered', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps);
    expect(list.getReportError()).toBe(0);
  });
});

describe('a list that has opened', () => {
  const START_ROW = 200;
  let list: ReturnType<typeof createList>;

  beforeEach(() => {
    list = createList({
      rowHeights: [180, 420, 260, 900],
      startRow: START_ROW,
      startOffset: 0,
      estimatedHeight: 400,
    });
    list.flushEvents();
  });

  function finishOpening() {
    list.finishOpening();
    list.flushEvents();
  }

  /** Scrolls by each of `distances`, handling all events in between, and returns the total distance. */
  function scrollFrames(distances: number[]) {
    let totalDistance = 0;
    for (const distance of distances) {
      totalDistance += list.scrollBy(distance);
      list.flushEvents();
    }
    return totalDistance;
  }

  test.each([8000, -8000])(
    'has room for a whole fling at %i points a second',
    velocity => {
      finishOpening();
      const distance = Math.round(createFling(velocity).distance);
      expect(list.scrollBy(distance)).toBe(distance);
      expect(list.isViewportFilled()).toBe(true);
    },
  );

  test.each([8000, -8000])(
    'keeps ahead of five flings at %i points a second',
    velocity => {
      finishOpening();
      const fling = createFling(velocity);
      const distances = Array(5).fill(getFrameDistances(fling)).flat();
      expect(scrollFrames(distances)).toBe(5 * Math.round(fling.distance));
    },
  );

  test('mounts rows only in the pauses between swipes', () => {
    finishOpening();
    for (let swipeCount = 0; swipeCount < 30; swipeCount += 1) {
      const frameBeforeSwipe = list.getMountedFrame();
      scrollFrames(getFrameDistances(createFling(2000)));
      expect(list.getMountedFrame()).toBe(frameBeforeSwipe);
      list.finishScrolling();
      list.flushEvents();
    }
    expect(list.getMountedFrame().first).toBeGreaterThan(START_ROW);
  });

  test('prepends no row until a resting finger lifts', () => {
    list.startTouch();
    finishOpening();
    expect(list.getMountedFrame().first).toBe(START_ROW);
    list.endTouch();
    list.flushEvents();
    expect(list.getMountedFrame().first).toBeLessThan(START_ROW);
  });
});
