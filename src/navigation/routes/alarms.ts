import type {Screens} from './screens';

export const alarmsScreens: Screens = {};
