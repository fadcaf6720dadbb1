import type {TimesSettings} from '../../types/prayer';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {openFastLog, type FastLogService} from './fastLog';
import {openHijriCalendar, type HijriCalendarService} from './hijriCalendar';
import {openMosqueOffsets, type MosqueOffsetsService} from './mosqueOffsets';
import {createTimesSettings} from './timesSettings';
import {createWallClock, type WallClock} from './wallClock';

export interface TimesServices {
  wallClock: Store<WallClock>;
  hijriCalendar: HijriCalendarService;
  mosqueOffsets: MosqueOffsetsService;
  timesSettings: Store<TimesSettings | null>;
  fastLog: FastLogService;
}

export function openTimesServices(core: Core): TimesServices {
  const hijriCalendar = openHijriCalendar(core);
  const mosqueOffsets = openMosqueOffsets(core);
  return {
    wallClock: createWallClock(core.device),
    hijriCalendar,
    mosqueOffsets,
    timesSettings: createTimesSettings(
      core.settings,
      hijriCalendar,
      mosqueOffsets,
    ),
    fastLog: openFastLog(core, hijriCalendar),
  };
}
