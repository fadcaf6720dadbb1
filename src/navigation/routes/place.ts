import type {Screens} from './screens';

export const placeScreens: Screens = {};
