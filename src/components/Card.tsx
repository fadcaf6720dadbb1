import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {themedStyles} from '../hooks/themedStyles';
import {radius, shadow, space} from '../theme';

interface Props extends ViewProps {
  tone?: 'plain' | 'tint' | 'soft' | 'warning';
  /** For rows that bring their own padding. */
  flush?: boolean;
}

export function Card({
  tone = 'plain',
  flush,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles[tone], !flush && styles.padded, style]} {...rest} />
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    plain: {
      backgroundColor: colors.surface,
      borderRadius: radius.l,
      boxShadow: shadow.card,
    },
    tint: {
      backgroundColor: colors.tint,
      borderRadius: radius.card,
      boxShadow: shadow.card,
    },
    soft: {
      backgroundColor: colors.soft,
      borderRadius: radius.l,
      borderWidth: 1,
      borderColor: colors.softBorder,
    },
    warning: {backgroundColor: colors.warningSoft, borderRadius: radius.l},
    padded: {padding: space.m, gap: space.s},
  }),
);
