import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';

/** Lists the data that each external service receives, and the OpenStreetMap attribution. */
export function PrivacyNotice(): ReactElement {
  const {t} = useTranslation();
  const messageKeys = useServices().device.useIsMapAvailable()
    ? (['privacy', 'mapPrivacy', 'credit'] as const)
    : (['privacy', 'credit'] as const);
  return (
    <View style={styles.container}>
      {messageKeys.map(key => (
        <AppText key={key} variant="caption" color="muted">
          {t(`mosques.${key}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: space.s}});
