import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {formatDistance} from '../../components/location/formatDistance';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, space} from '../../theme';
import type {Mosque} from '../../types/mosque';

interface Props {
  mosque: Mosque;
  hasDivider: boolean;
  onSelect(mosque: Mosque): void;
}

export function MosqueRow({mosque, hasDivider, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      testID="mosque"
      accessibilityHint={t('mosques.directions')}
      style={[styles.row, hasDivider && styles.divider]}
      onPress={() => onSelect(mosque)}
    >
      <View style={styles.textColumn}>
        <AppText variant="strong" color="heading" align="left">
          {mosque.name}
        </AppText>
        {mosque.englishName ? (
          <AppText variant="smallStrong" color="heading" align="left">
            {mosque.englishName}
          </AppText>
        ) : null}
        {mosque.address ? (
          <AppText variant="small" color="muted" align="left">
            {mosque.address}
          </AppText>
        ) : null}
      </View>
      <View style={styles.distance}>
        <Icon name="directions" size={20} />
        <AppText variant="smallStrong" color="primary">
          {formatDistance(mosque.distanceM)}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: {
      flexDirection: largeText ? 'column' : 'row',
      alignItems: largeText ? 'flex-start' : 'center',
      gap: space.s,
      padding: space.m,
    },
    divider: {borderTopWidth: 1, borderTopColor: colors.divider},
    textColumn: largeText ? {alignSelf: 'stretch'} : {flex: 1},
    distance: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      padding: space.s,
      borderRadius: radius.m,
      backgroundColor: colors.tint,
    },
  }),
);
