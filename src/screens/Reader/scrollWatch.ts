const STILL_AFTER_MS = 150;
/** A glide is a run of movements; a single one is a jump that is already over. */
const MOVES_IN_A_GLIDE = 3;

export interface ScrollWatch {
  moved(): void;
  isGliding(): boolean;
}

export function watchScrolling(now: () => number): ScrollWatch {
  let lastMove = -Infinity;
  let moves = 0;
  const justMoved = (): boolean => Math.abs(now() - lastMove) < STILL_AFTER_MS;
  return {
    moved() {
      moves = justMoved() ? moves + 1 : 1;
      lastMove = now();
    },
    isGliding: () => moves >= MOVES_IN_A_GLIDE && justMoved(),
  };
}
