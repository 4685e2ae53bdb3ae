import type { MergeValues } from '@regulars/core/messages/merge-fields.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { SendRequest } from '@regulars/core/messages/message-routes.ts';
import { getReviewButtons } from '@regulars/core/messages/review-buttons.ts';
import { findTextLengthProblem } from '@regulars/core/messages/text-message.ts';
import { sql } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import type { Owner } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { loadOptOutPredicate } from '../opt-outs/opt-out-store.ts';
import { getSenderProfile } from '../profile/sender-profiles.ts';
import { getCharge, reserveCost, type Charge } from '../quota/reserve-cost.ts';
import { findBookingLink } from '../website/publications.ts';
import { enqueueDelivery } from './delivery-queue.ts';
import { findMessage } from './message-store.ts';
import { resolveRecipients, type ResolvedRecipient } from './resolve-recipients.ts';
import { selectNextRevision } from './revisions.ts';
import { messages, recipients, type Message } from './tables.ts';

/** The fields beyond `SendRequest` are set only for confirmations and reminders. */
export interface OutgoingMessage extends SendRequest {
  id: string;
  mergeValues?: MergeValues;
  calendarFile?: string;
  expiresAt?: Date;
}

interface PreparedMessage {
  message: Omit<Message, 'revision'>;
  resolvedRecipients: ResolvedRecipient[];
  charge: Charge;
}

async function prepareMessage(
  context: ServerContext,
  tx: Transaction,
  owner: Owner,
  request: OutgoingMessage,
): Promise<PreparedMessage> {
  const now = context.clock.now();
  const profile = await getSenderProfile(tx, owner.id);
  const resolvedRecipients = resolveRecipients(request, {
    region: profile.region,
    isOptedOut: await loadOptOutPredicate(tx, owner.id),
    textCountries: context.settings.TEXT_COUNTRIES,
  });
  const message = {
    ownerId: owner.id,
    id: request.id,
    channel: request.channel,
    kind: request.kind ?? 'general',
    subject: request.channel === 'email' ? request.subject || null : null,
    body: request.body,
    mergeValues: {
      business_name: request.businessName || profile.businessName,
      booking_link: await findBookingLink({ ...context, db: tx }, owner.id),
      ...request.mergeValues,
    },
    links: request.kind === 'reviewRequest' ? getReviewButtons(profile.reviewLinks) : [],
    calendarFile: request.calendarFile ?? null,
    recipientCount: resolvedRecipients.length,
    expiresAt: request.expiresAt ?? null,
    createdAt: now,
  };
  return { message, resolvedRecipients, charge: getCharge(owner, request.channel, now) };
}

/** The recipients are bound as one JSON parameter, because a statement takes at most 65,535 parameters. */
async function insertMessage(tx: Transaction, { message, resolvedRecipients, charge }: PreparedMessage): Promise<void> {
  const revision = selectNextRevision(messages, message.ownerId, message.createdAt);
  await tx.insert(messages).values({ ...message, revision });
  await tx.execute(sql`
    insert into ${recipients}
      (owner_id, message_id, charge_source, charge_period_start, index, client_id, address, first_name, status, error)
    select ${message.ownerId}, ${message.id}, ${charge.chargeSource}, ${charge.chargePeriodStart}, *
    from json_to_recordset(${JSON.stringify(resolvedRecipients)})
      as (index integer, "clientId" text, address text, "firstName" text, status text, error text)`);
}

/**
 * Charges, stores and queues a message, unless its id was accepted before. A refusal is an `ApiError`
 * that is thrown before anything is written, so the caller can continue with `tx`.
 */
export async function acceptMessage(
  context: ServerContext,
  tx: Transaction,
  ownerId: string,
  request: OutgoingMessage,
): Promise<void> {
  const key = { ownerId, messageId: request.id };
  const owner = await lockOwner(tx, ownerId);
  if (await findMessage(tx, key)) return;

  const prepared = await prepareMessage(context, tx, owner, request);
  const { channel, body, mergeValues, links } = prepared.message;
  const pendingRecipients = prepared.resolvedRecipients.filter(({ status }) => status === 'sending');
  const firstNames = pendingRecipients.map(({ firstName }) => firstName);
  const lengthProblem = channel === 'text' && findTextLengthProblem({ body, values: mergeValues, links }, firstNames);
  if (lengthProblem) throw new ApiError('invalid_request', lengthProblem);

  const cost = pendingRecipients.length;
  await reserveCost(context, tx, { ...prepared.charge, owner, messageId: request.id, channel, cost });
  await insertMessage(tx, prepared);
  if (cost > 0) await enqueueDelivery(context, tx, key, channel);
}

/** Stores a message that `acceptMessage` refused as failed and uncharged, so that the owner can resend it. */
export async function storeRefusedMessage(
  context: ServerContext,
  tx: Transaction,
  owner: Owner,
  request: OutgoingMessage,
  error: string,
): Promise<void> {
  const prepared = await prepareMessage(context, tx, owner, request);
  const resolvedRecipients = prepared.resolvedRecipients.map((recipient): ResolvedRecipient =>
    recipient.status === 'sending' ? { ...recipient, status: 'failed', error } : recipient,
  );
  await insertMessage(tx, { ...prepared, resolvedRecipients });
}
