import {
  PRAYERS,
  type CivilDate,
  type DayTimes,
  type Prayer,
  type TimesConfig,
} from '../../types/prayer';
import {addDays, DAY, HOUR, MINUTE} from '../calendar/dates';
import {ramadanDay} from '../calendar/ramadan';
import {findSunset, getElevationDelay} from './horizon';
import {methodOfCountry, METHODS, type Method} from './methods';
import {getSunTimes, type SunTimes} from './sun';

/** A day's times under a method, with the bounds that any adjustment of them must respect. All are whole minutes. */
export interface MethodTimes extends Pick<
  DayTimes,
  Prayer | 'estimated' | 'maghribMethod'
> {
  /** The earliest Fajr, at solar midnight. */
  dayStart: number;
  /** The first minute after sunset, at the location's elevation if the country's method uses it. */
  earliestMaghrib: number;
  /** Returns `instant`, or `minutesBefore` the next day's `dayStart` if that is earlier. */
  limitToDay(instant: number, minutesBefore: number): number;
}

/** The last two minutes of a day are kept for these, so that they stay in order on the shortest night. */
export const MINUTES_BEFORE_DAY_END = {maghrib: 2, isha: 1};

const HALF_DAY = 12 * HOUR;
/** The highest whole latitude at which the sun rises and sets on every day of the year. */
const LAST_ORDINARY_LATITUDE = 65;
/** Instants this far apart stay in order whatever margins a method adds. */
const MIN_GAP = 12 * MINUTE;
/** In a shorter afternoon the sun stays within about a degree of the horizon, and casts no shadow to measure. */
const SHORTEST_AFTERNOON = 100 * MINUTE;

const isBetween = (from: number, at: number, to: number): boolean =>
  from + MIN_GAP < at && at < to - MIN_GAP;

const risesAndSets = ({sunrise, dhuhr, sunset}: SunTimes): boolean =>
  isBetween(dhuhr - HALF_DAY, sunrise, dhuhr) &&
  isBetween(dhuhr, sunset, dhuhr + HALF_DAY);

const castsShadow = ({dhuhr, asr, sunset}: SunTimes): boolean =>
  sunset - dhuhr > SHORTEST_AFTERNOON && isBetween(dhuhr, asr, sunset);

const getNextMinute = (instant: number): number =>
  (Math.floor(instant / MINUTE) + 1) * MINUTE;

/** A sunset in the last minutes before solar midnight postpones the start, so that Maghrib and Isha can follow it. */
function getDayStart({dhuhr}: SunTimes, config: TimesConfig): number {
  const midnight = Math.round((dhuhr - HALF_DAY) / MINUTE) * MINUTE;
  if (Math.abs(config.lat) <= LAST_ORDINARY_LATITUDE) {
    return midnight;
  }
  const previousEnd =
    getNextMinute(findSunset(dhuhr - DAY, config)) +
    MINUTES_BEFORE_DAY_END.maghrib * MINUTE;
  return previousEnd > midnight ? previousEnd : midnight;
}

/** Adds the method's margin and rounds. Maghrib always rounds up, so Iftar never precedes sunset. */
function applyMargin(method: Method, prayer: Prayer, instant: number): number {
  const moved = instant + (method.margins[prayer] ?? 0) * MINUTE;
  return method.roundsUp || prayer === 'maghrib'
    ? getNextMinute(moved)
    : Math.round(moved / MINUTE) * MINUTE;
}

/**
 * A day without a sunrise or sunset takes them from latitude 65°,
 * and a twilight that lasts all night ends in the middle of it.
 */
export function getMethodTimes(
  date: CivilDate,
  config: TimesConfig,
): MethodTimes {
  const method = METHODS[config.method];
  const localSun = getSunTimes(date, config);
  const isPolar = !risesAndSets(localSun);
  const lat = Math.sign(config.lat) * LAST_ORDINARY_LATITUDE;
  const sun = isPolar ? getSunTimes(date, {...config, lat}) : localSun;
  // The last day of midnight sun has no sunrise, but it has a sunset, hours after that of latitude 65°.
  const sunset = localSun.sunset > sun.sunset ? localSun.sunset : sun.sunset;
  const dayStart = getDayStart(localSun, config);

  function limitToDay(instant: number, minutesBefore: number): number {
    if (instant < localSun.dhuhr + HALF_DAY - MIN_GAP) {
      return instant;
    }
    const dayEnd = getDayStart(getSunTimes(addDays(date, 1), config), config);
    return Math.min(instant, dayEnd - minutesBefore * MINUTE);
  }

  const getDelay = ({usesElevation}: Method): number =>
    usesElevation && !isPolar ? getElevationDelay(sun.dhuhr, config) : 0;

  function getMaghrib(rule: Method): number {
    const instant = rule.maghribAngle
      ? Math.max(sun.maghrib, sunset)
      : sunset + getDelay(rule);
    return limitToDay(
      applyMargin(rule, 'maghrib', instant),
      MINUTES_BEFORE_DAY_END.maghrib,
    );
  }

  const countryMethod = methodOfCountry(config.country) ?? config.method;
  const selectedMaghrib = getMaghrib(method);
  const maghrib = Math.max(selectedMaghrib, getMaghrib(METHODS[countryMethod]));

  const sunrise = Math.max(
    applyMargin(method, 'sunrise', sun.sunrise - getDelay(method)),
    dayStart + MINUTE,
  );
  const hasAsr = castsShadow(sun);
  const asr = hasAsr ? sun.asr : (sun.dhuhr + sun.sunset) / 2;

  const dawns = [localSun, sun].map(at => applyMargin(method, 'fajr', at.fajr));
  const fajr = dawns.find(at => dayStart <= at && at < sunrise) ?? dayStart;

  function listDusks(): number[] {
    const rule = method.isha;
    if ('angle' in rule) {
      return [localSun, sun].map(at => applyMargin(method, 'isha', at.isha));
    }
    const isRamadan = ramadanDay(date, config.calendar) !== null;
    return [
      maghrib + (isRamadan ? rule.ramadanMinutes : rule.minutes) * MINUTE,
    ];
  }

  const limitIsha = (at: number): number =>
    limitToDay(at, MINUTES_BEFORE_DAY_END.isha);
  const dusks = listDusks();
  const isha =
    dusks.find(at => maghrib < at && at === limitIsha(at)) ??
    limitIsha(Infinity);

  const isEstimated: Record<Prayer, boolean> = {
    fajr: fajr !== dawns[0],
    sunrise: isPolar,
    dhuhr: false,
    asr: isPolar || !hasAsr,
    maghrib: isPolar || ('maghribAngle' in method && sun.maghrib === sunset),
    isha: isha !== dusks[0] || (isPolar && 'minutes' in method.isha),
  };
  return {
    fajr,
    sunrise,
    dhuhr: applyMargin(method, 'dhuhr', localSun.dhuhr),
    asr: applyMargin(method, 'asr', asr),
    maghrib,
    isha,
    estimated: PRAYERS.filter(prayer => isEstimated[prayer]),
    maghribMethod: maghrib > selectedMaghrib ? countryMethod : config.method,
    dayStart,
    earliestMaghrib: getNextMinute(sunset + getDelay(METHODS[countryMethod])),
    limitToDay,
  };
}
