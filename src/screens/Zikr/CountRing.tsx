import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {ProgressRing} from '../../components/ProgressRing';
import {useTheme} from '../../contexts/ThemeContext';
import {fonts} from '../../theme';
import type {CounterState} from '../../types/duas';

interface Props extends CounterState {
  size: number;
  isOnDarkBackground: boolean;
}

/** Renders "count/target" in a progress ring, with the font size fitted to `size`. */
export function CountRing({
  count,
  target,
  size,
  isOnDarkBackground,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const targetLabel = `/${target}`;
  // `targetLabel` has half the font size, so each of its characters counts as half.
  const characterCount = String(count).length + targetLabel.length / 2;
  const fontSize = size / Math.max(4, characterCount);
  const countColor = isOnDarkBackground ? colors.onDeep : colors.heading;
  const targetColor = isOnDarkBackground ? colors.onDeepMuted : colors.muted;
  return (
    <ProgressRing
      share={Math.min(1, count / target)}
      size={size}
      thickness={size / 20}
      color={isOnDarkBackground ? 'lime' : 'artwork'}
    >
      <Text
        testID="zikr-count"
        aria-live="polite"
        accessibilityLabel={t('duas.zikr.progress', {value: count, target})}
        allowFontScaling={false}
        style={[styles.count, {fontSize, color: countColor}]}
      >
        {count}
        <Text
          allowFontScaling={false}
          style={{fontSize: fontSize / 2, color: targetColor}}
        >
          {targetLabel}
        </Text>
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  count: {fontFamily: fonts.bold, fontVariant: ['tabular-nums']},
});
