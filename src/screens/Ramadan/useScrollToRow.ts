import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type RefObject} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

interface ScrollToRow {
  scrollRef: RefObject<ScrollView | null>;
  onViewportLayout(event: LayoutChangeEvent): void;
  /** For the target row, which must be a direct child of the ScrollView. */
  onRowLayout(event: LayoutChangeEvent): void;
}

/** Centres a row once it is laid out, and again whenever the screen gains focus. */
export function useScrollToRow(): ScrollToRow {
  const scrollRef = useRef<ScrollView>(null);
  const layout = useRef({viewportHeight: 0, rowCenter: 0});

  const scrollToRow = useCallback(() => {
    const {viewportHeight, rowCenter} = layout.current;
    if (viewportHeight > 0 && rowCenter > 0) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, rowCenter - viewportHeight / 2),
        animated: false,
      });
    }
  }, []);
  useFocusEffect(scrollToRow);

  return {
    scrollRef,
    onViewportLayout({nativeEvent}) {
      layout.current.viewportHeight = nativeEvent.layout.height;
      scrollToRow();
    },
    onRowLayout({nativeEvent}) {
      const {y, height} = nativeEvent.layout;
      layout.current.rowCenter = y + height / 2;
      scrollToRow();
    },
  };
}
