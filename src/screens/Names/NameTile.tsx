import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';
import type {DivineName} from '../../types/duas';

interface Props {
  name: DivineName;
  onSelect(name: DivineName): void;
}

export const NameTile = memo(({name, onSelect}: Props): ReactElement => {
  const {number, ar, translit} = name;
  const styles = useStyles();
  const isMultiWord = ar.includes(' ');
  return (
    <Tappable
      testID={`name-${number}`}
      style={styles.tile}
      onPress={() => onSelect(name)}
    >
      <AppText variant="caption" color="muted" align="center">
        {number}
      </AppText>
      <ArabicText size={isMultiWord ? 20 : 28} color="primary" align="center">
        {ar}
      </ArabicText>
      <AppText variant="captionStrong" color="heading" align="center">
        {translit}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      justifyContent: 'space-between',
      margin: space.xs,
      paddingHorizontal: 2,
      paddingVertical: space.m - space.xs,
      borderRadius: radius.l,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
  }),
);
