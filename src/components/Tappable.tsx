import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useGuardedPress} from '../contexts/TapGuardContext';
import {TOUCH_TARGET} from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts taps in quick succession. Only for a control that stays where it is, such as a stepper. */
  isRepeatable?: boolean;
}

/** A button of any shape: thumb-sized, dimmed while pressed, and pressed once by a double tap. */
export function Tappable({
  style,
  isRepeatable,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const onGuardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      onPress={isRepeatable ? onPress : onGuardedPress}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
