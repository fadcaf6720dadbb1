import type {Core} from '../core';

export interface AlarmsServices {}

export function openAlarmsServices(_core: Core): AlarmsServices {
  return {};
}
