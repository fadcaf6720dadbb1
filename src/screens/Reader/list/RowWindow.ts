import isEqual from 'fast-deep-equal';
import {getOverscanLimits, planBatch, type Batch} from './mountPolicy';
import {RowLayout, type RowPoint} from './RowLayout';

/** Which rows to mount, and the space that stands for measured rows beyond them. */
export interface Frame {
  first: number;
  last: number;
  /** Negative while the list opens part-way into its first row. */
  above: number;
  below: number;
}

export interface Viewport {
  top: RowPoint;
  bottom: RowPoint;
  /** False when the first layout or a resize caused the report. */
  isScroll: boolean;
}

export interface RowWindowOptions {
  /** Rows are numbered from 1. */
  rowCount: number;
  startRow: number;
  /** Initial offset of the viewport from the top of `startRow`. */
  startOffset: number;
  /** An estimate, used until `setViewportHeight` is called. */
  viewportHeight: number;
  /** Decides how many rows to mount at once, never where a row goes. */
  estimateRowHeight(row: number): number;
  onViewportChange(viewport: Viewport): void;
}

/** The rows that make up the scrollable content, less `clippedHeight` at the top. */
interface Extent {
  first: number;
  last: number;
  clippedHeight: number;
}

const MAX_CATCH_UP_ROW_COUNT = 20;
const MAX_EXTENT_COUNT = 6;

/**
 * The geometry of a list that opens at any row without scrolling. It mounts
 * that row first and grows outwards; the scroll view holds the content still
 * as rows are added above. Rows left far behind become blank space of their
 * measured height, so reading on never shifts the offset.
 */
export class RowWindow {
  frame: Frame;
  /** Receives each new frame, and must pass it to `commitFrame` once it is mounted. */
  onFrame?: (frame: Frame) => void;
  private readonly options: RowWindowOptions;
  private readonly layout: RowLayout;
  /** Newest first. A scroll event can describe content that has since grown. */
  private extents: Extent[];
  private top: Pick<RowPoint, 'row' | 'offset'>;
  private viewportHeight: number;
  private velocity = 0;
  private pendingScroll?: {y: number; contentHeight: number};
  private hasPendingResize = false;
  private isCommitted = false;
  private isOpening = true;
  private isScrolling = false;
  private isTouched = false;

  constructor(options: RowWindowOptions) {
    const {startRow, startOffset, viewportHeight, rowCount} = options;
    this.options = options;
    this.layout = new RowLayout(rowCount, startRow);
    this.viewportHeight = viewportHeight;
    this.top = {row: startRow, offset: startOffset};
    const height = startOffset + viewportHeight;
    const last = this.findBatchEnd(startRow - 1, {direction: 1, height});
    this.extents = [{first: startRow, last, clippedHeight: startOffset}];
    this.frame = {first: startRow, last, above: -startOffset, below: 0};
  }

  /**
   * Allows rows before `startRow`. Call it only after the native scroll view has mounted the first
   * frame: without an anchor from an earlier mount, it would show the prepended row at the top.
   */
  finishOpening(): void {
    this.isOpening = false;
    this.update();
  }

  commitFrame(frame: Frame): void {
    this.isCommitted = frame === this.frame;
    this.update();
  }

  setViewportHeight(height: number): void {
    this.viewportHeight = height;
    this.hasPendingResize = true;
    this.update();
  }

  setRowHeight(row: number, height: number): void {
    this.layout.setHeight(row, height);
    this.update();
  }

  setScrollOffset(y: number, contentHeight: number): void {
    this.pendingScroll = {y, contentHeight};
    this.isScrolling = true;
    this.update();
  }

  finishScrolling(): void {
    this.isScrolling = false;
    this.velocity = 0;
    this.update();
  }

  /** A prepend emits a scroll event, which cancels a press, so none happens under a resting finger. */
  setTouched(isTouched: boolean): void {
    this.isTouched = isTouched;
    this.update();
  }

  private update(): void {
    const {first, last} = this.frame;
    const isLaidOut = this.isCommitted && this.layout.isMeasured(first, last);
    this.applyPendingScroll(isLaidOut);
    if (!isLaidOut) {
      return;
    }
    if (this.hasPendingResize) {
      this.hasPendingResize = false;
      this.reportViewport(false);
    }
    const frame = this.buildFrame(...this.chooseRows());
    if (!isEqual(frame, this.frame)) {
      this.frame = frame;
      this.isCommitted = false;
      this.onFrame?.(frame);
    }
  }

