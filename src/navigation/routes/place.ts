import {AboutScreen} from '../../screens/About/AboutScreen';
import {LocationScreen} from '../../screens/Location/LocationScreen';
import {MethodScreen} from '../../screens/Method/MethodScreen';
import {OnboardingScreen} from '../../screens/Onboarding/OnboardingScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';
import type {Screens} from './screens';

export const placeScreens: Screens = {
  Onboarding: () => OnboardingScreen,
  Settings: () => SettingsScreen,
  Location: () => LocationScreen,
  Method: () => MethodScreen,
  About: () => AboutScreen,
};
