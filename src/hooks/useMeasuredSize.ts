import {useLayoutEffect, useRef, useState, type RefObject} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';

interface MeasuredSize {
  /** 0 until the view is laid out. */
  width: number;
  height: number;
  /** Spread these on the view. */
  viewProps: {
    ref: RefObject<View | null>;
    onLayout(event: LayoutChangeEvent): void;
  };
}

/** Measures a view before its first paint, for content that is too costly to render at an estimated size first. */
export function useMeasuredSize(): MeasuredSize {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  // A screen that another covers can be laid out with no size.
  const updateSize = (size?: {width: number; height: number}): void => {
    if (size && size.width > 0 && size.height > 0) {
      setWidth(size.width);
      setHeight(size.height);
    }
  };

  // `onLayout` fires after the first paint, and a layout effect before it.
  useLayoutEffect(() => updateSize(ref.current?.getBoundingClientRect?.()), []);

  return {
    width,
    height,
    viewProps: {ref, onLayout: event => updateSize(event.nativeEvent.layout)},
  };
}
