import type {Screens} from './screens';

export const duasScreens: Screens = {};
