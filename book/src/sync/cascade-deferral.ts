/**
 * While a pull is incomplete, a later page may still revive a deleted client. Its records are
 * therefore erased only after the last page.
 */
import { and, sql } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import { clientCollection, clients } from '../clients/tables.ts';
import { isInList } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';

const deferredClientIdsState = defineLocalState<string[]>('deferredCascadeClientIds', []);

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
  return clientIds.length === 0 ? [] : difference(clientIds, await deferredClientIdsState.read(tx));
}

export async function deferCascade(tx: BookTransaction): Promise<void> {
  const clientIds = await listAffectedTombstoneIds(tx);
  if (clientIds.length === 0) return;
  await deferredClientIdsState.write(tx, union(await deferredClientIdsState.read(tx), clientIds));
}

export async function resumeCascade(tx: BookTransaction): Promise<void> {
  const clientIds = await deferredClientIdsState.read(tx);
  if (clientIds.length === 0) return;
  for (const clientId of clientIds) tx.affectedClientIds.add(clientId);
  tx.changedCollections.add(clientCollection.name);
  await deferredClientIdsState.write(tx, []);
}
