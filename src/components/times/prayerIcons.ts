import type {Prayer} from '../../types/prayer';
import type {IconName} from '../Icon';

export const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'weather-sunset',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};
