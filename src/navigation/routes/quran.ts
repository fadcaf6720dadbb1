import {GoToScreen} from '../../screens/GoTo/GoToScreen';
import {QuranScreen} from '../../screens/Quran/QuranScreen';
import {ReaderScreen} from '../../screens/Reader/ReaderScreen';
import type {Screens} from './screens';

export const quranScreens: Screens = {
  Quran: () => QuranScreen,
  Reader: () => ReaderScreen,
  GoTo: () => GoToScreen,
};
