import type {ComponentType} from 'react';
import type {AudibleSound, Channel, PlannedNotification} from './alarms';
import type {Unsubscribe} from './store';

export interface NotificationPermissions {
  /** `undetermined` occurs on iOS only, before the first request. */
  status: 'granted' | 'denied' | 'undetermined';
  /** Android's "Alarms & reminders" permission. Always true on iOS. */
  canScheduleExact: boolean;
  /** The channels that the user has blocked in Android's settings. */
  blockedChannels: Channel[];
}

export interface PendingNotification extends Pick<
  PlannedNotification,
  'id' | 'at'
> {
  /** The `getFingerprint` value of the notification when it was scheduled. */
  fingerprint: string;
}

/** A notification that the system has displayed. `at` is its scheduled time. */
export type Delivery = Pick<PlannedNotification, 'id' | 'at'>;

export interface NotificationCenter {
  /** The maximum number of pending notifications. */
  capacity: number;
  /** Whether the insistent channels ring in silent mode and repeat. True from Android 8. */
  supportsInsistent: boolean;
  getPermissions(): Promise<NotificationPermissions>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** On Android this includes triggers that a force-stop has disarmed. */
  listPending(): Promise<PendingNotification[]>;
  /** Replaces any pending notification that has the same `id`. */
  schedule(notification: PlannedNotification, isExact: boolean): Promise<void>;
  /** Does not affect displayed notifications. */
  cancelPending(ids: string[]): Promise<void>;
  /** Removes a displayed notification and stops its sound. */
  dismissDisplayed(id: string): Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>;
  /** Reports deliveries while the app is in the foreground. */
  onDelivery(listener: (delivery: Delivery) => Promise<void>): Unsubscribe;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  label: string;
  uses24Hour: boolean;
  isDark: boolean;
  onChange(value: string): void;
  /** Called when the user confirms or cancels. Cancelling calls no `onChange`. */
  onClose(): void;
}

export interface AlarmsDevice {
  notifications: NotificationCenter;
  /** Starts playback and returns a function that stops it. `onFinish` runs if playback reaches the end. */
  playSound(sound: AudibleSound, onFinish: () => void): Unsubscribe;
  /** Open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
