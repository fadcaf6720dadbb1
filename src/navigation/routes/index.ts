import {alarmsScreens} from './alarms';
import {duasScreens} from './duas';
import {placeScreens} from './place';
import {qiblaScreens} from './qibla';
import {quranScreens} from './quran';
import {timesScreens} from './times';

const {Today, Ramadan, Quran, Duas, Onboarding, ...pushed} = {
  ...quranScreens,
  ...timesScreens,
  ...placeScreens,
  ...alarmsScreens,
  ...duasScreens,
  ...qiblaScreens,
};

export const tabScreens = {Today, Ramadan, Quran, Duas};
export const onboardingScreen = Onboarding;
export const pushedScreens = pushed;
