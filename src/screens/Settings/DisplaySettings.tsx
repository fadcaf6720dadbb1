import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppearanceChoice} from '../../components/AppearanceChoice';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Toggle} from '../../components/Toggle';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../hooks/useStore';
import {space, TOUCH_TARGET} from '../../theme';

export function DisplaySettings(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {showTranslation} = useStore(settings);
  return (
    <Card>
      <View style={styles.toggleRow}>
        <AppText variant="smallStrong" color="heading" style={styles.label}>
          {t('settings.translation')}
        </AppText>
        <Toggle
          label={t('settings.translation')}
          value={showTranslation}
          onChange={value => settings.update({showTranslation: value})}
        />
      </View>
      <AppearanceChoice />
    </Card>
  );
}

const styles = StyleSheet.create({
  toggleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_TARGET,
  },
  label: {flex: 1},
});
