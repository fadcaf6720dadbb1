import {useRef} from 'react';
import type {GestureResponderEvent, TextProps} from 'react-native';

const LONG_PRESS_MS = 500;

type Handlers = Record<string, (event: GestureResponderEvent) => void>;

/** Builds a phone's press events for a Text out of pointer events. */
export function useTextPresses({
  onPress,
  onPressIn,
  onLongPress,
}: TextProps): Handlers {
  const press = useRef({timer: 0, long: false}).current;
  if (!onLongPress) {
    return {};
  }
  const release = (): void => window.clearTimeout(press.timer);
  return {
    onPointerDown(event) {
      onPressIn?.(event);
      press.long = false;
      press.timer = window.setTimeout(() => {
        press.long = true;
        onLongPress(event);
      }, LONG_PRESS_MS);
    },
    onPointerUp: release,
    onPointerLeave: release,
    onPointerCancel: release,
    onPress: event => press.long || onPress?.(event),
  };
}
