import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {themedStyles} from '../../../hooks/themedStyles';
import {space} from '../../../theme';
import type {Language} from '../../../types/edition';

/** The app's own words beside an edition's text, aligned to the side where that text starts. */
export function EditionLabel({
  direction,
  style,
  ...rest
}: TextProps & Pick<Language, 'direction'>): ReactElement {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.label, direction === 'rtl' && styles.alignedRight, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({colors, scaledType}) =>
  StyleSheet.create({
    label: {...scaledType.caption, padding: space.xs, color: colors.muted},
    alignedRight: {textAlign: 'right'},
  }),
);
