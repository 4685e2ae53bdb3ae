import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { invitationCollection, invitations } from '../invitations/tables.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { clients } from './tables.ts';

type ChildTable = typeof appointments | typeof photos | typeof invitations;

async function listChildIds(tx: BookTransaction, table: ChildTable, clientId: string): Promise<string[]> {
  const rows = await tx.db.select({ id: table.id }).from(table).where(eq(table.clientId, clientId));
  return rows.map(({ id }) => id);
}

/** Follows `mergedInto` links from `clientId`. In a cycle, it stops before the first repeated id. */
export async function resolveMergedClientId({ db }: BookTransaction, clientId: string): Promise<string> {
  const visitedIds = new Set<string>();
  let currentId = clientId;
  for (;;) {
    visitedIds.add(currentId);
    const client = await db
      .select({ mergedInto: clients.mergedInto })
      .from(clients)
      .where(and(eq(clients.id, currentId), eq(clients.deleted, true)))
      .get();
    if (!client?.mergedInto || visitedIds.has(client.mergedInto)) return currentId;
    currentId = client.mergedInto;
  }
}

async function moveChildren(tx: BookTransaction, sourceId: string): Promise<void> {
  const clientId = await resolveMergedClientId(tx, sourceId);
  const createPatches = async (table: ChildTable): Promise<{ id: string; clientId: string }[]> =>
    (await listChildIds(tx, table, sourceId)).map((id) => ({ id, clientId }));
  await tx.updateMany(appointmentCollection, await createPatches(appointments));
  await tx.updateMany(photoCollection, await createPatches(photos));
  await tx.updateMany(invitationCollection, await createPatches(invitations));
}

/** Past visits stay in the takings, without the texts that could identify the client. */
async function eraseChildren(tx: BookTransaction, clientId: string, deletedAt: string): Promise<void> {
  const visits = await tx.db
    .select({ id: appointments.id, startAt: appointments.startAt, status: appointments.status })
    .from(appointments)
    .where(eq(appointments.clientId, clientId));
  const [futureVisits, pastVisits] = partition(
    visits,
    ({ startAt, status }) => startAt > deletedAt && status !== 'done',
  );

  await tx.delete(
    appointmentCollection,
    futureVisits.map(({ id }) => id),
  );
  await tx.updateMany(
    appointmentCollection,
    pastVisits.map(({ id }) => ({ id, note: '', formula: '' })),
  );
  await tx.delete(photoCollection, await listChildIds(tx, photos, clientId));
  await tx.delete(invitationCollection, await listChildIds(tx, invitations, clientId));
}

/** Erases the records of deleted clients and reassigns those of merged clients, including late arrivals. */
export async function cascadeClientDeletions(tx: BookTransaction): Promise<void> {
  const affectedClients = await tx.db
    .select({ id: clients.id, mergedInto: clients.mergedInto, deletedAt: clients.updatedAt })
    .from(clients)
    .where(and(isInList(clients.id, tx.affectedClientIds), eq(clients.deleted, true)));

  for (const { id, mergedInto, deletedAt } of affectedClients) {
    if (mergedInto) await moveChildren(tx, id);
    else await eraseChildren(tx, id, deletedAt);
  }
}
