import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {fonts, MAX_FONT_SIZE, space} from '../../theme';

const LINE_HEIGHT = 1.6;

export function TranslationText({
  size,
  children,
}: {
  size: number;
  children: string;
}): ReactElement {
  const {scaleFont} = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        useStyles().text,
        scaleFont({
          fontFamily: fonts.regular,
          size,
          lineSpacing: LINE_HEIGHT,
          maxSize: MAX_FONT_SIZE.translation,
        }),
      ]}
    >
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    text: {paddingHorizontal: space.xs, color: colors.heading},
  }),
);
