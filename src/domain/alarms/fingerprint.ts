import type {PlannedNotification} from '../../types/alarms';

/** A pending notification must be replaced when this value changes. */
export function getFingerprint(notification: PlannedNotification): string {
  const {at, zone, channel, title, body} = notification;
  return JSON.stringify([at, zone, channel, title, body]);
}
