import {useLayoutEffect, useRef, useState, type RefObject} from 'react';
import type {PointProp, ScrollView} from 'react-native';

interface ScrollViewProps {
  ref: RefObject<ScrollView | null>;
  contentOffset: PointProp;
}

/** Returns the props that draw a ScrollView's first frame at `offset`. Later values of `offset` are ignored. */
export function useInitialOffset(offset: PointProp): ScrollViewProps {
  const ref = useRef<ScrollView>(null);
  const [contentOffset] = useState(offset);
  // Phones apply `contentOffset` as they mount the view; react-native-web needs the command.
  useLayoutEffect(() => {
    ref.current?.scrollTo({...contentOffset, animated: false});
  }, [contentOffset]);
  return {ref, contentOffset};
}
