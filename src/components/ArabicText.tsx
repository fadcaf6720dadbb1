import type {ReactElement} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';
import {fonts, space, type ColorName} from '../theme';

interface Props extends TextProps {
  size: number;
  /** `quran` is for the bundled Quran text, and only for it. */
  font?: 'arabic' | 'quran';
  color?: ColorName;
  align?: 'right' | 'center';
}

/** Room for vowels and pause marks stacked above and below a line. */
const LINE_HEIGHT = 2.1;

export function ArabicText({
  size,
  font = 'arabic',
  color = 'text',
  align = 'right',
  style,
  ...rest
}: Props): ReactElement {
  const {MeasuredText} = useServices().device;
  const {colors, face} = useTheme();
  return (
    <MeasuredText
      accessibilityLanguage="ar"
      style={[
        styles.text,
        face(fonts[font], size, size * LINE_HEIGHT),
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Android 15 clips letters that overhang the end of a line unless there is padding.
  text: {writingDirection: 'rtl', paddingHorizontal: space.xs},
});