  /** The event's content height identifies the extent that its offset is relative to. */
  private applyPendingScroll(isLaidOut: boolean): void {
    const {layout, pendingScroll} = this;
    if (!pendingScroll) {
      return;
    }
    const errors = this.extents.map(extent => {
      const height = layout.getBottom(extent.last) - this.getExtentTop(extent);
      return layout.isMeasured(extent.first, extent.last)
        ? Math.abs(height - pendingScroll.contentHeight)
        : Infinity;
    });
    const minError = Math.min(...errors);
    if (!isLaidOut && minError >= 1) {
      return;
    }
    this.pendingScroll = undefined;
    const extent = this.extents[errors.indexOf(minError)];
    const y = this.getExtentTop(extent) + Math.max(0, pendingScroll.y);
    const distance = y - this.getViewportTop();
    if (Math.abs(distance) >= 1) {
      this.velocity = this.isScrolling ? distance : 0;
      this.top = layout.findPoint(y);
      this.reportViewport(true);
    }
  }

  private reportViewport(isScroll: boolean): void {
    const y = this.getViewportTop();
    this.options.onViewportChange({
      top: this.layout.findPoint(y),
      bottom: this.layout.findPoint(y + this.viewportHeight),
      isScroll,
    });
  }

  /** Returns the first and last row to mount, and whether the content may extend upwards. */
  private chooseRows(): [first: number, last: number, growsUpwards?: boolean] {
    const {frame, layout, viewportHeight, velocity, isOpening} = this;
    const top = this.getViewportTop();
    const bottom = top + viewportHeight;
    const limits = getOverscanLimits(velocity);
    const first = Math.max(frame.first, this.findRow(top - limits.above));
    const last = Math.min(frame.last, this.findRow(bottom + limits.below));

    // The viewport has outrun the mounted rows. The scroll view anchors to the nearest one, which must outlast each step.
    if (this.findRow(top) < frame.first) {
      const limit = frame.first - MAX_CATCH_UP_ROW_COUNT;
      const row = this.findRow(top - viewportHeight);
      return [Math.max(row, limit), Math.max(last, frame.first)];
    }
    if (this.findRow(top) > frame.last) {
      const limit = frame.last + MAX_CATCH_UP_ROW_COUNT;
      const row = this.findRow(bottom + viewportHeight);
      return [Math.min(first, frame.last), Math.min(row, limit)];
    }

    const isPressed = this.isTouched && velocity === 0;
    const batch = planBatch({
      viewportHeight,
      velocity,
      isOpening,
      overscanAbove: top - layout.getTop(first) + Math.min(frame.above, 0),
      overscanBelow: layout.getBottom(last) - bottom,
      canMountAbove: !isOpening && !isPressed && (first > 1 || frame.above < 0),
      canMountBelow: last < this.options.rowCount,
    });
    if (!batch) {
      // Distant rows are unmounted with the next batch, which saves a commit.
      return [frame.first, frame.last];
    }
    return batch.direction < 0
      ? [this.findBatchEnd(first, batch), last, true]
      : [first, this.findBatchEnd(last, batch)];
  }

  /** Extends the content to include rows `first` to `last`, and returns the frame that mounts them. */
  private buildFrame(first: number, last: number, growsUpwards = false): Frame {
    const {layout} = this;
    const [previous] = this.extents;
    const extent = {
      first: Math.min(first, previous.first),
      last: Math.max(last, previous.last),
      clippedHeight: growsUpwards ? 0 : previous.clippedHeight,
    };
    if (!isEqual(extent, previous)) {
      this.extents = [extent, ...this.extents].slice(0, MAX_EXTENT_COUNT);
    }
    return {
      first,
      last,
      above: layout.getTop(first) - this.getExtentTop(extent),
      below: layout.getBottom(extent.last) - layout.getBottom(last),
    };
  }

  private getViewportTop(): number {
    return this.layout.getTop(this.top.row) + this.top.offset;
  }

  private getExtentTop({first, clippedHeight}: Extent): number {
    return this.layout.getTop(first) + clippedHeight;
  }

  private findRow(y: number): number {
    return this.layout.findPoint(y).row;
  }

  /** Returns the last of the rows beyond `edgeRow` that are estimated to fill the batch. */
  private findBatchEnd(edgeRow: number, {direction, height}: Batch): number {
    const limit = direction > 0 ? this.options.rowCount : 1;
    let row = edgeRow;
    let filledHeight = 0;
    while (filledHeight < height && row !== limit) {
      row += direction;
      filledHeight += this.options.estimateRowHeight(row);
    }
    return row;
  }
}
