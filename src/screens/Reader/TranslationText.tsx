import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {themedStyles} from '../../hooks/themedStyles';
import {fonts, space} from '../../theme';

const LINE_HEIGHT = 1.6;

export function TranslationText({
  size,
  children,
}: {
  size: number;
  children: string;
}): ReactElement {
  const {face} = useTheme();
  return (
    <Text
      style={[useStyles().text, face(fonts.regular, size, size * LINE_HEIGHT)]}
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
