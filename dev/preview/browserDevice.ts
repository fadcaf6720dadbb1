import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../../src/types/device';
import {createStandIns, type StandIns} from '../standins';
import {browserAlarms} from './browserAlarms';
import {MeasuredText} from './MeasuredText';
import {SteadyScrollView} from './SteadyScrollView';

export type BrowserDevice = StandIns & Device;

/** The stand-ins, on the browser's own storage, clipboard and tab visibility. */
export function createBrowserDevice(): BrowserDevice {
  const standIns = createStandIns(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  const {lifecycle} = standIns;
  document.addEventListener('visibilitychange', () =>
    document.visibilityState === 'hidden'
      ? lifecycle.background()
      : lifecycle.foreground(),
  );
  document.addEventListener(
    'keyup',
    ({key}) => key === 'Escape' && lifecycle.back(),
  );
  logger.silence();
  return {
    ...standIns,
    ...browserAlarms(standIns),
    keyValue: createAsyncStorage('fanous'),
    openDatabase: setup =>
      new LokiJSAdapter({
        ...setup,
        useWebWorker: false,
        // The incremental store races with its own first set-up, and logs an error.
        useIncrementalIndexedDB: false,
        // At the default 500 ms, a quick reload loses writes.
        extraLokiOptions: {autosaveInterval: 50},
      }),
    async copy(text) {
      await navigator.clipboard.writeText(text);
      await standIns.copy(text);
    },
    SteadyScrollView,
    MeasuredText,
  };
}
