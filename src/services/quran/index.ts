import type {Core} from '../core';
import {openReadingServices, type ReadingServices} from './reading';
import {createSearch, type SearchQuran} from './search';
import {openTextServices, type TextServices} from './text';

export interface QuranServices extends TextServices, ReadingServices {
  searchQuran: SearchQuran;
}

export function openQuranServices(core: Core): QuranServices {
  return {
    ...openTextServices(core),
    ...openReadingServices(core),
    searchQuran: createSearch(),
  };
}
