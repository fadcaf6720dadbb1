import {useLayoutEffect, useRef, useState, type RefObject} from 'react';
import {useWindowDimensions, type View, type ViewProps} from 'react-native';

interface Size {
  width: number;
  height: number;
}

interface MeasureProps extends Pick<ViewProps, 'onLayout'> {
  ref: RefObject<View | null>;
}

/**
 * Returns the size of a view and the props to spread on that view. The size
 * is that of the window until the first measurement.
 */
export function useViewSize(): [Size, MeasureProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>(useWindowDimensions());
  // `onLayout` fires after the first paint; `measure` in a layout effect runs before it.
  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, width, height) => setSize({width, height}));
  }, []);
  return [size, {ref, onLayout: event => setSize(event.nativeEvent.layout)}];
}
