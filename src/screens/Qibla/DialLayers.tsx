import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Store} from '../../types/store';
import {DialFace} from './DialFace';
import {Needle} from './Needle';

interface Props {
  heading: Store<number | null>;
  bearing: number;
  isWaiting: boolean;
}

const HEADING_ANIMATION = {duration: 180, easing: Easing.out(Easing.quad)};

/** The face and the needle, which follow `heading` on the UI thread without re-rendering. */
export function DialLayers({heading, bearing, isWaiting}: Props): ReactElement {
  const animatedHeading = useSharedValue(heading.get() ?? 0);
  useEffect(() => {
    let isFirstReading = true;
    function applyHeading(): void {
      const degrees = heading.get();
      if (degrees !== null) {
        animatedHeading.set(
          isFirstReading ? degrees : withTiming(degrees, HEADING_ANIMATION),
        );
        isFirstReading = false;
      }
    }
    applyHeading();
    return heading.subscribe(applyHeading);
  }, [heading, animatedHeading]);

  const faceRotation = useAnimatedStyle(() => ({
    transform: [{rotate: `${-animatedHeading.get()}deg`}],
  }));
  const needleRotation = useAnimatedStyle(() => ({
    transform: [{rotate: `${bearing - animatedHeading.get()}deg`}],
  }));
  return (
    <>
      {' '}
      <Animated.View
        testID="qibla-dial"
        style={[
          StyleSheet.absoluteFill,
          isWaiting && styles.waiting,
          faceRotation,
        ]}
      >
        <DialFace />
      </Animated.View>
      {!isWaiting && (
        <Animated.View
          testID="qibla-needle"
          style={[StyleSheet.absoluteFill, needleRotation]}
        >
          <Needle />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({waiting: {opacity: 0.3}});
