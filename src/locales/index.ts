import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {alarms} from './en/alarms';
import {backup} from './en/backup';
import {common} from './en/common';
import {duas} from './en/duas';
import {location} from './en/location';
import {mosques} from './en/mosques';
import {onboarding} from './en/onboarding';
import {qibla} from './en/qibla';
import {quran} from './en/quran';
import {settings} from './en/settings';
import {times} from './en/times';

const translation = {
  common,
  quran,
  times,
  location,
  mosques,
  onboarding,
  settings,
  alarms,
  duas,
  qibla,
  backup,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // Nothing here is rendered as HTML.
  interpolation: {escapeValue: false},
});
