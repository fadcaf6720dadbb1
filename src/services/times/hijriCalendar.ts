import {
  changeAdjustment,
  mergeCalendars,
  updateRamadanEntry,
} from '../../domain/calendar/calendarChanges';
import {dateAt} from '../../domain/calendar/zones';
import {
  hijriCalendarSchema,
  type HijriCalendar,
  type MonthLength,
} from '../../types/hijriCalendar';
import type {Store} from '../../types/store';
import type {Core} from '../core';

/** Follows `settings.hijriAdjust`. Each setter resolves to whether the change reached storage. */
export interface HijriCalendarService extends Store<HijriCalendar> {
  setStartDelay(hijriYear: number, startDelayDays: number): Promise<boolean>;
  setDayCount(hijriYear: number, dayCount: MonthLength): Promise<boolean>;
}

export function openHijriCalendar({
  device: {clock},
  settings,
  storage,
}: Core): HijriCalendarService {
  const record = storage.openRecord({
    key: 'hijriCalendar',
    schema: hijriCalendarSchema,
    initialFields: {hijriAdjust: settings.get().hijriAdjust},
    merge: mergeCalendars,
  });

  function applyAdjustment(): void {
    const {hijriAdjust} = settings.get();
    if (hijriAdjust !== record.get().hijriAdjust) {
      const today = dateAt(clock.now(), clock.timeZone());
      record.update(changeAdjustment(record.get(), hijriAdjust, today));
    }
  }
  applyAdjustment();
  settings.subscribe(applyAdjustment);
  record.subscribe(applyAdjustment);

  return {
    get: record.get,
    subscribe: record.subscribe,
    setStartDelay: (year, startDelayDays) =>
      record.update(updateRamadanEntry(record.get(), year, {startDelayDays})),
    setDayCount: (year, dayCount) =>
      record.update(updateRamadanEntry(record.get(), year, {dayCount})),
  };
}
