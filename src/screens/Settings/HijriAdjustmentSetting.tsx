import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Stepper} from '../../components/Stepper';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/calendar/format';
import {hijriDate} from '../../domain/calendar/hijri';
import {comingRamadan} from '../../domain/calendar/ramadan';
import {useClock} from '../../hooks/useClock';
import {useHijriCalendar} from '../../hooks/useHijriCalendar';
import {useSetting} from '../../hooks/useSetting';
import {HIJRI_ADJUST} from '../../types/settings';

export function HijriAdjustmentSetting(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const today = useClock('today');
  const adjustment = useSetting('hijriAdjust');
  const calendar = useHijriCalendar();
  const ramadan = comingRamadan(today, calendar);
  const tense = ramadan.first < today ? 'started' : 'starts';
  return (
    <Card>
      <Stepper
        label={t('settings.hijriAdjustment.label')}
        value={adjustment}
        text={t('settings.hijriAdjustment.value', {
          count: Math.abs(adjustment),
          sign: adjustment < 0 ? '−' : '+',
        })}
        onChange={hijriAdjust => settings.update({hijriAdjust})}
        {...HIJRI_ADJUST}
      />
      <AppText
        testID="ramadan-start-preview"
        aria-live="polite"
        variant="smallStrong"
        color="primary"
      >
        {t(`settings.hijriAdjustment.${tense}`, {
          year: ramadan.year,
          date: formatDate(ramadan.first, 'full'),
        })}
      </AppText>
      <AppText variant="small" color="muted">
        {t('settings.hijriAdjustment.hint', {
          date: t('times.hijriDate', {...hijriDate(today, calendar)}),
        })}
      </AppText>
    </Card>
  );
}
