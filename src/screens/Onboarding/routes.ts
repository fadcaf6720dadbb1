import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocationError, SavedLocation} from '../../types/location';
import type {Settings} from '../../types/settings';

/** The selections are passed as route params and saved in one write by the last step. */
export type OnboardingRoutes = {
  Welcome: undefined;
  LocationStep: undefined;
  ManualLocationStep: {error?: LocationError};
  MethodStep: {location: SavedLocation};
  NotificationsStep: {
    selections: SavedLocation & Pick<Settings, 'method' | 'asrSchool'>;
  };
};

export type StepProps<Name extends keyof OnboardingRoutes> =
  NativeStackScreenProps<OnboardingRoutes, Name>;
