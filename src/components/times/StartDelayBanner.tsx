import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import type {Ramadan} from '../../types/prayer';
import {Banner} from '../Banner';

/** Renders only if the user has said that `ramadan` starts later. */
export function StartDelayBanner({
  ramadan,
}: {
  ramadan: Ramadan;
}): ReactElement | null {
  const {t} = useTranslation();
  const {hijriCalendar} = useServices();
  const {year, first, startDelayDays} = ramadan;
  if (startDelayDays === 0) {
    return null;
  }
  return (
    <Banner
      testID="start-delay"
      icon="moon-waning-crescent"
      text={t('times.start.delayed', {
        count: startDelayDays,
        date: formatDate(first, 'long'),
      })}
      actions={[
        {
          label: t('common.undo'),
          onPress: () => hijriCalendar.setStartDelay(year, startDelayDays - 1),
        },
      ]}
    />
  );
}
