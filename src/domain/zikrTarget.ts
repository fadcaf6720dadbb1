import {toLatinDigits} from './digits';

export const MAX_TARGET = 999_999;

export type TargetParseResult =
  | {valid: true; target: number}
  | {valid: false; error: 'empty' | 'notInteger' | 'outOfRange'};

const INTEGER_PATTERN = /^[-+]?\d+$/;

/**
 * An integer with one kind of group separator (comma, period, space,
 * apostrophe, U+060C or U+066C), such as "70,000" or the Indian "1,25,000".
 */
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([,.\s'’\u060c\u066c])(\d{2,3}\1)*\d{3}$/;

/** Parses `input` as an integer from 1 to `MAX_TARGET`. */
export function parseTarget(input: string): TargetParseResult {
  const text = toLatinDigits(input).trim();
  if (text === '') {
    return {valid: false, error: 'empty'};
  }
  const digits = GROUPED_INTEGER_PATTERN.test(text)
    ? text.replace(/\D/g, '')
    : text;
  if (!INTEGER_PATTERN.test(digits)) {
    return {valid: false, error: 'notInteger'};
  }
  const target = Number(digits);
  if (target < 1 || target > MAX_TARGET) {
    return {valid: false, error: 'outOfRange'};
  }
  return {valid: true, target};
}
