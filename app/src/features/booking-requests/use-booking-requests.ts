import { refreshBookingRequests, type RequestSource } from '@regulars/book/booking/answer-requests.ts';
import { findBookingLink } from '@regulars/book/website/booking-link.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { BookingRequest } from '@regulars/core/booking/booking-request.ts';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useBook } from '../../state/BookProvider.tsx';
import { useIsScreenFocused } from '../../state/screen-focus.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices, useSession } from '../../state/use-services.ts';

const QUERY_NAME = 'bookingRequests';
const POLL_INTERVAL_MS = 20_000;

type AnswerSender = <Result>(requestId: string, send: (source: RequestSource) => Promise<Result>) => Promise<Result>;

function useRequestSource(): RequestSource | null {
  const book = useBook();
  const { api } = useServices();
  const session = useSession();
  return session && { book, api, ownerId: session.ownerId };
}

/** Fetches the pending requests whenever the screen is shown, and polls while a website is online. */
export function useBookingRequests(): UseQueryResult<BookingRequest[]> {
  const source = useRequestSource();
  const bookingLink = useBookQuery(findBookingLink);
  return useQuery({
    queryKey: [QUERY_NAME, source?.ownerId],
    queryFn: source ? () => refreshBookingRequests(source) : skipToken,
    enabled: useIsScreenFocused(),
    refetchInterval: bookingLink ? POLL_INTERVAL_MS : false,
  });
}

/** Returns a function that sends an answer, removes the request from the list and refetches the list. */
export function useAnswerSender(): AnswerSender {
  const source = useRequestSource();
  const queryClient = useQueryClient();
  return async (requestId, send) => {
    if (!source) throw new ApiError('unauthorized', 'Please sign in again.');
    const queryKey = [QUERY_NAME, source.ownerId];
    try {
      const result = await send(source);
      queryClient.setQueryData<BookingRequest[]>(queryKey, (requests) =>
        requests?.filter(({ id }) => id !== requestId),
      );
      return result;
    } finally {
      // After a failure too: the server may have acted, or another phone may have answered.
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}
