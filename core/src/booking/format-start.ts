import type { Formatter } from '../locale/formatter.ts';
import { toLocalDateTime, type Instant } from '../time/local-time.ts';

/** "Friday, January 8 at 2:00 PM". */
export function formatStart(formatter: Formatter, startAt: Instant, timezone: string): string {
  const localStart = toLocalDateTime(startAt, timezone);
  return `${formatter.formatDate(localStart, 'long')} at ${formatter.formatTime(localStart)}`;
}
