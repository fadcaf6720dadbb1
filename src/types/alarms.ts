import {z} from 'zod';
import type {CivilDate, Prayer} from './prayer';

export const ALARM_SOUNDS = ['adhan', 'beep', 'silent'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];
export type AudibleSound = Exclude<AlarmSound, 'silent'>;

/** Sunrise is not a prayer, so it has no adhan. */
export const SUNRISE_SOUNDS = ['beep', 'silent'] as const;

/** The ways in which a notification alerts. On Android each is a notification channel. */
export const CHANNELS = [
  ...ALARM_SOUNDS,
  'insistentAdhan',
  'insistentBeep',
  'muted',
] as const;
export type Channel = (typeof CHANNELS)[number];

export const MAX_REMINDER_COUNT = 50;
export const MAX_ALARM_OFFSET_MIN = 30;
export const MAX_REMINDER_OFFSET_MIN = 120;
export const MAX_TITLE_LENGTH = 60;

export interface PrayerAlarm {
  enabled: boolean;
  sound: AlarmSound;
  /** Negative values are before the prayer time. */
  offsetMin: number;
  /** Rings in silent mode and repeats until stopped, where the platform allows. */
  isInsistent: boolean;
}

export type AlarmSettings = Record<Prayer, PrayerAlarm>;

/** An invalid field falls back to its default independently. The default sound is `sounds[0]`. */
function createAlarmSchema(
  enabled: boolean,
  sounds: readonly AlarmSound[],
): z.ZodType<PrayerAlarm> {
  return z
    .object({
      enabled: z.boolean().catch(enabled),
      sound: z.enum(sounds).catch(sounds[0]),
      offsetMin: z
        .int()
        .min(-MAX_ALARM_OFFSET_MIN)
        .max(MAX_ALARM_OFFSET_MIN)
        .catch(0),
      isInsistent: z.boolean().catch(false),
    })
    .catch({enabled, sound: sounds[0], offsetMin: 0, isInsistent: false});
}

const prayerAlarmSchema = createAlarmSchema(true, ALARM_SOUNDS);

export const alarmSettingsSchema: z.ZodType<AlarmSettings> = z.object({
  fajr: prayerAlarmSchema,
  sunrise: createAlarmSchema(false, SUNRISE_SOUNDS),
  dhuhr: prayerAlarmSchema,
  asr: prayerAlarmSchema,
  maghrib: prayerAlarmSchema,
  isha: prayerAlarmSchema,
});

export const REMINDER_ANCHORS = [
  'suhoor',
  'fajr',
  'dhuhr',
  'asr',
  'iftar',
  'maghrib',
  'isha',
  'fixed',
] as const;
export type ReminderAnchor = (typeof REMINDER_ANCHORS)[number];
export type Anchor = ReminderAnchor | Prayer;

export const REPEATS = ['once', 'daily', 'ramadan'] as const;
export type Repeat = (typeof REPEATS)[number];

/** An occurrence that keeps the instant `at`, which it had before a change of time zone. */
export interface PinnedOccurrence {
  date: CivilDate;
  at: number;
}

/** The fields that determine when an alarm or a reminder is due. */
export interface Recurrence {
  anchor: Anchor;
  /** HH:mm. Null unless `anchor` is `fixed`. */
  fixedTime: string | null;
  offsetMin: number;
  repeat: Repeat;
  /** Null unless `repeat` is `once`. */
  date: CivilDate | null;
  pinnedOccurrence?: PinnedOccurrence | null;
}

export interface ReminderFields extends Recurrence {
  anchor: ReminderAnchor;
  title: string;
  enabled: boolean;
}

export interface Reminder extends ReminderFields {
  id: string;
  createdAt: number;
  /** Marks the "Wake me" reminder. */
  isWakeUp: boolean;
  /** The zone in which `fixedTime` was last planned. */
  zone: string | null;
  pinnedOccurrence: PinnedOccurrence | null;
}

export interface PlannedNotification {
  /** Identifies the source and the date, so it is stable when the time or text changes. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  at: number;
  channel: Channel;
  /** The sound of `channel`. */
  sound: AlarmSound;
  /** The device's time zone. iOS stores a trigger as local time, so a zone change invalidates it. */
  zone: string;
}
