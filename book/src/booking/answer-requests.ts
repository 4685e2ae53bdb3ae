import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { deriveClientId, type BookingRequest, type RequestedVisit } from '@regulars/core/booking/booking-request.ts';
import {
  acceptBookingRequestRoute,
  completeBookingRequestRoute,
  listBookingRequestsRoute,
} from '@regulars/core/booking/booking-request-routes.ts';
import { partition } from 'es-toolkit';
import { accountLinkState } from '../account/account-link.ts';
import type { Book } from '../book.ts';
import { bookAcceptedRequest } from './book-accepted-request.ts';
import type { ClientCandidate } from './client-candidates.ts';

export interface RequestSource {
  book: Book;
  api: ApiClient;
  ownerId: string;
}

function storeBooking({ book, ownerId }: RequestSource, request: BookingRequest): Promise<void> {
  return book.write(async (tx) => {
    // The book can be cleared or unlinked while a response is in flight.
    if ((await accountLinkState.read(tx))?.ownerId === ownerId) await bookAcceptedRequest(tx, request);
  });
}

/**
 * Returns the pending requests. The server lists an accepted request until a phone completes it here,
 * so the visit is booked even if the app was killed right after the claim.
 */
export async function refreshBookingRequests(source: RequestSource): Promise<BookingRequest[]> {
  const { api, ownerId } = source;
  const { requests } = await api.request(listBookingRequestsRoute, { params: { ownerId } });
  const [acceptedRequests, pendingRequests] = partition(requests, ({ acceptance }) => acceptance !== null);
  for (const request of acceptedRequests) {
    await storeBooking(source, request);
    await api.request(completeBookingRequestRoute, { params: { ownerId, requestId: request.id } });
  }
  return pendingRequests;
}

/** Claims the request on the server, then books it. Without `client`, the visitor is added as a new client. */
export async function acceptBookingRequest(
  source: RequestSource,
  requestId: string,
  visit: RequestedVisit,
  client?: ClientCandidate,
): Promise<{ confirmationError: string | null }> {
  const { id: clientId = deriveClientId(requestId), optOutEmail = false, optOutText = false } = client ?? {};
  const { request, confirmationError } = await source.api.request(acceptBookingRequestRoute, {
    params: { ownerId: source.ownerId, requestId },
    body: { clientId, visit, optOutEmail, optOutText },
  });
  await storeBooking(source, request);
  return { confirmationError };
}
