import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useBookingRequests } from './use-booking-requests.ts';

/** The card on Home. Renders nothing if no request is pending. */
export function BookingRequestsCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const requestCount = useBookingRequests().data?.length;
  if (!requestCount) return null;
  return (
    <ListCard>
      <ListRow
        icon="calendar-plus"
        iconTone="attention"
        title={formatCount(requestCount, 'booking request')}
        subtitle="From your website"
        onPress={() => navigation.navigate('BookingRequests')}
      />
    </ListCard>
  );
}
