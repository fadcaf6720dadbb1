import type {Core} from '../core';
import {createMosqueService, type MosqueService} from './mosques';

export interface MosquesServices {
  mosques: MosqueService;
}

export function openMosquesServices(core: Core): MosquesServices {
  return {mosques: createMosqueService(core)};
}
