import { formatCount } from '../text/format-count.ts';
import { toInstant, type Instant, type LocalDate } from '../time/local-time.ts';

export const RETURN_NOTIFICATION_TIME = '09:00';
/** iOS keeps at most 64 pending notifications per app. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;

export interface NewlyDueCount {
  date: LocalDate;
  clientCount: number;
}

export interface ScheduledNotification {
  fireAt: Instant;
  title: string;
  body: string;
}

/** One notification per date on which someone becomes due, leaving out times that have passed. */
export function planReturnNotifications(
  counts: readonly NewlyDueCount[],
  now: Date,
  timezone: string,
): ScheduledNotification[] {
  return counts
    .map(({ date, clientCount }) => ({
      fireAt: toInstant(`${date}T${RETURN_NOTIFICATION_TIME}`, timezone),
      title: `${formatCount(clientCount, 'client is', 'clients are')} due to come back`,
      body: 'Tap to invite them.',
    }))
    .filter(({ fireAt }) => fireAt > now.toISOString());
}
