import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  DOUBLE_TAP_SLOP,
  TapGuardContext,
  type TapPoint,
} from '../contexts/TapGuardContext';
import {useStore} from '../hooks/useStore';
import {createStore} from '../services/store';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Absorbs the touches around a tap, which also protects switches, text and other views that are not a Tappable. */
function Overlay({pageX, pageY}: TapPoint): ReactElement {
  const containerRef = useRef<View>(null);
  const [origin, setOrigin] = useState({x: 0, y: 0});
  useLayoutEffect(() => {
    containerRef.current?.measure((_x, _y, _width, _height, x, y) =>
      setOrigin({x, y}),
    );
  }, []);
  const left = pageX - origin.x - DOUBLE_TAP_SLOP;
  const top = pageY - origin.y - DOUBLE_TAP_SLOP;
  return (
    <View ref={containerRef} style={styles.container}>
      <View
        testID="tap-guard"
        collapsable={false}
        style={[styles.overlay, {left, top}]}
      />
    </View>
  );
}

/** Enables `useGuardedPress`. The overlay mounts in the same commit as whatever the tap changed, above all of `children`. */
export function TapGuard({children}: {children: ReactNode}): ReactElement {
  const [lastTap] = useState(() => createStore<TapPoint | null>(null));
  const point = useStore(lastTap);
  useEffect(() => {
    if (!point) {
      return undefined;
    }
    const timer = setTimeout(() => lastTap.set(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastTap, point]);
  return (
    <TapGuardContext value={lastTap}>
      {children}
      {point && <Overlay {...point} />}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  overlay: {width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP},
});
