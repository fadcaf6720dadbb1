import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useServices} from '../contexts/ServicesContext';
import {useStore} from '../hooks/useStore';
import {column, radius} from '../theme';
import {Icon} from './Icon';

const SHOWN_MS = 5000;

const closeIcon = (): ReactElement => <Icon name="close" color="surface" />;

/** Shows the current notice, `lift` points above the foot of the screen. */
export function NoticeBar({lift}: {lift: number}): ReactElement | null {
  const {t} = useTranslation();
  const {notices} = useServices();
  const notice = useStore(notices);
  if (!notice) {
    return null;
  }
  const {id, text, action, sticky} = notice;
  const dismiss = (): void => notices.dismiss(id);
  return (
    <Snackbar
      key={id}
      visible
      testID="notice"
      duration={sticky ? Infinity : SHOWN_MS}
      action={action && {label: action.label, onPress: () => action.run()}}
      icon={closeIcon}
      iconAccessibilityLabel={t('common.close')}
      onIconPress={sticky ? dismiss : undefined}
      onDismiss={dismiss}
      wrapperStyle={[column, {bottom: lift}]}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({bar: {borderRadius: radius.m}});
