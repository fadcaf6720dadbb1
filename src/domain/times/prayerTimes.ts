import {
  PRAYERS,
  type CivilDate,
  type DayTimes,
  type Prayer,
  type TimesConfig,
} from '../../types/prayer';
import type {Settings} from '../../types/settings';
import {addDays, HOUR, MINUTE} from '../calendar/dates';
import {ramadanDay} from '../calendar/ramadan';
import {METHODS, type Method} from './methods';
import {getSunTimes, type SunTimes} from './sun';

const HALF_DAY = 12 * HOUR;
/** The highest whole latitude at which the sun rises and sets on every day of the year. */
const LAST_ORDINARY_LATITUDE = 65;
/** Moments this far apart stay in order whatever margins a method adds. */
const ROOM = 12 * MINUTE;
/** In a shorter afternoon the sun stays within about a degree of the horizon, and casts no shadow to measure. */
const SHORTEST_AFTERNOON = 100 * MINUTE;

const isBetween = (from: number, at: number, to: number): boolean =>
  from + ROOM < at && at < to - ROOM;

const risesAndSets = ({sunrise, dhuhr, sunset}: SunTimes): boolean =>
  isBetween(dhuhr - HALF_DAY, sunrise, dhuhr) &&
  isBetween(dhuhr, sunset, dhuhr + HALF_DAY);

const castsShadow = ({dhuhr, asr, sunset}: SunTimes): boolean =>
  sunset - dhuhr > SHORTEST_AFTERNOON && isBetween(dhuhr, asr, sunset);

const middleOfLastNight = ({dhuhr}: SunTimes): number =>
  Math.round((dhuhr - HALF_DAY) / MINUTE) * MINUTE;

/** A moment as the method's timetable gives it. Maghrib always rounds up, so Iftar never precedes sunset. */
function listed(method: Method, prayer: Prayer, moment: number): number {
  const minutes = moment / MINUTE + (method.margins[prayer] ?? 0);
  const up = method.roundsUp || prayer === 'maghrib';
  return (up ? Math.floor(minutes) + 1 : Math.round(minutes)) * MINUTE;
}

/**
 * The times of a day, anywhere on Earth: always six, in order, and over before
 * the next day's Fajr. A day without a sunrise or sunset borrows them from
 * latitude 65°, and a twilight that lasts all night ends in the middle of it.
 */
export function prayerTimes(date: CivilDate, config: TimesConfig): DayTimes {
  const method = METHODS[config.method];
  const here = getSunTimes(date, config);
  const borrowed = !risesAndSets(here);
  const lat = Math.sign(config.lat) * LAST_ORDINARY_LATITUDE;
  const sun = borrowed ? getSunTimes(date, {...config, lat}) : here;

  const sunrise = listed(method, 'sunrise', sun.sunrise);
  const hasAsr = castsShadow(sun);
  const asr = hasAsr ? sun.asr : (sun.dhuhr + sun.sunset) / 2;
  const lateEvening = here.dhuhr + HALF_DAY - ROOM;
  const maghrib = listed(method, 'maghrib', Math.min(sun.maghrib, lateEvening));

  const earliest = middleOfLastNight(here);
  const dawns = [here, sun].map(at => listed(method, 'fajr', at.fajr));
  const fajr = dawns.find(at => earliest <= at && at < sunrise) ?? earliest;

  const rule = method.isha;
  const dusks =
    'angle' in rule
      ? [here, sun].map(at => listed(method, 'isha', at.isha))
      : [
          maghrib +
            MINUTE *
              (ramadanDay(date, config.hijriAdjust)
                ? rule.ramadanMinutes
                : rule.minutes),
        ];
  const latest = (): number =>
    middleOfLastNight(getSunTimes(addDays(date, 1), config)) - MINUTE;
  const isha =
    dusks.find(at => maghrib < at && (at < lateEvening || at <= latest())) ??
    latest();

  const isEstimated: Record<Prayer, boolean> = {
    fajr: fajr !== dawns[0],
    sunrise: borrowed,
    dhuhr: false,
    asr: borrowed || !hasAsr,
    maghrib:
      borrowed || ('maghribAngle' in method && sun.maghrib === sun.sunset),
    isha: isha !== dusks[0] || (borrowed && 'minutes' in rule),
  };
  return {
    date,
    fajr,
    sunrise,
    dhuhr: listed(method, 'dhuhr', here.dhuhr),
    asr: listed(method, 'asr', asr),
    maghrib,
    isha,
    suhoor: fajr - config.suhoorMarginMin * MINUTE,
    iftar: maghrib,
    estimated: PRAYERS.filter(prayer => isEstimated[prayer]),
  };
}

/** Null until the user has set a place. */
export function timesConfig(
  settings: Settings,
  zone: string,
): TimesConfig | null {
  const {lat, lng, method, asrSchool, suhoorMarginMin, hijriAdjust} = settings;
  return lat === null || lng === null
    ? null
    : {lat, lng, zone, method, asrSchool, suhoorMarginMin, hijriAdjust};
}
