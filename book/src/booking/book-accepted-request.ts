import { deriveAppointmentId, deriveClientId, type BookingRequest } from '@regulars/core/booking/booking-request.ts';
import { createNextStamp, SYSTEM_NODE_ID } from '@regulars/core/sync/stamp.ts';
import { toLocalDate, type Instant } from '@regulars/core/time/local-time.ts';
import { appointmentCollection } from '../appointments/tables.ts';
import { updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { clientCollection } from '../clients/tables.ts';
import type { Collection, Row } from '../store/collection.ts';
import { createRecord } from '../store/record-edits.ts';
import { loadRecords } from '../store/record-storage.ts';
import type { BookTransaction, Patch } from '../store/transaction.ts';

/**
 * Stamps the record with `acceptedAt`, so every phone creates an identical one. A phone that books
 * late therefore cannot overwrite an edit made on the phone that booked first.
 */
function insertAsOf<Fields extends Row>(
  tx: BookTransaction,
  collection: Collection<Fields>,
  acceptedAt: Instant,
  values: Patch<NoInfer<Fields>>,
): Promise<void> {
  const stamp = createNextStamp(null, Date.parse(acceptedAt), SYSTEM_NODE_ID);
  return tx.merge(collection, [createRecord(collection, values.id, values, stamp)], 'local');
}

/** Fills the client's blank addresses and never replaces one. */
async function updateMatchedClient(tx: BookTransaction, clientId: string, request: BookingRequest): Promise<void> {
  const client = await findClient(tx, clientId);
  if (!client) return;
  const addresses = { phone: client.phone ?? request.phone, email: client.email ?? request.email };
  await updateClient(tx, clientId, { ...addresses, archived: false });
}

/** Stores the visit of an accepted request, and its client if they are new. It is idempotent. */
export async function bookAcceptedRequest(tx: BookTransaction, request: BookingRequest): Promise<void> {
  const appointmentId = deriveAppointmentId(request.id);
  const isBooked = (await loadRecords(tx, appointmentCollection, [appointmentId])).has(appointmentId);
  if (!request.acceptance || isBooked) return;

  const { firstName, lastName, phone, email, note } = request;
  const { clientId, visit, acceptedAt } = request.acceptance;
  if (clientId === deriveClientId(request.id)) {
    const clientSince = toLocalDate(acceptedAt, tx.timezone);
    const client = { id: clientId, firstName, lastName, phone, email, clientSince, createdAt: acceptedAt };
    await insertAsOf(tx, clientCollection, acceptedAt, client);
  } else {
    await updateMatchedClient(tx, clientId, request);
  }
  await insertAsOf(tx, appointmentCollection, acceptedAt, {
    ...visit,
    id: appointmentId,
    clientId,
    note,
    source: 'website',
    createdAt: acceptedAt,
  });
}
