import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppearanceChoice} from '../../components/AppearanceChoice';
import {Card} from '../../components/Card';
import {LabeledToggle} from '../../components/LabeledToggle';
import {TranslationRow} from '../../components/quran/editions/TranslationRow';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';

export function DisplaySettings(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const showTranslation = useSetting('showTranslation');
  return (
    <Card>
      <LabeledToggle
        label={t('settings.translation')}
        value={showTranslation}
        onChange={value => settings.update({showTranslation: value})}
      />
      {showTranslation && <TranslationRow />}
      <AppearanceChoice />
    </Card>
  );
}
