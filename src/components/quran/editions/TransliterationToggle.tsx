import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../../contexts/ServicesContext';
import {useSetting} from '../../../hooks/useSetting';
import {AppText} from '../../AppText';
import {LabeledToggle} from '../../LabeledToggle';

export function TransliterationToggle(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  return (
    <View>
      <LabeledToggle
        label={t('quran.editions.transliteration')}
        value={useSetting('showTransliteration')}
        onChange={showTransliteration => settings.update({showTransliteration})}
      />
      <AppText variant="caption" color="muted">
        {t('quran.editions.transliterationHint')}
      </AppText>
    </View>
  );
}
