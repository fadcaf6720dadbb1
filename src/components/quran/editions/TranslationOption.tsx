import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../../../hooks/themedStyles';
import {radius, space} from '../../../theme';
import {Icon} from '../../Icon';
import {Tappable} from '../../Tappable';

interface Props {
  isSelected: boolean;
  onSelect(): void;
  testID: string;
  children: ReactNode;
}

export function TranslationOption({
  isSelected,
  onSelect,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      testID={testID}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View style={styles.content}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      padding: space.s,
      borderRadius: radius.l,
      borderWidth: 2,
      borderColor: colors.divider,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.soft},
    content: {flex: 1},
  }),
);
