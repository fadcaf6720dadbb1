import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useStorePart} from '../hooks/useStore';
import {AboutScreen} from '../screens/About/AboutScreen';
import {AlarmSettingsScreen} from '../screens/AlarmSettings/AlarmSettingsScreen';
import {DuaListScreen} from '../screens/DuaList/DuaListScreen';
import {GoToScreen} from '../screens/GoTo/GoToScreen';
import {LicencesScreen} from '../screens/Licences/LicencesScreen';
import {LocationScreen} from '../screens/Location/LocationScreen';
import {MethodScreen} from '../screens/Method/MethodScreen';
import {MosquesScreen} from '../screens/Mosques/MosquesScreen';
import {NamesScreen} from '../screens/Names/NamesScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {QiblaScreen} from '../screens/Qibla/QiblaScreen';
import {ReaderScreen} from '../screens/Reader/ReaderScreen';
import {ReminderFormScreen} from '../screens/ReminderForm/ReminderFormScreen';
import {RemindersScreen} from '../screens/Reminders/RemindersScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ZikrScreen} from '../screens/Zikr/ZikrScreen';
import type {StackRoutes} from '../types/routes';
import {renderScreenLayout} from './screenLayout';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` defers each screen's module until the screen opens. */
export function RootStack(): ReactElement {
  // Invalid stored coordinates are read as null, and lead through onboarding again.
  const isOnboarded = useStorePart(
    useServices().settings,
    ({onboarded, lat, lng}) => onboarded && lat !== null && lng !== null,
  );
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false, animation: 'slide_from_right'}}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen
            name="Reader"
            getComponent={() => ReaderScreen}
            // iOS 26 goes back on a rightward swipe anywhere, which is how a page turns forward.
            options={{fullScreenGestureEnabled: false}}
          />
          <Stack.Screen name="GoTo" getComponent={() => GoToScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Location" getComponent={() => LocationScreen} />
          <Stack.Screen name="Method" getComponent={() => MethodScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
          <Stack.Screen
            name="AlarmSettings"
            getComponent={() => AlarmSettingsScreen}
          />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen
            name="ReminderForm"
            getComponent={() => ReminderFormScreen}
          />
          <Stack.Screen name="DuaList" getComponent={() => DuaListScreen} />
          <Stack.Screen name="Zikr" getComponent={() => ZikrScreen} />
          <Stack.Screen name="Names" getComponent={() => NamesScreen} />
          <Stack.Screen name="Qibla" getComponent={() => QiblaScreen} />
          <Stack.Screen name="Mosques" getComponent={() => MosquesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
