import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {space} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  /** Shown at the end, in place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

export function MenuRow({
  title,
  detail,
  icon,
  danger,
  trailing,
  onPress,
  testID,
}: Props): ReactElement {
  const {largeText} = useTheme();
  const content = (
    <>
      {icon && !largeText && (
        <Icon name={icon} color={danger ? 'danger' : 'primary'} />
      )}
      <View style={styles.words}>
        <AppText variant="strong" color={danger ? 'danger' : 'heading'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable testID={testID} style={styles.row} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 64,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  words: {flex: 1},
});
