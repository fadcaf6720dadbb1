import {useMemo, type ReactElement} from 'react';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
import {LocationChangeBanner} from '../../components/location/LocationChangeBanner';
import {StartDelayBanner} from '../../components/times/StartDelayBanner';
import {comingRamadan} from '../../domain/calendar/ramadan';
import {getFastStatus, getNextBoundary} from '../../domain/times/fastStatus';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {findNextPrayer, getAdjacentDays} from '../../domain/times/schedule';
import {useClock} from '../../hooks/useClock';
import type {TimesConfig} from '../../types/prayer';
import {CountdownCard} from './CountdownCard';
import {EidBanner} from './EidBanner';
import {FastCard} from './FastCard';
import {PrayerCard} from './PrayerCard';

/** The time-dependent cards. All times are whole minutes, so one render per minute keeps them exact. */
export function Timetable({config}: {config: TimesConfig}): ReactElement {
  const today = useClock('today');
  const now = useClock('minute');
  const times = useMemo(() => prayerTimes(today, config), [today, config]);
  const days = useMemo(() => getAdjacentDays(today, config), [today, config]);
  const nextPrayer = findNextPrayer(days, now);
  const {currentFast, completedFast} = getFastStatus(days, now, config);
  const isCountdownOnFastCard =
    currentFast?.times[getNextBoundary(currentFast, now)] ===
    nextPrayer.instant;
  return (
    <>
      {currentFast ? (
        <FastCard
          fast={currentFast}
          completedFast={completedFast}
          hasCountdown={isCountdownOnFastCard}
        />
      ) : (
        <StartDelayBanner ramadan={comingRamadan(today, config.calendar)} />
      )}
      {completedFast && !currentFast && <EidBanner lastFast={completedFast} />}
      <LocationChangeBanner />
      <AlarmBanner />
      <PrayerCard times={times} config={config} nextPrayer={nextPrayer} />
      {!isCountdownOnFastCard && <CountdownCard {...nextPrayer} />}
    </>
  );
}
