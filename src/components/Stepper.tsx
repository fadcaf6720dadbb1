import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../hooks/themedStyles';
import {radius, space} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "10 min". */
  text?: string;
  /** Keeps the buttons still while `text` changes width. */
  minValueWidth?: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  text,
  minValueWidth = space.xxl,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="smallStrong" color="heading" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        <IconButton
          isRepeatable
          icon="minus"
          color="primary"
          label={t('common.decrease', {label})}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText
          aria-live="polite"
          variant="smallStrong"
          color="heading"
          align="center"
          style={[styles.value, {minWidth: minValueWidth}]}
        >
          {text ?? value}
        </AppText>
        <IconButton
          isRepeatable
          icon="plus"
          color="primary"
          label={t('common.increase', {label})}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: largeText
      ? {gap: space.s}
      : {flexDirection: 'row', alignItems: 'center', gap: space.s},
    label: {flexGrow: 1, flexShrink: 1},
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.softBorder,
      backgroundColor: colors.soft,
    },
    value: {flexGrow: 1, flexShrink: 1},
  }),
);
