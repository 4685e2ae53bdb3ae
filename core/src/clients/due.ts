import { formatCount } from '../text/format-count.ts';
import { countDaysBetween, type LocalDate } from '../time/local-time.ts';

export const DEFAULT_RETURN_INTERVAL_DAYS = 42;
export const MIN_RETURN_INTERVAL_DAYS = 7;
export const MAX_RETURN_INTERVAL_DAYS = 365;
export const SNOOZE_DAYS = 7;

export function formatOverdue(dueOn: LocalDate, today: LocalDate): string {
  const days = countDaysBetween(dueOn, today);
  if (days === 0) return 'Due today';
  if (days < 14) return `${formatCount(days, 'day')} over`;
  if (days < 70) return `${formatCount(Math.floor(days / 7), 'week')} over`;
  if (days < 730) return `${formatCount(Math.floor(days / 30.4), 'month')} over`;
  return `${formatCount(Math.floor(days / 365), 'year')} over`;
}
