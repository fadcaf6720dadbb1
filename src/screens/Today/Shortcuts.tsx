import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {themedStyles} from '../../hooks/themedStyles';
import {radius, shadow, space} from '../../theme';

const SHORTCUTS = [
  {route: 'Qibla', icon: 'compass-outline', testID: 'open-qibla'},
  {route: 'Mosques', icon: 'mosque-outline', testID: 'open-mosques'},
  {route: 'Names', icon: 'octagram-outline', testID: 'open-names'},
  {route: 'Reminders', icon: 'bell-plus-outline', testID: 'open-reminders'},
] as const;

export function Shortcuts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({route, icon, testID}) => (
        <Tappable
          key={route}
          testID={testID}
          style={styles.card}
          onPress={() => navigation.navigate(route)}
        >
          <View style={styles.icon}>
            <Icon name={icon} size={28} />
          </View>
          <AppText variant="smallStrong" color="heading">
            {t(`times.today.shortcuts.${route}.title`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`times.today.shortcuts.${route}.detail`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s + space.xs},
    card: {
      flexGrow: 1,
      flexBasis: largeText ? '100%' : '40%',
      padding: space.m,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
    icon: {
      alignSelf: 'flex-start',
      marginBottom: space.s + space.xs,
      padding: space.s + space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.tint,
    },
  }),
);
