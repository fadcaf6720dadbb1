import type {ReactElement} from 'react';
import type {StandIns} from '../standins';

/** The alarm parts that only a browser can stand in for. */
export function browserAlarms(_standIns: StandIns): Partial<StandIns> {
  return {};
}

export async function pendingNotifications(
  _standIns: StandIns,
): Promise<{title: string; body: string; at: number}[]> {
  return [];
}

export function NotificationsPanel(_props: {
  standIns: StandIns;
}): ReactElement | null {
  return null;
}
