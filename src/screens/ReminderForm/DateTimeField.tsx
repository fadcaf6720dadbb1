import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {useClock} from '../../hooks/useClock';
import {radius, space} from '../../theme';
import type {DateTimePickerProps} from '../../types/alarmsDevice';

interface Props extends Pick<
  DateTimePickerProps,
  'mode' | 'label' | 'value' | 'onChange'
> {
  /** The formatted value, or a placeholder. */
  text: string;
  error?: string;
}

/** A labelled button that opens the platform's date or time picker. */
export function DateTimeField({
  text,
  error,
  ...pickerProps
}: Props): ReactElement {
  const {mode, label} = pickerProps;
  const {DateTimePicker} = useServices().device;
  const {dark} = useTheme();
  const uses24Hour = useClock('uses24Hour');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="heading">
        {label}
      </AppText>
      <Tappable
        testID={`${mode}-field`}
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        style={[styles.button, error !== undefined && styles.invalid]}
        onPress={togglePicker}
      >
        <AppText style={styles.text}>{text}</AppText>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} />
      </Tappable>
      {error !== undefined && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          uses24Hour={uses24Hour}
          isDark={dark}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    field: {gap: space.xs},
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      minHeight: 56,
      paddingHorizontal: space.m,
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: colors.muted,
      backgroundColor: colors.surface,
    },
    invalid: {borderWidth: 2, borderColor: colors.danger},
    text: {flex: 1},
  }),
);
