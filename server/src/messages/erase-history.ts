import type { ErasureRequest } from '@regulars/core/messages/erasure-routes.ts';
import { and, eq, inArray, like, not, or, sql } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import type { Transaction } from '../database/connection.ts';
import { hashAddress } from '../opt-outs/address-hash.ts';
import { replies } from '../replies/tables.ts';
import { messages, recipients } from './tables.ts';

async function eraseRecipients(tx: Transaction, ownerId: string, clientIds: string[]): Promise<void> {
  const needsErasure = and(
    eq(recipients.ownerId, ownerId),
    inArray(recipients.clientId, clientIds),
    not(recipients.isErased),
  );

  // The content of a message to one client can identify them. The unsubscribe page needs the business name.
  const messageIds = tx.select({ id: recipients.messageId }).from(recipients).where(needsErasure);
  const mergeValues = sql`jsonb_build_object('business_name', ${messages.mergeValues} -> 'business_name')`;
  await tx
    .update(messages)
    .set({ subject: null, body: '', calendarFile: null, mergeValues })
    .where(and(eq(messages.ownerId, ownerId), inArray(messages.id, messageIds), eq(messages.recipientCount, 1)));

  // A phone number needs no hash, because a STOP reply carries the number itself.
  const rows = await tx
    .selectDistinct({ address: recipients.address })
    .from(recipients)
    .where(and(needsErasure, like(recipients.address, '%@%')));
  const hashesByAddress = Object.fromEntries(rows.map(({ address }) => [address, hashAddress(ownerId, address)]));
  const addressHash = sql`coalesce(${JSON.stringify(hashesByAddress)}::jsonb ->> ${recipients.address}, '')`;
  await tx.update(recipients).set({ isErased: true, firstName: '', address: addressHash }).where(needsErasure);
}

/** Erases deleted clients from the owner's history. Statuses, charges and the clients' own opt-outs stay. */
export async function eraseHistory(
  tx: Transaction,
  ownerId: string,
  { clientIds, replyIds }: ErasureRequest,
): Promise<void> {
  await lockOwner(tx, ownerId);
  await eraseRecipients(tx, ownerId, clientIds);
  const isErasedReply = or(inArray(replies.clientId, clientIds), inArray(replies.id, replyIds));
  await tx.delete(replies).where(and(eq(replies.ownerId, ownerId), isErasedReply));
}
