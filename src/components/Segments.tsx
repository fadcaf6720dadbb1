import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../hooks/themedStyles';
import {radius, space} from '../theme';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** The options switch between lists, and set nothing. */
  tabs?: boolean;
}

/** One choice out of a few. Options that do not fit side by side wrap. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            {...(tabs
              ? {role: 'tab', 'aria-selected': chosen}
              : {role: 'radio', 'aria-checked': chosen})}
            style={[styles.option, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              capped={tabs}
              variant="smallStrong"
              color={chosen ? 'onPrimary' : 'heading'}
              align="center"
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
    option: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      padding: space.s,
      borderRadius: radius.l - 1,
    },
    chosen: {backgroundColor: colors.primary},
  }),
);
