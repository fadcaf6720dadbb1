import SoundPlayer from 'react-native-sound-player';
import type {AlarmsDevice} from '../types/alarmsDevice';
import {DateTimePicker} from './alarms/DateTimePicker';
import {createNotificationCenter} from './alarms/notificationCenter';

export function createAlarmsDevice(): AlarmsDevice {
  return {
    notifications: createNotificationCenter(),
    playSound(sound, onFinish) {
      const subscription = SoundPlayer.addEventListener(
        'FinishedPlaying',
        onFinish,
      );
      // Android resolves `sound` in res/raw by name and ignores the extension.
      SoundPlayer.playSoundFile(sound, 'wav');
      return () => {
        subscription.remove();
        SoundPlayer.stop();
      };
    },
    DateTimePicker,
  };
}
