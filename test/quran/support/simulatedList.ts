import {RowWindow} from '../../../src/screens/Reader/list/RowWindow';
import {createScrollView} from './scrollView';

export const VIEWPORT_HEIGHT = 700;
export const ROW_COUNT = 400;

/** Connects a `RowWindow` to a simulated scroll view through an event queue, as on a phone. */
export function createList({
  rowHeights,
  startRow,
  startOffset,
  estimatedHeight,
}) {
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
    startRow,
    startOffset,
    viewportHeight: VIEWPORT_HEIGHT,
    estimateRowHeight: () => estimatedHeight,
    onViewportChange({top}) {
      reportedY = getRowTop(top.row) + top.offset;
    },
  });

  function queueScrollEvent() {
    const {scrollY, contentHeight} = scrollView;
    eventQueue.push(() => rowWindow.setScrollOffset(scrollY, contentHeight));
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
      rows.forEach(({key, height}) => rowWindow.setRowHeight(key, height)),
    );
    if (scrollAdjustment !== 0) {
      queueScrollEvent();
    }
    rowWindow.commitFrame(frame);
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
    finishOpening: () => rowWindow.finishOpening(),
    finishScrolling: () => rowWindow.finishScrolling(),
    startTouch: () => rowWindow.setTouched(true),
    endTouch: () => rowWindow.setTouched(false),
    getMountedFrame: () => mountedFrame,
    isViewportFilled: scrollView.isViewportFilled,
    getMountedRowCount: () => mountedFrame.last - mountedFrame.first + 1,
    getReportError: () => Math.abs(reportedY - expectedY),
    /** Returns the distance between the displayed and the expected content offset. */
    getOffsetError() {
      const row = scrollView.getTopRow()!.key as number;
      return getRowTop(row) - scrollView.getRowOffset(row)! - expectedY;
    },
    /** Returns the distance scrolled after clamping to the content. */
    scrollBy(distance: number) {
      const actualDistance = scrollView.scrollBy(distance);
      expectedY += actualDistance;
      queueScrollEvent();
      return actualDistance;
    },
  };
}
