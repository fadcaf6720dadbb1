import type {Core} from '../core';
import {createMosqueService, type MosqueService} from './mosques';

export interface QiblaServices {
  mosques: MosqueService;
}

export function openQiblaServices(core: Core): QiblaServices {
  return {mosques: createMosqueService(core)};
}
