/**
 * A pull restores the invariants of clients only with its last page. Until then, a later page may
 * revive a deleted client, or bring the visit that keeps a client off the due list.
 */
import { and, sql } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import { clientCollection, clients } from '../clients/tables.ts';
import { refreshVisitSummaries } from '../clients/visit-summary.ts';
import { isInList } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';

/** The deleted clients that an incomplete pull has affected, or null if nothing is deferred. */
const deferredClientIdsState = defineLocalState<string[] | null>('deferredClientIds', null);

async function listAffectedTombstoneIds(tx: BookTransaction): Promise<string[]> {
  if (tx.affectedClientIds.size === 0) return [];
  const rows = await tx.db
    .select({ id: clients.id })
    .from(clients)
    .where(and(isInList(clients.id, tx.affectedClientIds), sql`${clients.deleted}`));
  return rows.map(({ id }) => id);
}

/** Returns the deleted clients whose records `tx` must erase or move. */
export async function listCascadingClientIds(tx: BookTransaction): Promise<string[]> {
  const clientIds = await listAffectedTombstoneIds(tx);
  return clientIds.length === 0 ? [] : difference(clientIds, (await deferredClientIdsState.read(tx)) ?? []);
}

export async function deferInvariants(tx: BookTransaction): Promise<void> {
  if (tx.affectedClientIds.size === 0) return;
  const deferredIds = (await deferredClientIdsState.read(tx)) ?? [];
  await deferredClientIdsState.write(tx, union(deferredIds, await listAffectedTombstoneIds(tx)));
  tx.affectedClientIds.clear();
}

export async function resumeInvariants(tx: BookTransaction): Promise<void> {
  const deferredIds = await deferredClientIdsState.read(tx);
  if (deferredIds === null) return;
  await deferredClientIdsState.write(tx, null);
  for (const clientId of deferredIds) tx.affectedClientIds.add(clientId);
  await refreshVisitSummaries(tx, 'all');
  tx.changedCollections.add(clientCollection.name);
}
