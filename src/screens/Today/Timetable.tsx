import {useMemo, type ReactElement} from 'react';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
import {getFastStatus} from '../../domain/times/fastStatus';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {findNextPrayer, getAdjacentDays} from '../../domain/times/schedule';
import {useClock} from '../../hooks/useClock';
import type {TimesConfig} from '../../types/prayer';
import {CountdownCard} from './CountdownCard';
import {FastCard} from './FastCard';
import {PrayerCard} from './PrayerCard';

/** The time-dependent cards. All times are whole minutes, so one render per minute keeps them exact. */
export function Timetable({config}: {config: TimesConfig}): ReactElement {
  const today = useClock('today');
  const now = useClock('minute');
  const times = useMemo(() => prayerTimes(today, config), [today, config]);
  const days = useMemo(() => getAdjacentDays(today, config), [today, config]);
  const nextPrayer = findNextPrayer(days, now);
  return (
    <>
      <PrayerCard times={times} nextPrayer={nextPrayer} />
      <CountdownCard {...nextPrayer} />
      <AlarmBanner />
      <FastCard {...getFastStatus(days, now, config)} />
    </>
  );
}
