import {CalculationParameters, Coordinates, PrayerTimes, Rounding} from 'adhan';
import type {CivilDate, Prayer, TimesConfig} from '../../types/prayer';
import {DAY} from '../calendar/dates';
import {offsetAt} from '../calendar/zones';
import {findSunset} from './horizon';
import {methodOfCountry, METHODS} from './methods';

/** Epoch milliseconds, cut to the second. A moment that never comes is NaN, or far outside the day. */
export type SunTimes = Record<Prayer | 'sunset', number>;

/** adhan puts a share of the night in place of a missing twilight, unmarked. A share this large gives it away. */
class UnboundedTwilight extends CalculationParameters {
  nightPortions(): {fajr: number; isha: number} {
    return {fajr: 1000, isha: 1000};
  }
}

/** adhan refines its sunset only once, so from this latitude it can be hours early or missing on a short night. */
const MIN_CORRECTED_LATITUDE = 60;

function correctSunset(
  sunset: number,
  solarNoon: number,
  config: TimesConfig,
): number {
  if (Math.abs(config.lat) < MIN_CORRECTED_LATITUDE) {
    return sunset;
  }
  const found = findSunset(solarNoon, config);
  return sunset > found && sunset < solarNoon + DAY / 2 ? sunset : found;
}

/** When the sun reaches each of the method's angles, around the noon that falls on `date` in the zone. */
export function getSunTimes(date: CivilDate, config: TimesConfig): SunTimes {
  const {fajrAngle, maghribAngle, isha} = METHODS[config.method];
  const countryMethod = methodOfCountry(config.country) ?? config.method;
  const parameters = new UnboundedTwilight(
    // The only name that changes adhan's working: it brings in that committee's seasonal twilight.
    config.method === 'MoonsightingCommittee' ? config.method : 'Other',
    fajrAngle,
    'angle' in isha ? isha.angle : 0,
    'minutes' in isha ? isha.minutes : 0,
    maghribAngle ?? METHODS[countryMethod].maghribAngle,
  );
  parameters.madhab = config.asrSchool;
  parameters.rounding = Rounding.None;

  // adhan counts days by longitude, which is a whole day out in zones such as Samoa's.
  // One offset serves all year, so that a clock change cannot skip or repeat a day.
  const [year, month, day] = date.split('-').map(Number);
  const lng = config.lng === -180 ? 180 : config.lng;
  const daysAhead = Math.round(
    offsetAt(Date.UTC(year, 0), config.zone) / DAY - lng / 360,
  );
  const times = new PrayerTimes(
    new Coordinates(config.lat, lng),
    new Date(year, month - 1, day - daysAhead, 12),
    parameters,
  );
  const dhuhr = times.dhuhr.getTime();
  const sunset = correctSunset(times.sunset.getTime(), dhuhr, config);
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime(),
    dhuhr,
    asr: times.asr.getTime(),
    sunset,
    maghrib: Math.max(times.maghrib.getTime(), sunset),
    isha: times.isha.getTime(),
  };
}
