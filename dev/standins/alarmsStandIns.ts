import {createStore} from '../../src/services/store';
import type {AudibleSound} from '../../src/types/alarms';
import type {AlarmsDevice} from '../../src/types/alarmsDevice';
import type {Store} from '../../src/types/store';
import {DateTimeInput} from './DateTimeInput';
import {
  createNotificationCenter,
  type NotificationCenterStandIn,
} from './notificationCenter';
import type {World} from './world';

export interface AlarmsStandIns extends AlarmsDevice {
  notifications: NotificationCenterStandIn;
  /** The sound that `playSound` started, until it is stopped. */
  playingSound: Store<AudibleSound | null>;
}

export function createAlarmsStandIns(world: World): AlarmsStandIns {
  const playingSound = createStore<AudibleSound | null>(null);
  return {
    notifications: createNotificationCenter(world),
    playingSound,
    playSound(sound) {
      playingSound.set(sound);
      return () => playingSound.set(null);
    },
    DateTimePicker: DateTimeInput,
  };
}
