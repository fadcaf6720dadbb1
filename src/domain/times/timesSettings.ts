import type {HijriCalendar} from '../../types/hijriCalendar';
import type {Coordinates} from '../../types/location';
import {
  NO_MOSQUE_OFFSETS,
  type MatchedLocation,
} from '../../types/prayerOffsets';
import type {TimesSettings} from '../../types/prayer';
import type {Settings} from '../../types/settings';
import {findMatchedLocation} from './matchedLocations';

export function buildTimesSettings(
  settings: Settings & Coordinates,
  calendar: HijriCalendar,
  matchedLocations: readonly MatchedLocation[] = [],
): TimesSettings {
  const {lat, lng, method, asrSchool, suhoorMarginMin} = settings;
  return {
    lat,
    lng,
    country: settings.placeCountry,
    elevationM: settings.placeElevationM ?? 0,
    method,
    asrSchool,
    suhoorMarginMin,
    calendar,
    mosqueOffsets:
      findMatchedLocation(matchedLocations, settings)?.offsets ??
      NO_MOSQUE_OFFSETS,
  };
}
