import { createTextSchema } from '@regulars/core/forms/input-schemas.ts';
import { findPack } from '@regulars/core/plans/products.ts';
import { inArray } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { owners } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { recordPackPurchases, recordRefundChange } from './packs.ts';
import { verifyPurchases } from './verification.ts';

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);
const MAX_TRANSACTION_ID_LENGTH = 500;

/** Only `type` is required, because fields vary by type and RevenueCat adds new types. */
export const webhookEventSchema = z.object({
  type: z.string(),
  event_timestamp_ms: z.number().min(0).max(MAX_TIMESTAMP_MS).nullish(),
  environment: z.string().nullish(),
  app_user_id: z.string().nullish(),
  aliases: z.array(z.string()).nullish(),
  transferred_from: z.array(z.string()).nullish(),
  transferred_to: z.array(z.string()).nullish(),
  product_id: z.string().nullish(),
  transaction_id: createTextSchema(MAX_TRANSACTION_ID_LENGTH).nullish(),
  cancel_reason: z.string().nullish(),
});

type WebhookEvent = z.infer<typeof webhookEventSchema>;

/** Omits RevenueCat's anonymous ids and deleted accounts. */
async function listOwnerIds(db: Database, event: WebhookEvent): Promise<string[]> {
  const userIds = compact([event.app_user_id, event.aliases, event.transferred_from, event.transferred_to].flat());
  const uuids = userIds.filter((userId) => z.uuid().safeParse(userId).success);
  const rows = await db.select({ id: owners.id }).from(owners).where(inArray(owners.id, uuids));
  return rows.map(({ id }) => id);
}

/** Records what the subscriber's pack list can omit: transaction ids and refunds. Returns the affected account. */
async function recordPackEvent(
  { db, clock, settings }: ServerContext,
  event: WebhookEvent,
  ownerId: string | null,
): Promise<string | null> {
  const pack = findPack(event.product_id ?? '');
  if (!pack || !event.transaction_id) return null;
  const purchase = { transactionId: event.transaction_id, textCount: pack.textCount };

  const isRefunded = event.type === 'CANCELLATION' && event.cancel_reason === 'CUSTOMER_SUPPORT';
  const isAcceptedEnvironment = event.environment === 'PRODUCTION' || settings.REVENUECAT_ALLOW_SANDBOX;
  if (isRefunded || (event.type === 'REFUND_REVERSED' && isAcceptedEnvironment)) {
    const refundChangedAt = new Date(event.event_timestamp_ms ?? clock.now());
    return recordRefundChange(db, ownerId, { ...purchase, isRefunded, refundChangedAt });
  }
  if (event.type === 'NON_RENEWING_PURCHASE' && isAcceptedEnvironment && ownerId) {
    await recordPackPurchases(db, ownerId, [purchase]);
  }
  return ownerId;
}

/** Rereads the subscribers that `event` names, so repeated and reordered events give the same result. */
export async function handleWebhookEvent(context: ServerContext, event: WebhookEvent): Promise<void> {
  const ownerIds = await listOwnerIds(context.db, event);
  const packOwnerId = await recordPackEvent(context, event, ownerIds[0] ?? null);
  for (const ownerId of uniq(compact([...ownerIds, packOwnerId]))) await verifyPurchases(context, ownerId);
}
