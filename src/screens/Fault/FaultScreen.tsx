import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {themedStyles} from '../../hooks/themedStyles';
import type {LaunchFault} from '../../services/runtime';

interface Props {
  fault: LaunchFault | 'screen';
  onRetry(): void;
  onBack?(): void;
}

export function FaultScreen({fault, onRetry, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`common.fault.${fault}.title`)}
          hint={t(`common.fault.${fault}.hint`)}
        >
          <Button
            label={t('common.fault.tryAgain')}
            onPress={() => onRetry()}
          />
          {onBack && (
            <Button
              kind="text"
              label={t('common.back')}
              onPress={() => onBack()}
            />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    content: {flexGrow: 1},
  }),
);
