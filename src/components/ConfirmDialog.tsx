import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {themedStyles} from '../hooks/themedStyles';
import {radius, space} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const styles = useStyles();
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
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" color="heading">
          {title}
        </AppText>
        <AppText variant="small">{text}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <Button kind="text" label={t('common.cancel')} onPress={onCancel} />
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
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
  }),
);
