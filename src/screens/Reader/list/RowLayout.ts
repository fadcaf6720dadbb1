/** A point in the list. */
export interface RowPoint {
  row: number;
  /** Distance from the row's top. */
  offset: number;
  rowHeight: number;
}

/** The positions of the measured rows around `originRow`, whose top is y = 0. */
export class RowLayout {
  private readonly originRow: number;
  /** Indexed by row; 0 until the row is measured. */
  private readonly heights: Float64Array;
  private readonly tops: Float64Array;
  /** The contiguous measured rows. `tops` is valid from `firstRow` to `lastRow + 1`. */
  private firstRow: number;
  private lastRow: number;

  constructor(rowCount: number, originRow: number) {
    this.originRow = originRow;
    this.heights = new Float64Array(rowCount + 2);
    this.tops = new Float64Array(rowCount + 2);
    this.firstRow = originRow;
    this.lastRow = originRow - 1;
  }

  setHeight(row: number, height: number): void {
    const {heights, tops} = this;
    if (heights[row] === height) {
      return;
    }
    heights[row] = height;
    if (row < this.originRow) {
      this.firstRow = Math.max(this.firstRow, row + 1);
      while (heights[this.firstRow - 1] > 0) {
        this.firstRow -= 1;
        tops[this.firstRow] = tops[this.firstRow + 1] - heights[this.firstRow];
      }
    } else {
      this.lastRow = Math.min(this.lastRow, row - 1);
      while (heights[this.lastRow + 1] > 0) {
        this.lastRow += 1;
        tops[this.lastRow + 1] = tops[this.lastRow] + heights[this.lastRow];
      }
    }
  }

  isMeasured(first: number, last: number): boolean {
    return this.firstRow <= first && last <= this.lastRow;
  }

  getTop(row: number): number {
    return this.tops[row];
  }

  getBottom(row: number): number {
    return this.tops[row + 1];
  }

  /** Returns the measured row that contains `y`, or else the nearest one. */
  findPoint(y: number): RowPoint {
    let low = this.firstRow;
    let high = this.lastRow;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.tops[middle] <= y) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return {row: low, offset: y - this.tops[low], rowHeight: this.heights[low]};
  }
}
