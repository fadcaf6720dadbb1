import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {formatErrorDetails, isDiskFullError} from '../../domain/errors';
import {themedStyles} from '../../hooks/themedStyles';
import type {LaunchFault} from '../../services/runtime';
import type {DatabaseFault} from '../../services/storage/userDatabase';
import type {Device} from '../../types/device';

interface Props {
  /** A prop, because the screen is also shown when the services could not open. */
  device: Device;
  fault: LaunchFault | DatabaseFault['kind'] | 'screen';
  error: unknown;
  onRetry?(): void;
  /** Further buttons. */
  children?: ReactNode;
}

export function FaultScreen({
  device,
  fault,
  error,
  onRetry,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);

  function copyDetails(): void {
    device
      .copy(
        `Fanous ${device.appVersion}, ${fault}\n${formatErrorDetails(error)}`,
      )
      .then(
        () => setIsCopied(true),
        (copyError: unknown) => device.logError('Copying a fault', copyError),
      );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={fault === 'newerFormat' ? 'update' : 'alert-circle-outline'}
          title={t(`common.fault.${fault}.title`)}
          hint={t(
            isDiskFullError(error)
              ? 'common.diskFull'
              : `common.fault.${fault}.hint`,
          )}
        >
          {onRetry && (
            <Button
              label={t('common.fault.tryAgain')}
              onPress={() => onRetry()}
            />
          )}
          {children}
          <Button
            kind="text"
            icon={isCopied ? 'check' : 'content-copy'}
            label={t(`common.fault.${isCopied ? 'copied' : 'copy'}`)}
            onPress={copyDetails}
          />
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
