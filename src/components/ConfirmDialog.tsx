import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {useRequired} from '../contexts/required';
import {TapGuardContext} from '../contexts/TapGuardContext';
import {themedStyles} from '../hooks/themedStyles';
import {useStore} from '../hooks/useStore';
import {radius, space} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  confirmKind?: 'danger' | 'primary';
  /** The confirmed action is running, and can no longer be cancelled. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown below `text`. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  confirmKind = 'danger',
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const styles = useStyles();
  // The dialog is a window of its own, above TapGuard's overlay.
  const isTapGuarded = useStore(useRequired(TapGuardContext)) !== null;
  const size = {
    width: Math.min(340, width - space.xl),
    maxHeight: height * 0.8,
  };
  return (
    <Dialog.Container
      visible
      aria-label={title}
      contentStyle={[styles.dialog, size]}
      blurStyle={styles.ground}
      headerStyle={styles.noHeader}
      onBackdropPress={isBusy || isTapGuarded ? undefined : onCancel}
      onRequestClose={isBusy ? undefined : onCancel}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" color="heading">
          {title}
        </AppText>
        <AppText variant="small">{text}</AppText>
        {children}
      </ScrollView>
      <View style={[styles.buttons, isTapGuarded && styles.guarded]}>
        <Button
          kind="text"
          label={t('common.cancel')}
          disabled={isBusy}
          onPress={onCancel}
        />
        <Button
          kind={confirmKind}
          label={confirmLabel}
          busy={isBusy}
          onPress={onConfirm}
        />
      </View>
    </Dialog.Container>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    dialog: {
      minWidth: 0,
      margin: 0,
      padding: 0,
      borderRadius: radius.xl,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.surface,
    },
    ground: {backgroundColor: colors.surface},
    noHeader: {display: 'none'},
    content: {gap: space.m, padding: space.l, paddingBottom: 0},
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: space.s,
      padding: space.m,
    },
    guarded: {pointerEvents: 'box-only'},
  }),
);
