import type { SentMessage } from '@regulars/core/messages/message-routes.ts';
import { isSentStatus } from '@regulars/core/messages/recipients.ts';
import { and, between, sql } from 'drizzle-orm';
import { clients } from '../clients/tables.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { invitationCollection, invitations } from './tables.ts';

/** Records an invitation that the owner sent from their own phone. */
export async function recordOwnInvitation(tx: BookTransaction, clientId: string): Promise<void> {
  await tx.insert(invitationCollection, { clientId, invitedAt: tx.now.toISOString() });
}

async function listLiveClientIds(tx: BookTransaction, { perRecipient }: SentMessage): Promise<Set<string>> {
  const clientIds = perRecipient.map(({ clientId }) => clientId);
  const rows = await tx.db
    .select({ id: clients.id })
    .from(clients)
    .where(and(isInList(clients.id, clientIds), sql`not ${clients.deleted}`));
  return new Set(rows.map(({ id }) => id));
}

/** Maps the id of each invitation of a message to whether it is a tombstone. */
async function loadDeletionFlags(tx: BookTransaction, messageId: string): Promise<Map<string, boolean>> {
  // A tombstone has no `messageId`, so rows are found by id prefix. "." is the character after "-".
  const rows = await tx.db
    .select({ id: invitations.id, deleted: invitations.deleted })
    .from(invitations)
    .where(between(invitations.id, `${messageId}-`, `${messageId}.`));
  return new Map(rows.map(({ id, deleted }) => [id, deleted]));
}

/** Every phone derives the same id. A tombstone cannot be revived, so a retry after a failure takes the next one. */
function getInvitationId(messageId: string, recipientIndex: number, deletionFlags: Map<string, boolean>): string {
  for (let attempt = 0; ; attempt += 1) {
    const id = `${messageId}-${recipientIndex}-${attempt}`;
    if (!deletionFlags.get(id)) return id;
  }
}

/** Records an invitation for each client whom `message` went to, and deletes it if delivery then fails. */
export async function recordMessageInvitations(tx: BookTransaction, message: SentMessage): Promise<void> {
  const liveClientIds = await listLiveClientIds(tx, message);
  const deletionFlags = await loadDeletionFlags(tx, message.id);
  const results = message.perRecipient.map((result, index) => ({
    ...result,
    id: getInvitationId(message.id, index, deletionFlags),
  }));

  await tx.insertMany(
    invitationCollection,
    results
      .filter(
        ({ id, clientId, status }) => isSentStatus(status) && liveClientIds.has(clientId) && !deletionFlags.has(id),
      )
      .map(({ id, clientId }) => ({ id, clientId, messageId: message.id, invitedAt: message.createdAt })),
  );
  await tx.delete(
    invitationCollection,
    results.filter(({ status }) => status === 'failed').map(({ id }) => id),
  );
}
