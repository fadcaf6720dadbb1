import type {Core} from '../core';
import {openReadingServices, type ReadingServices} from './reading';
import {openQuranSearch, type QuranSearch} from './search';
import {openTextServices, type TextServices} from './text';

export interface QuranServices extends TextServices, ReadingServices {
  quranSearch: QuranSearch;
}

export function openQuranServices(core: Core): QuranServices {
  const textServices = openTextServices(core);
  return {
    ...textServices,
    ...openReadingServices(core),
    quranSearch: openQuranSearch(core, textServices.editions),
  };
}
