import type { BookingRequest } from '@regulars/core/booking/booking-request.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { DeclineSheet } from './DeclineSheet.tsx';
import { RequestCard } from './RequestCard.tsx';
import { useAcceptRequest } from './use-accept-request.ts';
import { useBookingRequests } from './use-booking-requests.ts';

function EmptyRequests({ query }: { query: ReturnType<typeof useBookingRequests> }): ReactElement {
  if (query.isLoading) return <Progress label="Checking for requests" />;
  if (query.isError || query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Can’t check for requests"
        message="Check your connection. They wait for you."
      >
        <Button variant="tonal" label="Try again" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="check"
      title="No requests waiting"
      message="Share your website. When someone asks for a time, it shows here and in your email."
    />
  );
}

export function BookingRequestsScreen(): ReactElement {
  const query = useBookingRequests();
  const accept = useAcceptRequest();
  // The sheet outlives the card, which leaves the list as soon as the request is declined.
  const [requestToDecline, setRequestToDecline] = useState<BookingRequest | null>(null);
  const requests = query.data ?? [];
  return (
    <Screen
      title="Booking requests"
      subtitle={requests.length > 0 ? 'Nothing is booked until you accept' : undefined}
      isScrollable={false}
    >
      <ScreenList
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={{ paddingVertical: spacing.xs }}>
            {/* The key resets the card's state when the list recycles the row. */}
            <RequestCard key={item.id} request={item} accept={accept} onDecline={() => setRequestToDecline(item)} />
          </View>
        )}
        ListEmptyComponent={<EmptyRequests query={query} />}
      />
      {requestToDecline && <DeclineSheet request={requestToDecline} onClose={() => setRequestToDecline(null)} />}
    </Screen>
  );
}
