import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {formatCountdown} from '../../domain/calendar/format';
import {useClock} from '../../hooks/useClock';
import type {ColorName} from '../../theme';

interface DigitsProps {
  endInstant: number;
  color: ColorName;
}

/** The only component that renders every second, and only while its screen is focused. */
function Digits({endInstant, color}: DigitsProps): ReactElement {
  const now = useClock(useIsFocused() ? 'second' : 'minute');
  return (
    <AppText
      capped
      testID="countdown"
      role="timer"
      variant="figures"
      color={color}
      style={styles.digits}
    >
      {formatCountdown(endInstant - now)}
    </AppText>
  );
}

interface Props extends DigitsProps {
  label: string;
  labelColor: ColorName;
}

export function Countdown({label, labelColor, ...digits}: Props): ReactElement {
  return (
    <View>
      <AppText variant="captionStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
      <Digits {...digits} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {textTransform: 'uppercase', letterSpacing: 1},
  digits: {fontVariant: ['tabular-nums']},
});
