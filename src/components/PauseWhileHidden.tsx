import {useIsFocused} from '@react-navigation/native';
import {
  Activity,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Pauses the effects of `children`, and keeps their state, while a navigator
 * hides their screen with `display: none`. A FlashList would otherwise measure
 * each row as zero high, and mount every row to fill its window.
 */
export function PauseWhileHidden({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  const containerRef = useRef<View>(null);
  const [hasNoLayout, setHasNoLayout] = useState(false);
  // A blurred screen that keeps its layout is still visible during transitions.
  useLayoutEffect(() => {
    setHasNoLayout(!isFocused && containerRef.current?.offsetHeight === 0);
  }, [isFocused]);
  return (
    <View ref={containerRef} style={styles.container}>
      <Activity mode={hasNoLayout && !isFocused ? 'hidden' : 'visible'}>
        {children}
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
