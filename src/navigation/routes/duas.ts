import {DuaListScreen} from '../../screens/DuaList/DuaListScreen';
import {DuasScreen} from '../../screens/Duas/DuasScreen';
import {NamesScreen} from '../../screens/Names/NamesScreen';
import {ZikrScreen} from '../../screens/Zikr/ZikrScreen';
import type {Screens} from './screens';

export const duasScreens: Screens = {
  Duas: () => DuasScreen,
  DuaList: () => DuaListScreen,
  Zikr: () => ZikrScreen,
  Names: () => NamesScreen,
};
