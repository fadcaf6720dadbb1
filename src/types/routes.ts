import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {NamedLocation} from './location';
import type {Prayer} from './prayer';
import type {VerseId} from './quran';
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
  /** `verseId` is the reading position, whose verse, page and quarter are marked. */
  GoTo: {surah: number; verseId?: VerseId};
  Settings: undefined;
  /** With `isMosqueSearch`, the selection returns to Nearby Mosques and is not saved. */
  Location: {isMosqueSearch: boolean} | undefined;
  Method: undefined;
  About: undefined;
  Licences: undefined;
  AlarmSettings: {prayer: Prayer};
  Reminders: undefined;
  ReminderForm: {id: string} | undefined;
  /** A category's id, or `favourites`. */
  DuaList: {category: string};
  Zikr: {zikrId: string};
  Names: undefined;
  Qibla: undefined;
  Mosques: {location: NamedLocation} | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
