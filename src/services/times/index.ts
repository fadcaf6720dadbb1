import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createWallClock, type WallClock} from './wallClock';

export interface TimesServices {
  wallClock: Store<WallClock>;
}

export function openTimesServices(core: Core): TimesServices {
  return {wallClock: createWallClock(core.device)};
}
