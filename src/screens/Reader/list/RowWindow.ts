/** Which rows to mount, and the space that stands for measured rows beyond them. */
export interface Frame {
  first: number;
  last: number;
  /** Negative while the list opens part-way into its first row. */
  above: number;
  below: number;
}

/** The row at the top of the view, and how far into it the view is. */
export interface ViewTop {
  row: number;
  offset: number;
}

export interface RowWindowOptions {
  /** Rows are numbered from 1. */
  rowCount: number;
  start: number;
  /** Initial offset of the viewport from the top of row `start`. */
  startOffset: number;
  viewport: number;
  /** A rough height. It decides how many rows to mount at once, never where any row goes. */
  guess(row: number): number;
  onFrame(frame: Frame): void;
  onMove(top: ViewTop): void;
}

/** The rows that make up the scrollable content, less `cut` at the top. */
interface Extent {
  head: number;
  tail: number;
  cut: number;
}

const SCREENS_AHEAD = 3;
const SCREENS_BEHIND = 2;
/** Growing in small steps keeps each frame short. */
const SCREENS_PER_STEP = 0.25;
const ROWS_PER_CATCH_UP = 20;
const EXTENTS_REMEMBERED = 6;
/** With no more than this of a row in view, the next one counts as the top. */
const SLIVER = 4;

/**
 * The geometry of a list that opens at any row without scrolling. It mounts
 * that row first and grows outwards; the scroll view holds the content still
 * as rows are added above. Rows left far behind become blank space of their
 * measured height, so reading on never shifts the offset.
 */
export class RowWindow {
  frame: Frame;
  private viewport: number;
  private top: ViewTop;
  /** Newest first. A scroll event can describe content that has since grown. */
  private extents: Extent[];
  private scroll?: {y: number; contentHeight: number};
  private committed = false;
  private canPrepend = false;
  private readonly heights: number[];
  private readonly options: RowWindowOptions;

  constructor(options: RowWindowOptions) {
    const {start, startOffset, viewport, rowCount} = options;
    this.options = options;
    this.heights = new Array<number>(rowCount + 1).fill(0);
    this.viewport = viewport;
    this.top = {row: start, offset: startOffset};
    const last = this.rowsToFill(start - 1, 1, startOffset + viewport);
    this.extents = [{head: start, tail: last, cut: startOffset}];
    this.frame = {first: start, last, above: -startOffset, below: 0};
  }

  /**
   * Allows rows before `start`. Call it only after the native scroll view has mounted the first
   * frame: without an anchor from an earlier mount, it would show the prepended row at the top.
   */
  enablePrepending(): void {
    this.canPrepend = true;
    this.update();
  }

  didCommit(frame: Frame): void {
    this.committed = frame === this.frame;
    this.update();
  }

  didResize(viewport: number): void {
    this.viewport = viewport;
    this.update();
  }

  didMeasure(row: number, height: number): void {
    this.heights[row] = height;
    this.update();
  }

  didScroll(y: number, contentHeight: number): void {
    this.scroll = {y, contentHeight};
    this.update();
  }

  private update(): void {
    const {first, last} = this.frame;
    if (this.committed && !this.heights.slice(first, last + 1).includes(0)) {
      this.followScroll();
      this.show(this.nextFrame());
    }
  }

  private show(frame: Frame): void {
    const keys = Object.keys(frame) as (keyof Frame)[];
    if (keys.some(key => frame[key] !== this.frame[key])) {
      this.frame = frame;
      this.committed = false;
      this.options.onFrame(frame);
    }
  }

  private followScroll(): void {
    if (!this.scroll) {
      return;
    }
    const {y, contentHeight} = this.scroll;
    this.scroll = undefined;
    const misfits = this.extents.map(({head, tail, cut}) =>
      Math.abs(this.heightOf(head, tail) - cut - contentHeight),
    );
    const extent = this.extents[misfits.indexOf(Math.min(...misfits))];
    const top = this.locate(extent, Math.max(0, y) + extent.cut);
    if (
      top.row !== this.top.row ||
      Math.abs(top.offset - this.top.offset) >= 1
    ) {
      this.top = top;
      const left = this.heights[top.row] - top.offset;
      this.options.onMove(left > SLIVER ? top : {row: top.row + 1, offset: 0});
    }
  }

  private nextFrame(): Frame {
    const {frame, viewport, top} = this;
    const extent = this.extents[0];
    let {head, tail, cut} = extent;
    const y = this.heightOf(head, top.row - 1) + top.offset;
    const from = y - SCREENS_BEHIND * viewport;
    const to = y + (1 + SCREENS_AHEAD) * viewport;
    let first = this.locate(extent, from).row;
    let last = this.locate(extent, to).row;

    // The scroll view steadies itself on the mounted row nearest the view, so that row must outlast each step.
    if (last < frame.first) {
      [first, last] = [
        Math.max(first, frame.first - ROWS_PER_CATCH_UP),
        frame.first,
      ];
    } else if (first > frame.last) {
      [first, last] = [
        frame.last,
        Math.min(last, frame.last + ROWS_PER_CATCH_UP),
      ];
    } else {
      const end = this.heightOf(head, tail);
      const unfilled = y + viewport - end;
      const step = SCREENS_PER_STEP * viewport;
      // With the view unfilled there is no room to scroll, and so no way to hold the content still.
      const mayGrowUp =
        this.canPrepend && unfilled <= 0 && (cut > 0 || (from < 0 && head > 1));
      const mayGrowDown = to > end && tail < this.options.rowCount;
      if (mayGrowUp && (!mayGrowDown || y - cut <= -unfilled)) {
        first = head = from < 0 ? this.rowsToFill(head, -1, step) : head;
        cut = 0;
      } else if (mayGrowDown) {
        last = tail = this.rowsToFill(tail, 1, Math.max(step, unfilled));
      }
      if (mayGrowUp || mayGrowDown) {
        this.extents = [{head, tail, cut}, ...this.extents].slice(
          0,
          EXTENTS_REMEMBERED,
        );
      }
    }
    return {
      first,
      last,
      above: this.heightOf(head, first - 1) - cut,
      below: this.heightOf(last + 1, tail),
    };
  }

  private heightOf(first: number, last: number): number {
    let sum = 0;
    for (let row = first; row <= last; row += 1) {
      sum += this.heights[row];
    }
    return sum;
  }

  private locate({head, tail}: Extent, y: number): ViewTop {
    let row = head;
    let offset = y;
    while (row < tail && offset >= this.heights[row]) {
      offset -= this.heights[row];
      row += 1;
    }
    return {row, offset};
  }

  /** The last of the rows beyond `edge` that are likely to fill `space`. */
  private rowsToFill(edge: number, direction: 1 | -1, space: number): number {
    const end = direction > 0 ? this.options.rowCount : 1;
    let row = edge;
    for (let filled = 0; filled < space && row !== end;) {
      row += direction;
      filled += this.options.guess(row);
    }
    return row;
  }
}
