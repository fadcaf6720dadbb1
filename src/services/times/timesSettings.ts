import isEqual from 'fast-deep-equal';
import {buildTimesSettings} from '../../domain/times/timesSettings';
import type {HijriCalendar} from '../../types/hijriCalendar';
import type {MatchedLocation} from '../../types/prayerOffsets';
import type {TimesSettings} from '../../types/prayer';
import type {Settings} from '../../types/settings';
import type {Store} from '../../types/store';
import {createStore} from '../store';

/** Null until the user has set a location. Settings that affect no time, such as a text size, do not change it. */
export function createTimesSettings(
  settings: Store<Settings>,
  calendar: Store<HijriCalendar>,
  matchedLocations: Store<MatchedLocation[]>,
): Store<TimesSettings | null> {
  function computeValue(): TimesSettings | null {
    const {lat, lng} = settings.get();
    return lat === null || lng === null
      ? null
      : buildTimesSettings(
          {...settings.get(), lat, lng},
          calendar.get(),
          matchedLocations.get(),
        );
  }

  const {get, set, subscribe} = createStore(computeValue());
  for (const source of [settings, calendar, matchedLocations]) {
    source.subscribe(() => {
      const value = computeValue();
      if (!isEqual(value, get())) {
        set(value);
      }
    });
  }
  return {get, subscribe};
}
