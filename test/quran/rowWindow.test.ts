import fc from 'fast-check';
import {RowWindow} from '../../src/screens/Reader/list/RowWindow';
import {createScrollView} from './support/scrollView';

const VIEWPORT_HEIGHT = 700;
const ROW_COUNT = 400;
/** Maximum distance that the native view scrolls before JavaScript handles the queued events. */
const MAX_EVENT_LAG = 2 * VIEWPORT_HEIGHT;
const PROPERTY_OPTIONS = {seed: 1448, numRuns: 150};

/** Connects a `RowWindow` to a simulated scroll view through an event queue, as on a phone. */
function createList({rowHeights, startRow, startOffset, estimatedHeight}) {
  const getRowHeight = (row: number) =>
    row === ROW_COUNT ? VIEWPORT_HEIGHT : rowHeights[row % rowHeights.length];
  const getRowTop = (row: number): number =>
    row === 1 ? 0 : getRowTop(row - 1) + getRowHeight(row - 1);

  const scrollView = createScrollView(VIEWPORT_HEIGHT);
  const eventQueue: (() => void)[] = [];
  let expectedY = getRowTop(startRow) + startOffset;
  let reportedY = expectedY;
  let mountedFrame;
  const rowWindow = new RowWindow({
    rowCount: ROW_COUNT,
    start: startRow,
    startOffset,
    viewport: VIEWPORT_HEIGHT,
    guess: () => estimatedHeight,
    onFrame: () => {},
    onMove({row, offset}) {
      reportedY = getRowTop(row) + offset;
    },
  });

  function queueScrollEvent() {
    const {scrollY, contentHeight} = scrollView;
    eventQueue.push(() => rowWindow.didScroll(scrollY, contentHeight));
  }

  function commitFrame() {
    const {frame} = rowWindow;
    if (frame === mountedFrame) {
      return;
    }
    mountedFrame = frame;
    const rows = Array.from(
      {length: frame.last - frame.first + 1},
      (_, index) => ({
        key: frame.first + index,
        height: getRowHeight(frame.first + index),
      }),
    );
    const scrollAdjustment = scrollView.mountContent({...frame, rows});
    eventQueue.push(() =>
      rows.forEach(({key, height}) => rowWindow.didMeasure(key, height)),
    );
    if (scrollAdjustment !== 0) {
      queueScrollEvent();
    }
    rowWindow.didCommit(frame);
  }

  const deliverEvent = () => eventQueue.shift()?.();

  function flushEvents() {
    while (eventQueue.length > 0 || rowWindow.frame !== mountedFrame) {
      deliverEvent();
      commitFrame();
    }
  }

  commitFrame();

  return {
    commitFrame,
    deliverEvent,
    flushEvents,
    enablePrepending: () => rowWindow.enablePrepending(),
    getFirstMountedRow: () => mountedFrame.first,
    isViewportFilled: scrollView.isViewportFilled,
    getMountedRowCount: () => mountedFrame.last - mountedFrame.first + 1,
    getReportError: () => Math.abs(reportedY - expectedY),
    /** Returns the distance between the displayed and the expected content offset. */
    getOffsetError() {
      const row = scrollView.getTopRow()!.key as number;
      return getRowTop(row) - scrollView.getRowOffset(row)! - expectedY;
    },
    scrollBy(distance: number) {
      expectedY += scrollView.scrollBy(distance);
      queueScrollEvent();
    },
  };
}

/** Applies `steps` (scroll distances and method names) to `list`, calling `onStep` after each. */
function applySteps(list, steps, onStep = () => {}) {
  list.enablePrepending();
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

test('no row is prepended before prepending is enabled', () => {
  fc.assert(
    fc.property(arbitraryOptions, options => {
      const list = createList(options);
      list.flushEvents();
      expect(list.getFirstMountedRow()).toBe(options.startRow);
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
      expect(list.getMountedRowCount()).toBeLessThan(60),
    );
  });
});

test('the viewport is filled once all events are delivered', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps);
    expect(list.isViewportFilled()).toBe(true);
  });
});

test('the reported position is within 4 points once all events are delivered', () => {
  assertListProperty((list, steps) => {
    applySteps(list, steps);
    expect(list.getReportError()).toBeLessThanOrEqual(4);
  });
});
