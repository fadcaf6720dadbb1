import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {LocationStep} from './LocationStep';
import {ManualLocationStep} from './ManualLocationStep';
import {MethodStep} from './MethodStep';
import {NotificationsStep} from './NotificationsStep';
import type {OnboardingRoutes} from './routes';
import {Welcome} from './Welcome';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** A nested stack gives each step the platform's back button and gesture. */
export function OnboardingScreen(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, animation: 'slide_from_right'}}
    >
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="LocationStep" component={LocationStep} />
      <Stack.Screen name="ManualLocationStep" component={ManualLocationStep} />
      <Stack.Screen name="MethodStep" component={MethodStep} />
      <Stack.Screen name="NotificationsStep" component={NotificationsStep} />
    </Stack.Navigator>
  );
}
