import { findBookingLink } from '@regulars/book/website/booking-link.ts';
import type { MergeValues } from '@regulars/core/messages/merge-fields.ts';
import { getVisitMergeValues } from '@regulars/core/reminders/visit-message.ts';
import { addDays, toInstant } from '@regulars/core/time/local-time.ts';
import { useMemo } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices } from '../../state/use-services.ts';

/** Returns the merge values of an example visit tomorrow, for previews. */
export function useSampleValues(): MergeValues {
  const { locale } = useServices().deviceLocale;
  const { profile, today } = useProfile();
  const { businessName, timezone } = profile;
  const bookingLink = useBookQuery(findBookingLink);

  return useMemo(() => {
    const startAt = toInstant(`${addDays(today, 1)}T14:00`, timezone);
    return {
      ...getVisitMergeValues({ firstName: 'Ana', service: 'Consultation', startAt, timezone, locale }),
      business_name: businessName,
      booking_link: bookingLink,
    };
  }, [today, timezone, locale, businessName, bookingLink]);
}
