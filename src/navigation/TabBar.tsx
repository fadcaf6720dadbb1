import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {themedStyles} from '../hooks/themedStyles';
import {column, shadow, space} from '../theme';
import type {TabRoutes} from '../types/routes';

const TAB_BAR_HEIGHT = 64;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'mosque',
  Ramadan: 'moon-waning-crescent',
  Quran: 'book-open-page-variant',
  Duas: 'hand-heart',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const color = active ? 'primary' : 'muted';
          return (
            <Tappable
              key={route.key}
              isRepeatable
              role="tab"
              aria-selected={active}
              testID={`tab-${name.toLowerCase()}`}
              style={styles.tab}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
            >
              <Icon name={ICONS[name]} size={26} color={color} />
              <AppText capped variant="captionStrong" color={color}>
                {t(`common.tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) =>
  StyleSheet.create({
    bar: {backgroundColor: colors.surface, boxShadow: shadow.tabBar},
    tabs: {
      ...column,
      flexDirection: 'row',
      height: TAB_BAR_HEIGHT,
      paddingHorizontal: space.xs,
    },
    tab: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  }),
);
