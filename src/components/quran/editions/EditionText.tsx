import {Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../../../contexts/ThemeContext';
import {
  getEdition,
  type EditionId,
} from '../../../domain/quran/editions/registry';
import {MAX_FONT_SIZE, space, type ColorName} from '../../../theme';
import {editionFaces, type FaceMetrics} from '../../../theme/type';

interface Props extends TextProps {
  editionId: EditionId;
  /** Points, at the default system text size. */
  size: number;
  color?: ColorName;
}

function applyFallbackFont(
  children: ReactNode,
  fallback: FaceMetrics['fallback'],
): ReactNode {
  if (!fallback || typeof children !== 'string') {
    return children;
  }
  const {character, fontFamily} = fallback;
  return children.split(character).map((text, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={{fontFamily}}>{character}</Text>}
      {text}
    </Fragment>
  ));
}

/** Text of a translation or the transliteration, in that edition's face, direction and language. */
export function EditionText({
  editionId,
  size,
  color = 'heading',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const {colors, scaleFont} = useTheme();
  const {face, direction, language} = getEdition(editionId);
  const {fontFamily, sizeFactor, lineSpacing, fallback} = editionFaces[face];
  return (
    <Text
      accessibilityLanguage={language.code}
      allowFontScaling={false}
      style={[
        styles[direction],
        scaleFont({
          fontFamily,
          size: size * sizeFactor,
          lineSpacing,
          maxSize: MAX_FONT_SIZE.translation,
        }),
        {color: colors[color]},
        style,
      ]}
      {...rest}
    >
      {applyFallbackFont(children, fallback)}
    </Text>
  );
}

// Android 15 clips letters that overhang the end of a line unless there is padding.
const styles = StyleSheet.create({
  ltr: {
    writingDirection: 'ltr',
    textAlign: 'left',
    paddingHorizontal: space.xs,
  },
  rtl: {
    writingDirection: 'rtl',
    textAlign: 'right',
    paddingHorizontal: space.xs,
  },
});
