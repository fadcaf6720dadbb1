import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  Appearance,
  Linking,
  ScrollView,
  Share,
  Text,
  useWindowDimensions,
  Vibration,
} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import {formatErrorDetails} from '../domain/errors';
import type {Device} from '../types/device';
import {createAlarmsDevice} from './alarmsDevice';
import {files} from './files';
import {lifecycle} from './lifecycle';
import {createLocationDevice} from './locationDevice';
import {createMosquesDevice} from './mosquesDevice';
import {createStorageDevice} from './storageDevice';

export function createDevice(): Device {
  return {
    ...createStorageDevice(),
    ...createLocationDevice(),
    ...createAlarmsDevice(),
    ...createMosquesDevice(),
    appVersion: getVersion(),
    clock: {
      now: () => Date.now(),
      timeZone: getTimeZone,
      uses24Hour: uses24HourClock,
    },
    lifecycle,
    files,
    getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
    logError(operation, error) {
      // eslint-disable-next-line no-console -- React Native forwards this to logcat and to iOS's unified log.
      console.error(`${operation} failed: ${formatErrorDetails(error)}`);
    },
    copy: async text => Clipboard.setString(text),
    async share(message) {
      await Share.share({message});
    },
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    vibrate: () => Vibration.vibrate(),
    keepAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
    setColorScheme: scheme => Appearance.setColorScheme(scheme),
    useFontScale: () => useWindowDimensions().fontScale,
    SteadyScrollView: ScrollView,
    MeasuredText: Text,
  };
}
