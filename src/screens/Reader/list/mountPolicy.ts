/**
 * Points kept mounted beyond each edge of a still viewport. Android stops a fling at the end of
 * the content, and its fastest one, 8,000 points a second, travels about 7,200.
 */
const IDLE_OVERSCAN = 7400;

/** While the list moves, nothing is mounted until the overscan ahead falls below both of these. */
const MIN_OVERSCAN = 1600;
/** A fling travels about this many frames' worth of its current speed. */
const FLING_FRAME_COUNT = 50;

/** Every mounted row adds to the cost of a commit, so a long scroll keeps only this much behind it. */
const TRAILING_OVERSCAN = 1200;

/** A batch mounted during a scroll covers this many frames of it, which outlasts its own rendering. */
const BATCH_FRAME_COUNT = 5;
const IDLE_BATCH_HEIGHT = 800;

export interface ListState {
  viewportHeight: number;
  /** Mounted height beyond each edge of the viewport; negative if the viewport is not filled. */
  overscanAbove: number;
  overscanBelow: number;
  canMountAbove: boolean;
  canMountBelow: boolean;
  /** Points per scroll event: positive towards later rows, and 0 while the list is still. */
  velocity: number;
  /** True during the first frames, which mount only what fills the viewport. */
  isOpening: boolean;
}

export interface Batch {
  direction: 1 | -1;
  /** Estimated height of the rows to mount. */
  height: number;
}

/** Returns how far beyond each edge of the viewport rows stay mounted when a batch is added. */
export function getOverscanLimits(velocity: number): {
  above: number;
  below: number;
} {
  return {
    above: velocity > 0 ? TRAILING_OVERSCAN : IDLE_OVERSCAN,
    below: velocity < 0 ? TRAILING_OVERSCAN : IDLE_OVERSCAN,
  };
}

/** Decides which rows to mount next. Mounting lengthens a frame, so it waits for a pause when it can. */
export function planBatch(state: ListState): Batch | undefined {
  const {viewportHeight, velocity} = state;
  const above = state.canMountAbove ? state.overscanAbove : Infinity;
  const below = state.canMountBelow ? state.overscanBelow : Infinity;

  // This comes before any prepend: a list that cannot scroll cannot hold its content still.
  if (below <= 0) {
    return {direction: 1, height: Math.max(-below, viewportHeight / 2)};
  }
  if (velocity === 0) {
    const deficit = IDLE_OVERSCAN - Math.min(above, below);
    if (state.isOpening || deficit <= 0) {
      return undefined;
    }
    const direction = above < below ? -1 : 1;
    return {direction, height: Math.min(deficit, IDLE_BATCH_HEIGHT)};
  }

  const speed = Math.abs(velocity);
  const ahead = velocity > 0 ? below : above;
  const flingDistance = Math.min(speed * FLING_FRAME_COUNT, IDLE_OVERSCAN);
  if (ahead >= Math.max(MIN_OVERSCAN, flingDistance)) {
    return undefined;
  }
  const height = Math.min(speed * BATCH_FRAME_COUNT, MIN_OVERSCAN);
  // Android restarts a fling at each prepend, so upward batches are few and tall.
  return velocity > 0
    ? {direction: 1, height}
    : {direction: -1, height: Math.max(height, viewportHeight)};
}
