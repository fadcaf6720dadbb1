import type {Screens} from './screens';

export const qiblaScreens: Screens = {};
