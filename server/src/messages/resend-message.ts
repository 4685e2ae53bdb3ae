import { ApiError } from '@regulars/core/api/api-error.ts';
import type { ResendRequest } from '@regulars/core/messages/message-routes.ts';
import { inArray, not, sql } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { getCharge, reserveCost } from '../quota/reserve-cost.ts';
import { enqueueDelivery } from './delivery-queue.ts';
import { markMessageChanged, matchRecipients } from './message-store.ts';
import { recipients, type Message } from './tables.ts';

/** Charges and queues again those of `clientIds` whose status is `failed` or `unknown`. */
export async function resendMessage(
  context: ServerContext,
  message: Message,
  { clientIds, addresses }: ResendRequest,
): Promise<void> {
  const { ownerId, id: messageId, channel, expiresAt } = message;
  const key = { ownerId, messageId };
  const now = context.clock.now();
  if (expiresAt && expiresAt <= now) {
    throw new ApiError('conflict', 'This visit has changed or already begun, so the message can’t be sent again.');
  }

  await context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    const charge = getCharge(owner, channel, now);
    const { rowCount: cost } = await tx
      .update(recipients)
      .set({ ...charge, status: 'sending', error: null, nextRound: 0, resendCount: sql`${recipients.resendCount} + 1` })
      .where(
        matchRecipients(
          key,
          inArray(recipients.status, ['failed', 'unknown']),
          inArray(recipients.clientId, clientIds),
          not(recipients.isErased),
          ...(addresses ? [inArray(recipients.address, addresses)] : []),
        ),
      );
    if (!cost && addresses) {
      throw new ApiError('conflict', 'There is nobody to retry. If you changed their details, write a new message.');
    }
    if (!cost) return;
    await reserveCost(context, tx, { ...charge, owner, messageId, channel, cost });
    await markMessageChanged(tx, key, now);
    await enqueueDelivery(context, tx, key, channel);
  });
}
