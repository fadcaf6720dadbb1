import {useEffect, type CSSProperties, type ReactElement} from 'react';
import {useStore} from '../../../src/hooks/useStore';
import type {PlannedNotification} from '../../../src/types/alarms';
import type {NotificationCenterStandIn} from '../../standins/notificationCenter';
import {playBrowserSound} from './playBrowserSound';

interface CardProps {
  notification: PlannedNotification;
  onDismiss(): void;
}

function NotificationCard({notification, onDismiss}: CardProps): ReactElement {
  const {title, body, sound} = notification;
  useEffect(
    () => (sound === 'silent' ? undefined : playBrowserSound(sound)),
    [sound],
  );
  return (
    <div role="alert" data-testid="notification" style={styles.card}>
      <div style={styles.text}>
        <div style={styles.title}>{title}</div>
        {body}
      </div>
      <button type="button" style={styles.button} onClick={onDismiss}>
        Dismiss
      </button>
    </div>
  );
}

/** Shows the displayed notifications over the app, like a phone's heads-up banners. */
export function NotificationOverlay({
  center,
}: {
  center: NotificationCenterStandIn;
}): ReactElement {
  const displayed = useStore(center.displayed);
  return (
    <div style={styles.overlay}>
      {displayed.map(notification => (
        <NotificationCard
          key={notification.id}
          notification={notification}
          onDismiss={() => center.dismissDisplayed(notification.id)}
        />
      ))}
    </div>
  );
}

const styles = {
  overlay: {
    position: 'fixed',
    inset: '0 0 auto',
    maxWidth: 420,
    margin: 'auto',
  },
  card: {
    display: 'flex',
    alignItems: 'center',
    margin: 8,
    padding: '12px 4px 12px 16px',
    borderRadius: 20,
    background: '#2f3a34',
    color: '#ffffff',
    font: '13px/1.5 Sora-Regular',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.4)',
  },
  text: {flex: 1, overflowWrap: 'anywhere'},
  title: {font: '15px/1.5 Sora-SemiBold'},
  button: {
    minHeight: 48,
    padding: '0 12px',
    border: 0,
    background: 'none',
    color: '#a3e635',
    font: '13px Sora-SemiBold',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
