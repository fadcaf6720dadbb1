import type {Store} from '../../types/store';
import type {Core} from '../core';
import {openFastLog, type FastLogService} from './fastLog';
import {createWallClock, type WallClock} from './wallClock';

export interface TimesServices {
  wallClock: Store<WallClock>;
  fastLog: FastLogService;
}

export function openTimesServices(core: Core): TimesServices {
  return {wallClock: createWallClock(core.device), fastLog: openFastLog(core)};
}
