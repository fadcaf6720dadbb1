import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {SECOND} from '../../src/domain/calendar/dates';
import {formatDate, formatTime} from '../../src/domain/calendar/format';
import {dateAt} from '../../src/domain/calendar/zones';
import {useStore} from '../../src/hooks/useStore';
import {runtimeOf} from '../../src/services/runtime';
import type {Device} from '../../src/types/device';
import type {StandIns} from '../standins';
import {BrowserDateTimePicker} from './alarms/BrowserDateTimePicker';
import {NotificationOverlay} from './alarms/NotificationOverlay';
import {playBrowserSound} from './alarms/playBrowserSound';

/** Starts delivering due notifications, and returns the stand-ins that need a browser. */
export function browserAlarms({notifications}: StandIns): Partial<StandIns> {
  setInterval(notifications.deliverOverdue, SECOND);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<NotificationOverlay center={notifications} />);
  return {playSound: playBrowserSound, DateTimePicker: BrowserDateTimePicker};
}

/** Resolves after the rebuilds in progress have finished. */
export async function pendingNotifications(
  device: StandIns & Device,
): Promise<{title: string; body: string; at: number}[]> {
  const services = await runtimeOf(device).start();
  await device.notifications.deliverOverdue();
  await services?.alarmScheduler.waitUntilIdle();
  return device.notifications.pending
    .get()
    .map(({title, body, at}) => ({title, body, at}));
}

export function NotificationsPanel({
  standIns: {notifications},
}: {
  standIns: StandIns;
}): ReactElement {
  const pending = useStore(notifications.pending);
  return (
    <section data-testid="pending-notifications">
      <h2>Pending notifications ({pending.length})</h2>
      <button
        type="button"
        disabled={pending.length === 0}
        onClick={() => notifications.advanceTo(pending[0].at)}
      >
        Advance the clock to the next one
      </button>
      <ol>
        {pending.map(({id, at, zone, title, body, channel, isExact}) => (
          <li key={id} title={body}>
            {formatDate(dateAt(at, zone), 'short')} {formatTime(at, zone, true)}{' '}
            · {title} ({channel}
            {!isExact && ', inexact'})
          </li>
        ))}
      </ol>
    </section>
  );
}
