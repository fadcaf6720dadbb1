import logger from '@nozbe/watermelondb/utils/common/logger';
import type {Device} from '../../src/types/device';
import {createStandIns, type StandIns} from '../standins';
import {browserAlarms} from './browserAlarms';
import {browserFiles} from './browserFiles';
import {createBrowserStorage} from './browserStorage';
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
    ...createBrowserStorage(),
    files: {...standIns.files, ...browserFiles},
    getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    logError: (operation, error) => console.warn(`${operation} failed:`, error),
    async copy(text) {
      await navigator.clipboard.writeText(text);
      await standIns.copy(text);
    },
    SteadyScrollView,
    MeasuredText,
  };
}
