import { SNOOZE_DAYS } from '@regulars/core/clients/due.ts';
import { addDays, toLocalDate } from '@regulars/core/time/local-time.ts';
import type { BookTransaction, NewValues } from '../store/transaction.ts';
import { clientCollection, type ClientFields } from './tables.ts';

export function addClient(
  tx: BookTransaction,
  values: NewValues<ClientFields> & { firstName: string },
): Promise<string> {
  const clientSince = values.recordedLastVisitOn ?? toLocalDate(tx.now, tx.timezone);
  return tx.insert(clientCollection, { createdAt: tx.now.toISOString(), clientSince, ...values });
}

export function updateClient(tx: BookTransaction, clientId: string, patch: Partial<ClientFields>): Promise<void> {
  return tx.update(clientCollection, clientId, patch);
}

/** The commit also erases the client's photos and future visits; see `cascadeClientDeletions`. */
export function deleteClient(tx: BookTransaction, clientId: string): Promise<void> {
  return tx.delete(clientCollection, [clientId]);
}

export function snoozeClient(tx: BookTransaction, clientId: string): Promise<void> {
  return updateClient(tx, clientId, { snoozedUntil: addDays(toLocalDate(tx.now, tx.timezone), SNOOZE_DAYS) });
}

export async function setClientsArchived(
  tx: BookTransaction,
  clientIds: readonly string[],
  archived: boolean,
): Promise<void> {
  await tx.updateMany(
    clientCollection,
    clientIds.map((id) => ({ id, archived })),
  );
}
