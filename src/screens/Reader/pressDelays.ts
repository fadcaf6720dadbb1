/** A touch that becomes a scroll within this time never highlights the verse. */
export const PRESS_DELAY_MS = 130;
/** Counted from the end of `PRESS_DELAY_MS`, which gives the usual 500 ms. */
export const LONG_PRESS_DELAY_MS = 370;
