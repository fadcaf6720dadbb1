import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {QualifiedGuidance} from '../../domain/qibla/guidance';
import {themedStyles} from '../../hooks/themedStyles';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {radius, shadow, space} from '../../theme';
import type {Store} from '../../types/store';
import {DialLayers} from './DialLayers';

interface Props {
  heading: Store<number | null>;
  bearing: number;
  status: QualifiedGuidance;
}

const MIN_SIZE = 220;
const MAX_SIZE = 420;
const MAX_WINDOW_HEIGHT_RATIO = 0.39;

export function Dial({heading, bearing, status}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const size = Math.max(
    MIN_SIZE,
    Math.min(MAX_SIZE, width - 2 * space.l, height * MAX_WINDOW_HEIGHT_RATIO),
  );
  const isFacing = status === 'facing';
  const isFirstFrame = useIsFirstFrame();
  return (
    <View
      accessible
      role="img"
      aria-label={t('qibla.dial')}
      style={styles.container}
    >
      <Svg width={24} height={16} viewBox="0 0 24 16">
        <Path
          d="M10.5 1Q12-.6 13.5 1L22 13q1.5 3-2 3H4Q.5 16 2 13Z"
          fill={isFacing ? colors.artwork : colors.heading}
        />
      </Svg>
      <View
        style={[
          styles.bezel,
          isFacing && styles.facing,
          {width: size, height: size},
        ]}
      >
        {!isFirstFrame && (
          <DialLayers
            heading={heading}
            bearing={bearing}
            isWaiting={status === 'waiting'}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    container: {alignItems: 'center', gap: space.xs},
    bezel: {
      // Clips the corners of the rotated square layers, which would widen the scroll view.
      overflow: 'hidden',
      borderRadius: radius.pill,
      borderWidth: space.s,
      borderColor: colors.softBorder,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
    facing: {borderColor: colors.artwork, backgroundColor: colors.tint},
  }),
);
