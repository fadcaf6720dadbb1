import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabRoutes} from '../types/routes';
import {guardScreen} from './guardScreen';
import {tabScreens} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={guardScreen}
      screenOptions={{headerShown: false}}
    >
      {Object.entries(tabScreens).map(
        ([name, screen]) =>
          screen && (
            <Tab.Screen
              key={name}
              name={name as keyof TabRoutes}
              getComponent={screen}
            />
          ),
      )}
    </Tab.Navigator>
  );
}
