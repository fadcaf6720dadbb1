import type {Core} from '../core';

export interface TimesServices {}

export function openTimesServices(_core: Core): TimesServices {
  return {};
}
