import type {ReactElement} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';
import {
  editionFaces,
  fonts,
  MAX_FONT_SIZE,
  space,
  type ColorName,
} from '../theme';

interface Props extends TextProps {
  /** Points, at the default system text size. */
  size: number;
  /** Each script of the bundled Quran text takes its own font, which serves no other text. */
  font?: keyof typeof fonts;
  color?: ColorName;
  align?: 'right' | 'center';
}

/** Room for vowels and pause marks stacked above and below a line. */
const LINE_SPACING = 2.1;

export function ArabicText({
  size,
  font = 'arabic',
  color = 'text',
  align = 'right',
  style,
  ...rest
}: Props): ReactElement {
  const {MeasuredText} = useServices().device;
  const {colors, scaleFont} = useTheme();
  return (
    <MeasuredText
      accessibilityLanguage="ar"
      allowFontScaling={false}
      style={[
        styles.text,
        scaleFont({
          fontFamily: fonts[font],
          size,
          lineSpacing:
            font === 'indopak'
              ? editionFaces.indopak.lineSpacing
              : LINE_SPACING,
          maxSize: MAX_FONT_SIZE.arabic,
        }),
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
