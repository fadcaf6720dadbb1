import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {space} from '../theme';
import {AppText} from './AppText';

export function Loading({label}: {label?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.box}>
      <ActivityIndicator
        aria-label={label ?? t('common.loading')}
        size="large"
        color={colors.artwork}
      />
      {label ? (
        <AppText variant="small" color="muted" align="center">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.l},
});
