import {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {getFingerprint} from '../../domain/alarms/fingerprint';
import {HOUR} from '../../domain/calendar/dates';
import {i18n} from '../../locales';
import type {AlarmSound, PlannedNotification} from '../../types/alarms';

/** Android never updates the sound of an existing channel: increment this when a sound's file name changes. */
const CHANNEL_VERSION = 1;

/** Alternating pause and vibration durations, in milliseconds. */
const VIBRATION_PATTERN = [300, 500, 300, 500, 300, 500];

/** Android drops an app's new notifications while too many of its old ones remain displayed. */
const DISPLAY_TIMEOUT = 12 * HOUR;

const getChannelId = (sound: AlarmSound): string =>
  `${sound}-v${CHANNEL_VERSION}`;

/** Notifee parses `title` and `body` as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

export function buildChannel(sound: AlarmSound): AndroidChannel {
  return {
    id: getChannelId(sound),
    name: i18n.t(`alarms.channels.${sound}`),
    importance: AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN,
    ...(sound !== 'silent' && {sound}),
  };
}

export function buildNotification(planned: PlannedNotification): Notification {
  const {id, title, body, at, sound} = planned;
  const isAudible = sound !== 'silent';
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {at: String(at), fingerprint: getFingerprint(planned)},
    android: {
      channelId: getChannelId(sound),
      smallIcon: 'ic_notification',
      category: AndroidCategory.ALARM,
      pressAction: {id: 'default'},
      timestamp: at,
      showTimestamp: true,
      timeoutAfter: DISPLAY_TIMEOUT,
      // Android 7 has no channels and reads the remaining fields instead.
      importance: AndroidImportance.HIGH,
      vibrationPattern: VIBRATION_PATTERN,
      // Notifee's default, `ALL`, would play the system tone for a silent alarm.
      defaults: [AndroidDefaults.LIGHTS],
      ...(isAudible && {sound}),
    },
    ios: {
      interruptionLevel: 'timeSensitive',
      ...(isAudible && {sound: `${sound}.wav`}),
    },
  };
}

/** `SET_ALARM_CLOCK` is the only exact type that Doze does not rate-limit. */
export function buildTrigger(at: number, isExact: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: {
      type: isExact
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
