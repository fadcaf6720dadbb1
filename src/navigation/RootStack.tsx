import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useStorePart} from '../hooks/useStore';
import type {StackRoutes} from '../types/routes';
import {guardScreen} from './guardScreen';
import {onboardingScreen, pushedScreens} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  // A damaged place leads through onboarding again, never to times for somewhere else.
  const settled = useStorePart(
    useServices().settings,
    ({onboarded, lat, lng}) => onboarded && lat !== null && lng !== null,
  );
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{headerShown: false, animation: 'slide_from_right'}}
    >
      {settled || !onboardingScreen ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          {Object.entries(pushedScreens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackRoutes}
              getComponent={screen as () => ComponentType}
            />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={onboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
