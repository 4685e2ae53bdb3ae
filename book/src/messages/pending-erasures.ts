import type { ErasureRequest } from '@regulars/core/messages/erasure-routes.ts';
import { difference, union } from 'es-toolkit';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';

/** What has been erased from this phone's message history, but not yet from the server's. */
export const pendingErasuresState = defineLocalState<ErasureRequest>('pendingErasures', {
  clientIds: [],
  replyIds: [],
});

export async function addPendingErasures(tx: BookTransaction, { clientIds, replyIds }: ErasureRequest): Promise<void> {
  const pending = await pendingErasuresState.read(tx);
  await pendingErasuresState.write(tx, {
    clientIds: union(pending.clientIds, clientIds),
    replyIds: union(pending.replyIds, replyIds),
  });
}

export async function removePendingErasures(
  tx: BookTransaction,
  { clientIds, replyIds }: ErasureRequest,
): Promise<void> {
  const pending = await pendingErasuresState.read(tx);
  await pendingErasuresState.write(tx, {
    clientIds: difference(pending.clientIds, clientIds),
    replyIds: difference(pending.replyIds, replyIds),
  });
}
