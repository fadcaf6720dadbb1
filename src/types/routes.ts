import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Prayer} from './prayer';
import type {ReaderParams} from './reading';

export type TabRoutes = {
  Today: undefined;
  Ramadan: undefined;
  Quran: undefined;
  Duas: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Reader: ReaderParams;
  GoTo: {surah: number};
  Settings: undefined;
  Location: undefined;
  Method: undefined;
  About: undefined;
  AlarmSettings: {prayer: Prayer};
  Reminders: undefined;
  ReminderForm: {id: string} | {preset: 'suhoor'} | undefined;
  /** A category's id, or `favourites`. */
  DuaList: {category: string};
  Zikr: {zikrId: string};
  Names: undefined;
  Qibla: undefined;
  Mosques: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
