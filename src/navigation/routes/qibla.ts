import {MosquesScreen} from '../../screens/Mosques/MosquesScreen';
import {QiblaScreen} from '../../screens/Qibla/QiblaScreen';
import type {Screens} from './screens';

export const qiblaScreens: Screens = {
  Qibla: () => QiblaScreen,
  Mosques: () => MosquesScreen,
};
