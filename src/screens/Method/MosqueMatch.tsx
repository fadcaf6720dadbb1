import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {useClock, useFormatTime} from '../../hooks/useClock';
import {useSetting} from '../../hooks/useSetting';
import {ADJUSTABLE_PRAYERS, MOSQUE_OFFSET} from '../../types/prayerOffsets';
import type {TimesConfig} from '../../types/prayer';

/** Fits "12:00 PM" and "+30 min", in points. */
const VALUE_WIDTH = 76;

export function MosqueMatch({config}: {config: TimesConfig}): ReactElement {
  const {t} = useTranslation();
  const {mosqueOffsets} = useServices();
  const formatTime = useFormatTime();
  const placeName = useSetting('placeName');
  const times = prayerTimes(useClock('today'), config);
  return (
    <>
      <SectionTitle>{t('times.mosque.title')}</SectionTitle>
      <Card testID="mosque-match">
        <AppText variant="small" color="muted">
          {t('times.mosque.hint', {place: placeName, max: MOSQUE_OFFSET.max})}
        </AppText>
        {ADJUSTABLE_PRAYERS.map(prayer => {
          const offset = config.mosqueOffsets[prayer];
          return (
            <Stepper
              key={prayer}
              label={t(`common.prayers.${prayer}`)}
              value={offset}
              minValueWidth={VALUE_WIDTH}
              text={t('times.mosque.value', {
                time: formatTime(times[prayer]),
                sign: offset < 0 ? '−' : '+',
                count: Math.abs(offset),
              })}
              onChange={value => mosqueOffsets.updateOffsets({[prayer]: value})}
              {...MOSQUE_OFFSET}
            />
          );
        })}
        <AppText variant="caption" color="muted">
          {t('times.mosque.limits')}
        </AppText>
      </Card>
    </>
  );
}
