import { ApiError } from '@regulars/core/api/api-error.ts';
import type { RouteResponse } from '@regulars/core/api/route.ts';
import { deriveAppointmentId, type BookingRequest } from '@regulars/core/booking/booking-request.ts';
import type { acceptBookingRequestRoute } from '@regulars/core/booking/booking-request-routes.ts';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { Database, Transaction } from '../database/connection.ts';
import { confirmVisit } from '../reminders/confirm-visit.ts';
import type { DispatchResult } from '../reminders/dispatch-reminder.ts';
import { bookingRequests } from './tables.ts';

type AcceptRoute = typeof acceptBookingRequestRoute;

interface RequestKey {
  ownerId: string;
  requestId: string;
}

function matchKey({ ownerId, requestId }: RequestKey): SQL | undefined {
  return and(eq(bookingRequests.ownerId, ownerId), eq(bookingRequests.id, requestId));
}

function toBookingRequest({
  id,
  createdAt,
  submission,
  acceptance,
}: typeof bookingRequests.$inferSelect): BookingRequest {
  return { ...submission, id, createdAt: createdAt.toISOString(), acceptance };
}

async function lockRequest(tx: Transaction, key: RequestKey): Promise<BookingRequest> {
  await lockOwner(tx, key.ownerId);
  const [row] = await tx.select().from(bookingRequests).where(matchKey(key));
  if (!row) throw new ApiError('not_found', 'This request has already been answered, perhaps on another phone.');
  return toBookingRequest(row);
}

/** Returns the oldest first. */
export async function listRequests(db: Database, ownerId: string): Promise<BookingRequest[]> {
  const rows = await db
    .select()
    .from(bookingRequests)
    .where(eq(bookingRequests.ownerId, ownerId))
    .orderBy(bookingRequests.createdAt);
  return rows.map(toBookingRequest);
}

function describeConfirmation(result: DispatchResult): string {
  switch (result.status) {
    case 'accepted':
      return 'A confirmation is on its way.';
    case 'waiting':
      return 'The confirmation text goes out in the morning.';
    case 'skipped':
      return 'We can’t send them a confirmation, so let them know yourself.';
    case 'refused':
      return `No confirmation went out. ${result.reason}`;
  }
}

/** The claim and the confirmation commit together, so a request is confirmed exactly once. */
export function acceptRequest(
  context: ServerContext,
  key: RequestKey,
  { clientId, visit, confirmation }: z.output<AcceptRoute['body']>,
): Promise<RouteResponse<AcceptRoute>> {
  return context.db.transaction(async (tx) => {
    const request = await lockRequest(tx, key);
    if (request.acceptance) return { request, confirmationNotice: 'The request had already been accepted.' };

    const acceptance = { clientId, visit, acceptedAt: context.clock.now().toISOString() };
    await tx.update(bookingRequests).set({ acceptance }).where(matchKey(key));
    const result = await confirmVisit(context, tx, key.ownerId, deriveAppointmentId(request.id), confirmation);
    return { request: { ...request, acceptance }, confirmationNotice: describeConfirmation(result) };
  });
}

export async function completeRequest(db: Database, key: RequestKey): Promise<void> {
  await db.delete(bookingRequests).where(and(matchKey(key), isNotNull(bookingRequests.acceptance)));
}

export function declineRequest(db: Database, key: RequestKey): Promise<void> {
  return db.transaction(async (tx) => {
    const { acceptance } = await lockRequest(tx, key);
    if (acceptance) throw new ApiError('conflict', 'This request has already been accepted, perhaps on another phone.');
    await tx.delete(bookingRequests).where(matchKey(key));
  });
}
