import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayTimes, TimesConfig} from '../../types/prayer';
import {Footnote} from './Footnote';

interface Props {
  days: DayTimes[];
  config: TimesConfig;
}

/** Says why the times of `days` differ from those of `config.method`, if they do. */
export function AdjustmentNotes({days, config}: Props): ReactElement {
  const {t} = useTranslation();
  const movedDay = days.find(day => day.maghribMethod !== config.method);
  return (
    <>
      {movedDay && (
        <Footnote
          testID="maghrib-note"
          icon="weather-sunset-down"
          text={t('times.maghribNote', {
            method: t(`times.methods.${movedDay.maghribMethod}`),
          })}
        />
      )}
      {Object.values(config.mosqueOffsets).some(offset => offset !== 0) && (
        <Footnote icon="mosque-outline" text={t('times.mosque.note')} />
      )}
    </>
  );
}
