import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {prayerTimes} from '../../domain/times/prayerTimes';
import {useClock, useFormatTime} from '../../hooks/useClock';
import type {TimesConfig} from '../../types/prayer';
import {ASR_SCHOOLS} from '../../types/settings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Choice} from '../Choice';

interface Props {
  config: TimesConfig;
  onSelect(asrSchool: TimesConfig['asrSchool']): void;
}

export function AsrSchoolPicker({config, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const formatTime = useFormatTime();
  const {asr} = prayerTimes(useClock('today'), config);
  return (
    <Card>
      <Choice
        label={t('times.asr.title')}
        options={ASR_SCHOOLS.map(value => ({
          value,
          label: t(`times.asr.${value}`),
        }))}
        value={config.asrSchool}
        onChange={onSelect}
      />
      <AppText variant="small" color="muted">
        {t('times.asr.hint', {time: formatTime(asr)})}
      </AppText>
    </Card>
  );
}
