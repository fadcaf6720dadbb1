import {RamadanScreen} from '../../screens/Ramadan/RamadanScreen';
import {TodayScreen} from '../../screens/Today/TodayScreen';
import type {Screens} from './screens';

export const timesScreens: Screens = {
  Today: () => TodayScreen,
  Ramadan: () => RamadanScreen,
};
