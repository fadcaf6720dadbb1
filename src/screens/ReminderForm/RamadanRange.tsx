import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {findNextOccurrence} from '../../domain/alarms/occurrences';
import {getRamadanRange} from '../../domain/alarms/ramadanRange';
import type {Timetable} from '../../domain/alarms/timetable';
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
  const next = findNextOccurrence(recurrence, useClock('minute'), timetable);
  if (recurrence.repeat !== 'ramadan' || !next) {
    return null;
  }
  const {kind, first, last} = getRamadanRange(recurrence, next.date, timetable);
  return (
    <AppText testID="ramadan-range" variant="small">
      {t(`alarms.form.ramadanRange.${kind}`, {
        first: formatDate(first, 'medium'),
        last: formatDate(last, 'medium'),
      })}
    </AppText>
  );
}
