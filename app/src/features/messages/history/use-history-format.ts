import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import { getDatePart, toLocalDateTime, type Instant } from '@regulars/core/time/local-time.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';

interface HistoryFormat {
  /** The time if `instant` is today, and otherwise the date. */
  formatShortTime: (instant: Instant) => string;
  formatFullTime: (instant: Instant) => string;
  fillText: (text: string, firstName: string | undefined) => string;
}

export function useHistoryFormat(): HistoryFormat {
  const { profile, formatter, today } = useProfile();
  return {
    formatShortTime(instant) {
      const local = toLocalDateTime(instant, profile.timezone);
      return getDatePart(local) === today ? formatter.formatTime(local) : formatter.formatNearbyDate(local, today);
    },
    formatFullTime(instant) {
      const local = toLocalDateTime(instant, profile.timezone);
      return `${formatter.formatNearbyDate(local, today)}, ${formatter.formatTime(local)}`;
    },
    fillText: (text, firstName) =>
      fillMergeFields(text, {
        first_name: firstName,
        business_name: profile.businessName,
        booking_link: '(your booking link)',
      }),
  };
}
