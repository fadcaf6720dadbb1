import type {AdjustablePrayer, MosqueOffsets} from '../../types/prayerOffsets';
import type {CivilDate, DayTimes, TimesConfig} from '../../types/prayer';
import {addDays, MINUTE} from '../calendar/dates';
import {
  getMethodTimes,
  MINUTES_BEFORE_DAY_END,
  type MethodTimes,
} from './methodTimes';

/** Moves each prayer as far as the order of the times, and sunset, allow. */
function applyMosqueOffsets(
  times: MethodTimes,
  offsets: MosqueOffsets,
): Record<AdjustablePrayer, number> {
  const {dayStart, sunrise, earliestMaghrib, limitToDay} = times;
  const movePrayer = (
    prayer: AdjustablePrayer,
    min: number,
    max = Infinity,
  ): number =>
    Math.min(max, Math.max(min, times[prayer] + offsets[prayer] * MINUTE));

  const fajr = movePrayer('fajr', dayStart, sunrise - MINUTE);
  const maghrib = limitToDay(
    movePrayer('maghrib', earliestMaghrib),
    MINUTES_BEFORE_DAY_END.maghrib,
  );
  const dhuhr = movePrayer('dhuhr', sunrise + MINUTE, maghrib - 2 * MINUTE);
  const asr = movePrayer('asr', dhuhr + MINUTE, maghrib - MINUTE);
  const isha = limitToDay(
    movePrayer('isha', maghrib + MINUTE),
    MINUTES_BEFORE_DAY_END.isha,
  );
  return {fajr, dhuhr, asr, maghrib, isha};
}

/** In a night that is no longer than the margin, Suhoor ends midway between the previous Iftar and `fajr`. */
function getSuhoorEnd(
  date: CivilDate,
  fajr: number,
  dayStart: number,
  config: TimesConfig,
): number {
  const suhoor = fajr - config.suhoorMarginMin * MINUTE;
  if (suhoor >= dayStart) {
    return suhoor;
  }
  const previousIftar = applyMosqueOffsets(
    getMethodTimes(addDays(date, -1), config),
    config.mosqueOffsets,
  ).maghrib;
  return suhoor > previousIftar
    ? suhoor
    : Math.round((previousIftar + fajr) / 2 / MINUTE) * MINUTE;
}

/** The times of a day, anywhere on Earth: always six, in order, and over before the next day's Fajr. */
export function prayerTimes(date: CivilDate, config: TimesConfig): DayTimes {
  const methodTimes = getMethodTimes(date, config);
  const {sunrise, estimated, maghribMethod, dayStart} = methodTimes;
  const {fajr, dhuhr, asr, maghrib, isha} = applyMosqueOffsets(
    methodTimes,
    config.mosqueOffsets,
  );
  return {
    date,
    fajr,
    sunrise,
    dhuhr,
    asr,
    maghrib,
    isha,
    suhoor: getSuhoorEnd(date, fajr, dayStart, config),
    iftar: maghrib,
    estimated,
    maghribMethod,
  };
}
