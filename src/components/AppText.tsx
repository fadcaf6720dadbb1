import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {CAPPED_FONT_SCALE, type ColorName, type TextVariant} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For text in bars and dials, which has no room to follow a very large system size. */
  capped?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  capped,
  style,
  ...rest
}: Props): ReactElement {
  const {colors, type, cappedType} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={capped ? CAPPED_FONT_SCALE : undefined}
      style={[
        (capped ? cappedType : type)[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...rest}
    />
  );
}
