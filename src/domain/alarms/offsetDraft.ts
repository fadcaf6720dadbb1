import {toLatinDigits} from '../digits';

export const OFFSET_DIRECTIONS = ['before', 'none', 'after'] as const;

/** The state of the offset control. The sign is separate, because a number pad has no minus key. */
export interface OffsetDraft {
  direction: (typeof OFFSET_DIRECTIONS)[number];
  /** Raw input. Ignored while `direction` is `none`. */
  minutes: string;
}

export type OffsetError =
  'offsetMissing' | 'offsetNotInteger' | 'offsetTooLarge';

export type OffsetResult =
  | {offsetMin: number; error?: undefined}
  | {offsetMin?: undefined; error: OffsetError};

const DEFAULT_MINUTES = '10';
/** A plus, a hyphen, a minus sign or an en dash. */
const LEADING_SIGN = /^\s*([+\-−–])\s*/;
/** An integer with an optional zero fraction and unit: "10", "10,0", "10 min". */
const WHOLE_MINUTES = /^(\d+)(?:[.,٫]0{0,2})?\s*(?:m|mins?|minutes?)?$/i;

export function getOffsetDirection(
  offsetMin: number,
): OffsetDraft['direction'] {
  if (offsetMin === 0) {
    return 'none';
  }
  return offsetMin < 0 ? 'before' : 'after';
}

export function createOffsetDraft(offsetMin: number): OffsetDraft {
  return {
    direction: getOffsetDirection(offsetMin),
    minutes: offsetMin === 0 ? DEFAULT_MINUTES : String(Math.abs(offsetMin)),
  };
}

/** Sets `minutes` to `text`. A leading sign is removed from `text` and sets `direction`. */
export function setOffsetMinutes(
  draft: OffsetDraft,
  text: string,
): OffsetDraft {
  const sign = LEADING_SIGN.exec(text)?.[1];
  if (sign === undefined) {
    return {...draft, minutes: text};
  }
  return {
    direction: sign === '+' ? 'after' : 'before',
    minutes: text.replace(LEADING_SIGN, ''),
  };
}

export function parseOffset(
  {direction, minutes}: OffsetDraft,
  maxMinutes: number,
): OffsetResult {
  if (direction === 'none') {
    return {offsetMin: 0};
  }
  const text = toLatinDigits(minutes).trim();
  const match = WHOLE_MINUTES.exec(text);
  if (!match) {
    return {error: text === '' ? 'offsetMissing' : 'offsetNotInteger'};
  }
  const magnitude = Number(match[1]);
  if (magnitude > maxMinutes) {
    return {error: 'offsetTooLarge'};
  }
  const isNegative = direction === 'before' && magnitude > 0;
  return {offsetMin: isNegative ? -magnitude : magnitude};
}
