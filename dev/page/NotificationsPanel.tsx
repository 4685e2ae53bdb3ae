import type { ScheduledNotification } from '@regulars/core/clients/return-notifications.ts';
import { useEffect, useState, type ReactElement } from 'react';
import type { NotificationMessage } from '../notification-protocol.ts';

const MAX_SHOWN_COUNT = 3;

interface Schedule {
  phoneWindow: MessageEventSource | null;
  notifications: readonly ScheduledNotification[];
}

export function NotificationsPanel(): ReactElement {
  const [{ phoneWindow, notifications }, setSchedule] = useState<Schedule>({ phoneWindow: null, notifications: [] });

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<NotificationMessage>): void {
      if (data.type === 'notificationsScheduled')
        setSchedule({ phoneWindow: source, notifications: data.notifications });
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, []);

  function tapNotification(): void {
    phoneWindow?.postMessage({ type: 'notificationTapped' } satisfies NotificationMessage, { targetOrigin: '*' });
  }

  return (
    <section className="panel" aria-label="Notifications">
      <h2>Notifications</h2>
      <p className="meta">{notifications.length} scheduled on the phone.</p>
      {notifications.slice(0, MAX_SHOWN_COUNT).map(({ fireAt, title }) => (
        <article key={fireAt}>
          <h3>{title}</h3>
          <p className="meta">
            {new Date(fireAt).toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' })}
          </p>
          <button onClick={tapNotification}>Tap it now</button>
        </article>
      ))}
    </section>
  );
}
