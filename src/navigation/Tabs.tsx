import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {DuasScreen} from '../screens/Duas/DuasScreen';
import {QuranScreen} from '../screens/Quran/QuranScreen';
import {RamadanScreen} from '../screens/Ramadan/RamadanScreen';
import {TodayScreen} from '../screens/Today/TodayScreen';
import type {TabRoutes} from '../types/routes';
import {renderScreenLayout} from './screenLayout';
import {TabBar} from './TabBar';
import {usePreloadDuas} from './usePreloadDuas';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  usePreloadDuas();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Ramadan" getComponent={() => RamadanScreen} />
      <Tab.Screen name="Quran" getComponent={() => QuranScreen} />
      <Tab.Screen name="Duas" getComponent={() => DuasScreen} />
    </Tab.Navigator>
  );
}
