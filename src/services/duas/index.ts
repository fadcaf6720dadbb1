import type {DivineName, Dua} from '../../types/duas';
import type {Core} from '../core';
import type {CachedList} from './cachedList';
import {openDivineNames, openDuas} from './content';
import {openFavourites, type Favourites} from './favourites';
import {openZikrCounters, type ZikrCounter} from './zikrCounters';

export interface DuasServices {
  duas: CachedList<Dua>;
  divineNames: CachedList<DivineName>;
  favouriteDuas: Favourites;
  zikrCounters: CachedList<ZikrCounter>;
}

export function openDuasServices(core: Core): DuasServices {
  return {
    duas: openDuas(core),
    divineNames: openDivineNames(core),
    favouriteDuas: openFavourites(core),
    zikrCounters: openZikrCounters(core),
  };
}
