import type { Formatter } from '@regulars/core/locale/formatter.ts';
import { getFractionDigits } from '@regulars/core/money/money.ts';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@regulars/core/time/local-time.ts';

const MAX_MONTH_DAYS = 31;

function isWholeMonths({ start, end }: DateRange): boolean {
  return start.endsWith('-01') && end.endsWith('-01');
}

/** "January 2027", "August 2026 – January 2027" or "Jan 3 – Jan 9". */
export function formatRange(range: DateRange, formatter: Formatter, today: LocalDate): string {
  const dates = [range.start, addDays(range.end, -1)];
  if (!isWholeMonths(range)) return dates.map((date) => formatter.formatNearbyDate(date, today)).join(' – ');
  const months = countDaysBetween(range.start, range.end) > MAX_MONTH_DAYS ? dates : [range.start];
  return months.map((date) => formatter.formatDate(date, 'monthWithYear')).join(' – ');
}

/** "Jan" for a month and "Jan 3" for a week. */
export function formatAxisLabel(range: DateRange, formatter: Formatter): string {
  return formatter.formatDate(range.start, isWholeMonths(range) ? 'monthShort' : 'short');
}

/** "850", "12.4k" or "1.25M" for `amount` in minor units. Hermes lacks compact notation on iOS. */
export function formatCompactAmount(amount: number, currency: string): string {
  const major = Number((amount / 10 ** getFractionDigits(currency)).toPrecision(3));
  if (major >= 1_000_000) return `${major / 1_000_000}M`;
  return major >= 1000 ? `${Math.round(major / 100) / 10}k` : String(Math.round(major));
}
