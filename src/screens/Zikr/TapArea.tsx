import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {AppText} from '../../components/AppText';
import {themedStyles} from '../../hooks/themedStyles';
import {useStore} from '../../hooks/useStore';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import type {ZikrCounter} from '../../services/duas/zikrCounters';
import {radius, shadow, space} from '../../theme';
import {CountRing} from './CountRing';

const MIN_RING_SIZE = 96;
const MAX_RING_SIZE = 280;

/** Must not be nested in a scroll view, which cancels a touch that moves. */
export function TapArea({counter}: {counter: ZikrCounter}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height, viewProps} = useMeasuredSize();
  const {count, target} = useStore(counter);
  const isTargetReached = count >= target;
  const ringSize = Math.max(
    MIN_RING_SIZE,
    Math.min(width, height, MAX_RING_SIZE),
  );

  // `onPress` fires once for overlapping touches, so touches are counted individually.
  function handleTouchEnd(event: GestureResponderEvent): void {
    event.preventDefault();
    const touchCount = event.nativeEvent.changedTouches.length;
    for (let index = 0; index < touchCount; index++) {
      counter.incrementCount();
    }
  }

  // A press without touches comes from a screen reader or a keyboard.
  function handlePress(event: GestureResponderEvent): void {
    if (!event.nativeEvent.changedTouches?.length) {
      counter.incrementCount();
    }
  }

  return (
    <Pressable
      testID="zikr-tap-area"
      role="button"
      style={({pressed}) => [
        styles.area,
        isTargetReached && styles.targetReached,
        pressed && styles.pressed,
      ]}
      onTouchEnd={handleTouchEnd}
      onPress={handlePress}
    >
      <View {...viewProps} style={styles.ringContainer}>
        <CountRing
          count={count}
          target={target}
          size={ringSize}
          isOnDarkBackground={isTargetReached}
        />
      </View>
      <AppText
        capped
        variant="smallStrong"
        color={isTargetReached ? 'lime' : 'primary'}
        align="center"
      >
        {t(isTargetReached ? 'duas.zikr.targetReached' : 'duas.zikr.tapHint')}
      </AppText>
    </Pressable>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    area: {
      flex: 1,
      minHeight: 190,
      gap: space.s,
      padding: space.m,
      borderRadius: radius.xl,
      backgroundColor: colors.tint,
      boxShadow: shadow.card,
      // A touch that targets a child gets no end event if that child unmounts.
      pointerEvents: 'box-only',
      userSelect: 'none',
    },
    targetReached: {backgroundColor: colors.deep},
    // Tappable's pressed opacity would make an area this large flash on every tap.
    pressed: {opacity: 0.88},
    ringContainer: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  }),
);
