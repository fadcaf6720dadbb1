import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  Linking,
  ScrollView,
  Share,
  Text,
  useWindowDimensions,
  Vibration,
} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getTimeZone, uses24HourClock} from 'react-native-localize';
import type {Device} from '../types/device';
import {createAlarmsDevice} from './alarmsDevice';
import {lifecycle} from './lifecycle';
import {createPlaceDevice} from './placeDevice';
import {createQiblaDevice} from './qiblaDevice';

export function createDevice(): Device {
  return {
    ...createPlaceDevice(),
    ...createAlarmsDevice(),
    ...createQiblaDevice(),
    appVersion: getVersion(),
    clock: {
      now: () => Date.now(),
      timeZone: getTimeZone,
      uses24Hour: uses24HourClock,
    },
    lifecycle,
    keyValue: createAsyncStorage('fanous'),
    openDatabase: setup => new SQLiteAdapter({...setup, jsi: false}),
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
    useFontScale: () => useWindowDimensions().fontScale,
    SteadyScrollView: ScrollView,
    MeasuredText: Text,
  };
}
