import type {Screens} from './screens';

export const timesScreens: Screens = {};
