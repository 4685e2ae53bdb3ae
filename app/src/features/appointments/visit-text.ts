import type { ScheduleEntry } from '@regulars/book/appointments/schedule-queries.ts';
import type { AppointmentStatus, PaymentMethod } from '@regulars/core/appointments/appointment.ts';
import type { ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { formatClientName, type ClientName } from '@regulars/core/clients/client-name.ts';
import {
  addMinutes,
  countDaysBetween,
  getDatePart,
  toLocalDateTime,
  type LocalDateTime,
} from '@regulars/core/time/local-time.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';

export const STATUS_LABELS: Record<AppointmentStatus, string> = {
  booked: 'Booked',
  done: 'Done',
  noShow: 'No-show',
  cancelled: 'Cancelled',
};

export const PAYMENT_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
  unpaid: 'Unpaid',
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `client` is null if the client is deleted. */
export function formatVisitClient(client: ClientName | null): string {
  return formatClientName(client ?? { firstName: '', lastName: '' });
}

export function formatEntryTitle(entry: ScheduleEntry): string {
  return entry.kind === 'visit' ? formatClientName(entry) : entry.title || 'Blocked time';
}

interface VisitFormatter {
  /** "Today", "Thu, Jan 14" or "Thu, Jan 13, 2028". */
  formatDay: (localStart: LocalDateTime) => string;
  /** "Today, 11:00 AM". */
  formatStart: (localStart: LocalDateTime) => string;
  /** "11:00 AM – 1:00 PM". */
  formatTimeRange: (item: ScheduledItem) => string;
  /** Returns `null` for no price. */
  formatPrice: (price: number | null) => string | null;
}

export function useVisitFormatter(): VisitFormatter {
  const { profile, formatter, today } = useProfile();

  function formatDay(localStart: LocalDateTime): string {
    const style = localStart.startsWith(today.slice(0, 4)) ? 'medium' : 'mediumWithYear';
    return (
      RELATIVE_DAY_NAMES[countDaysBetween(today, getDatePart(localStart))] ?? formatter.formatDate(localStart, style)
    );
  }

  return {
    formatDay,
    formatStart: (localStart) => `${formatDay(localStart)}, ${formatter.formatTime(localStart)}`,
    formatTimeRange: ({ startAt, durationMin }) =>
      [startAt, addMinutes(startAt, durationMin)]
        .map((instant) => formatter.formatTime(toLocalDateTime(instant, profile.timezone)))
        .join(' – '),
    formatPrice: (price) => (price === null ? null : formatter.formatMoney(price)),
  };
}
