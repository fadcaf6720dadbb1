import {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {CHANNEL_BEHAVIOURS} from '../../domain/alarms/channels';
import {getFingerprint} from '../../domain/alarms/fingerprint';
import {HOUR, MINUTE} from '../../domain/calendar/dates';
import {i18n} from '../../locales';
import {
  ALARM_SOUNDS,
  type Channel,
  type PlannedNotification,
} from '../../types/alarms';

/** Android never updates the sound of an existing channel: increment this, here and in AlarmChannels.kt, when a sound's file name changes. */
const CHANNEL_VERSION = 1;

/** Alternating pause and vibration durations, in milliseconds. */
const VIBRATION_PATTERN = [300, 500, 300, 500, 300, 500];

/** Android drops an app's new notifications while too many of its old ones remain displayed. */
const DISPLAY_TIMEOUT = 12 * HOUR;

/** Android removes an insistent notification after this time, which ends its sound. */
const INSISTENT_TIMEOUT = 10 * MINUTE;

export const STOP_ACTION_ID = 'stop';

/** Android 7 has neither channels nor timeouts, and iOS passes silent mode only with an entitlement from Apple. */
export const supportsInsistent = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= 26;

export const getChannelId = (channel: Channel): string =>
  `${channel}-v${CHANNEL_VERSION}`;

/** Notifee parses `title` and `body` as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

/** The insistent channels are created natively, in AlarmChannels.kt. */
export function buildChannels(): AndroidChannel[] {
  const alertingChannels = ALARM_SOUNDS.map(sound => ({
    id: getChannelId(sound),
    name: i18n.t(`alarms.channels.${sound}`),
    importance: AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN,
    ...(sound !== 'silent' && {sound}),
  }));
  // Android allows an app one alert a second, so even a vibration could suppress the adhan of the same minute.
  const mutedChannel = {
    id: getChannelId('muted'),
    name: i18n.t('alarms.channels.muted'),
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  };
  return [...alertingChannels, mutedChannel];
}

function getInsistentFields(channel: Channel): NotificationAndroid {
  if (!CHANNEL_BEHAVIOURS[channel].isInsistent || !supportsInsistent()) {
    return {};
  }
  const title = i18n.t('alarms.notification.stop');
  return {
    loopSound: true,
    timeoutAfter: INSISTENT_TIMEOUT,
    actions: [{title, pressAction: {id: STOP_ACTION_ID}}],
  };
}

export function buildNotification(planned: PlannedNotification): Notification {
  const {id, title, body, at, channel, sound} = planned;
  const isAudible = sound !== 'silent';
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {at: String(at), fingerprint: getFingerprint(planned)},
    android: {
      channelId: getChannelId(channel),
      smallIcon: 'ic_notification',
      category: AndroidCategory.ALARM,
      pressAction: {id: 'default'},
      timestamp: at,
      showTimestamp: true,
      timeoutAfter: DISPLAY_TIMEOUT,
      // Android 7 has no channels and reads the next four fields instead.
      importance: AndroidImportance.HIGH,
      ...(channel !== 'muted' && {vibrationPattern: VIBRATION_PATTERN}),
      // Notifee's default, `ALL`, would play the system tone for a silent alarm.
      defaults: [AndroidDefaults.LIGHTS],
      ...(isAudible && {sound}),
      ...getInsistentFields(channel),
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
