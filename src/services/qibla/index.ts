import type {Core} from '../core';

export interface QiblaServices {}

export function openQiblaServices(_core: Core): QiblaServices {
  return {};
}
