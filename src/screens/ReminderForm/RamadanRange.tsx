import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {getRamadanRange} from '../../domain/alarms/occurrences';
import {formatDate} from '../../domain/calendar/format';
import {useClock} from '../../hooks/useClock';
import {useSetting} from '../../hooks/useSetting';
import type {Anchor} from '../../types/alarms';

export function RamadanRange({anchor}: {anchor: Anchor}): ReactElement {
  const {t} = useTranslation();
  const {first, last} = getRamadanRange(
    anchor,
    useClock('today'),
    useSetting('hijriAdjust'),
  );
  return (
    <AppText testID="ramadan-range" variant="small">
      {t(
        anchor === 'isha'
          ? 'alarms.form.ramadanNights'
          : 'alarms.form.ramadanDays',
        {
          first: formatDate(first, 'medium'),
          last: formatDate(last, 'medium'),
        },
      )}
    </AppText>
  );
}
