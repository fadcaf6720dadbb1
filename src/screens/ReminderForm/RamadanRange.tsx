import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {
  findNextOccurrence,
  getRamadanRange,
  type Timetable,
} from '../../domain/alarms/occurrences';
import {formatDate} from '../../domain/calendar/format';
import {useClock} from '../../hooks/useClock';
import type {Recurrence} from '../../types/alarms';

interface Props {
  recurrence: Recurrence;
  timetable: Timetable;
}

/** For a `ramadan` recurrence, shows the first and last date of the range that contains its next occurrence. */
export function RamadanRange({
  recurrence,
  timetable,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {anchor, repeat} = recurrence;
  const next = findNextOccurrence(recurrence, useClock('minute'), timetable);
  if (repeat !== 'ramadan' || !next) {
    return null;
  }
  const {first, last} = getRamadanRange(
    anchor,
    next.date,
    timetable.config.hijriAdjust,
  );
  const key = anchor === 'isha' ? 'ramadanNights' : 'ramadanDays';
  return (
    <AppText testID="ramadan-range" variant="small">
      {t(`alarms.form.${key}`, {
        first: formatDate(first, 'medium'),
        last: formatDate(last, 'medium'),
      })}
    </AppText>
  );
}
