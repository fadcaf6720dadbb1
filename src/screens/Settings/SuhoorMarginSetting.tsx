import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {useClock, useFormatTime} from '../../hooks/useClock';
import type {TimesConfig} from '../../types/prayer';
import {SUHOOR_MARGIN} from '../../types/settings';

export function SuhoorMarginSetting({
  config,
}: {
  config: TimesConfig;
}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const formatTime = useFormatTime();
  const {suhoor, fajr} = prayerTimes(useClock('today'), config);
  return (
    <Card>
      <Stepper
        label={t('settings.suhoorMargin.label')}
        value={config.suhoorMarginMin}
        text={t('settings.suhoorMargin.value', {
          minutes: config.suhoorMarginMin,
        })}
        onChange={suhoorMarginMin => settings.update({suhoorMarginMin})}
        {...SUHOOR_MARGIN}
      />
      <AppText testID="suhoor-preview" variant="small" color="muted">
        {t('settings.suhoorMargin.preview', {
          suhoor: formatTime(suhoor),
          fajr: formatTime(fajr),
        })}
      </AppText>
    </Card>
  );
}
