import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';

/** A label in the text's margin, such as the start of a juz. */
export function Marker({
  kind,
  children,
}: {
  kind: 'juz' | 'page' | 'sajdah';
  children: string;
}): ReactElement {
  return <Text style={useStyles()[kind]}>{children}</Text>;
}

const useStyles = themedStyles(({colors, type}) => {
  const pill = {
    ...type.captionStrong,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.m,
  } as const;
  return StyleSheet.create({
    juz: {...pill, color: colors.onDeep, backgroundColor: colors.deep},
    page: {...pill, ...type.caption, color: colors.muted},
    sajdah: {
      ...pill,
      color: colors.warning,
      backgroundColor: colors.warningSoft,
    },
  });
});
