import type {
  AlarmSound,
  Channel,
  PlannedNotification,
  PrayerAlarm,
  Reminder,
} from '../../types/alarms';

interface ChannelBehaviour {
  sound: AlarmSound;
  /** Plays on the alarm stream and repeats until stopped, where the platform allows. */
  isInsistent: boolean;
  /** Of the notifications in one minute, the highest alerts. */
  priority: number;
}

export const CHANNEL_BEHAVIOURS: Record<Channel, ChannelBehaviour> = {
  insistentAdhan: {sound: 'adhan', isInsistent: true, priority: 5},
  insistentBeep: {sound: 'beep', isInsistent: true, priority: 4},
  adhan: {sound: 'adhan', isInsistent: false, priority: 3},
  beep: {sound: 'beep', isInsistent: false, priority: 2},
  silent: {sound: 'silent', isInsistent: false, priority: 1},
  muted: {sound: 'silent', isInsistent: false, priority: 0},
};

export const WAKE_UP_CHANNEL: Channel = 'insistentBeep';

export function getAlarmChannel({
  sound,
  isInsistent,
}: Pick<PrayerAlarm, 'sound' | 'isInsistent'>): Channel {
  if (!isInsistent || sound === 'silent') {
    return sound;
  }
  return sound === 'adhan' ? 'insistentAdhan' : 'insistentBeep';
}

export function getReminderChannel({
  isWakeUp,
}: Pick<Reminder, 'isWakeUp'>): Channel {
  return isWakeUp ? WAKE_UP_CHANNEL : 'beep';
}

/** Leaves one alert in each minute, and moves the rest to the `muted` channel. Blocked channels take no part. */
export function muteSimultaneous(
  plan: PlannedNotification[],
  blockedChannels: readonly Channel[],
): PlannedNotification[] {
  const isBlocked = ({channel}: PlannedNotification): boolean =>
    blockedChannels.includes(channel);
  const getPriority = ({channel}: PlannedNotification): number =>
    CHANNEL_BEHAVIOURS[channel].priority;

  const alertsByTime = new Map<number, PlannedNotification>();
  for (const planned of plan.filter(entry => !isBlocked(entry))) {
    const alert = alertsByTime.get(planned.at);
    if (!alert || getPriority(planned) > getPriority(alert)) {
      alertsByTime.set(planned.at, planned);
    }
  }
  return plan.map(planned =>
    isBlocked(planned) || alertsByTime.get(planned.at) === planned
      ? planned
      : {...planned, channel: 'muted', sound: 'silent'},
  );
}
