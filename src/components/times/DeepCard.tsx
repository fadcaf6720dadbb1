import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';

/** The dark green card that marks Ramadan. Its text takes the `onDeep` colours. */
export function DeepCard({style, ...rest}: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      gap: space.s,
      padding: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.deep,
      boxShadow: shadow.card,
    },
  }),
);
