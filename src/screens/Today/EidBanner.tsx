import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useServices} from '../../contexts/ServicesContext';
import type {Fast} from '../../domain/times/fastStatus';
import {useFormatTime} from '../../hooks/useClock';

export function EidBanner({lastFast}: {lastFast: Fast}): ReactElement {
  const {t} = useTranslation();
  const {hijriCalendar} = useServices();
  const formatTime = useFormatTime();
  const {ramadan, dayNumber, isUnconfirmed, times} = lastFast;
  const correction = {
    label: t('times.length.fastAfterAll'),
    onPress: () => hijriCalendar.setDayCount(ramadan.year, 30),
  };
  return (
    <Banner
      icon="star-crescent"
      text={t(
        isUnconfirmed
          ? 'times.fast.unconfirmedCompleted'
          : 'times.fast.ramadanCompleted',
        {time: formatTime(times.iftar)},
      )}
      actions={dayNumber === 29 ? [correction] : undefined}
    />
  );
}
