import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { deriveClientId, type BookingRequest, type RequestedVisit } from '@regulars/core/booking/booking-request.ts';
import {
  acceptBookingRequestRoute,
  completeBookingRequestRoute,
  listBookingRequestsRoute,
} from '@regulars/core/booking/booking-request-routes.ts';
import type { VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { partition, pick } from 'es-toolkit';
import { accountLinkState } from '../account/account-link.ts';
import type { Book } from '../book.ts';
import { getProfile } from '../profile/profile.ts';
import type { Profile } from '../profile/tables.ts';
import { getWording } from '../reminders/reminder-settings.ts';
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

export interface AcceptOptions {
  request: BookingRequest;
  visit: RequestedVisit;
  /** If omitted, the visitor is added as a new client. */
  client?: ClientCandidate;
  locale: string;
}

/** The confirmation goes to an address that the visitor typed, unless the client has opted out of its channel. */
function createConfirmation(profile: Profile, { request, visit, client, locale }: AcceptOptions): VisitMessage {
  return {
    ...pick(profile, ['businessName', 'timezone']),
    ...pick(visit, ['service', 'startAt', 'durationMin']),
    locale,
    clientId: client?.id ?? deriveClientId(request.id),
    firstName: (client ?? request).firstName,
    email: client?.optOutEmail ? null : request.email,
    phone: client?.optOutText ? null : request.phone,
    preferredChannel: profile.visitMessageChannel,
    body: getWording(profile, 'confirmation'),
  };
}

/** Claims the request on the server, which sends the confirmation, and then books it. */
export async function acceptBookingRequest(
  source: RequestSource,
  options: AcceptOptions,
): Promise<{ confirmationNotice: string }> {
  const confirmation = createConfirmation(await getProfile(source.book), options);
  const { request, confirmationNotice } = await source.api.request(acceptBookingRequestRoute, {
    params: { ownerId: source.ownerId, requestId: options.request.id },
    body: { clientId: confirmation.clientId, visit: options.visit, confirmation },
  });
  await storeBooking(source, request);
  return { confirmationNotice };
}
