import type {Core} from '../core';

export interface DuasServices {}

export function openDuasServices(_core: Core): DuasServices {
  return {};
}
