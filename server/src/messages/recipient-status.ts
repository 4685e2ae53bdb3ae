import type { Channel, RecipientStatus } from '@regulars/core/messages/message.ts';
import { eq, getTableColumns, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { appendLedgerEntry } from '../quota/ledger.ts';
import { UNKNOWN_OUTCOME } from './delivery-outcome.ts';
import type { DeliveryJob } from './delivery-queue.ts';
import { markMessageChanged, matchRecipients, type MessageKey } from './message-store.ts';
import { recipients, type Recipient } from './tables.ts';

/** A named statement would keep the plan that PostgreSQL chose while the table was small. */
const UNNAMED_STATEMENT = '';

export interface ClaimedRecipient extends Recipient {
  isOptedOut: boolean;
}

export interface StatusChange {
  status: Exclude<RecipientStatus, 'sending'>;
  error?: string;
}

/** A status only moves forward, so repeated and reordered outcomes change nothing. */
const PREVIOUS_STATUSES: Record<StatusChange['status'], RecipientStatus[]> = {
  unknown: ['sending'],
  skipped: ['sending', 'unknown'],
  sent: ['sending', 'unknown'],
  delivered: ['sending', 'unknown', 'sent'],
  failed: ['sending', 'unknown', 'sent'],
};

/** A literal instead of a parameter, so that the partial index on this condition always applies. */
const isPending = sql`status = 'sending'`;

function matchCurrentSend(recipient: Recipient, statuses: RecipientStatus[]): SQL | undefined {
  return matchRecipients(
    recipient,
    eq(recipients.index, recipient.index),
    eq(recipients.resendCount, recipient.resendCount),
    inArray(recipients.status, statuses),
  );
}

/**
 * Returns a function that claims the next recipient. The claim commits before the provider is called, so
 * no two workers send to one recipient. The query is built once and reads the opt-out in the same round trip.
 */
export function prepareRecipientClaim(db: Database, job: DeliveryJob): () => Promise<ClaimedRecipient | undefined> {
  const nextIndex = db
    .select({ index: recipients.index })
    .from(recipients)
    .where(matchRecipients(job, isPending, eq(recipients.isClaimed, false), lte(recipients.nextRound, job.round)))
    .orderBy(recipients.nextRound, recipients.index)
    .limit(1)
    .for('update', { skipLocked: true });
  const isOptedOut = sql<boolean>`exists (
    select from opt_outs where opt_outs.owner_id = ${job.ownerId} and opt_outs.address = message_recipients.address)`;
  const query = db
    .update(recipients)
    .set({ isClaimed: true })
    .where(matchRecipients(job, eq(recipients.index, nextIndex)))
    .returning({ ...getTableColumns(recipients), isOptedOut })
    .prepare(UNNAMED_STATEMENT);
  return async () => (await query.execute())[0];
}

/** A claim without an outcome means that a worker stopped, possibly after the provider accepted the message. */
export async function markClaimsUnknown(db: Database, key: MessageKey): Promise<void> {
  await db
    .update(recipients)
    .set({ ...UNKNOWN_OUTCOME, isClaimed: false })
    .where(matchRecipients(key, isPending, eq(recipients.isClaimed, true)));
}

/** Returns the earliest round in which an unclaimed recipient is due, if any is left. */
export async function findNextRound(db: Database, key: MessageKey): Promise<number | undefined> {
  const [row] = await db
    .select({ nextRound: recipients.nextRound })
    .from(recipients)
    .where(matchRecipients(key, isPending, eq(recipients.isClaimed, false)))
    .orderBy(recipients.nextRound)
    .limit(1);
  return row?.nextRound;
}

export async function deferRecipient(db: Database, recipient: Recipient, nextRound: number): Promise<void> {
  await db
    .update(recipients)
    .set({ status: 'sending', error: null, isClaimed: false, nextRound })
    .where(matchCurrentSend(recipient, ['sending', 'unknown']));
}

/** Returns whether the status changed. It neither refunds nor updates the owner's feed; see `settleRecipient`. */
export async function advanceStatus(db: Database, recipient: Recipient, change: StatusChange): Promise<boolean> {
  const { rowCount } = await db
    .update(recipients)
    .set({ status: change.status, error: change.error ?? null, isClaimed: false })
    .where(matchCurrentSend(recipient, PREVIOUS_STATUSES[change.status]));
  return rowCount === 1;
}

/** Advances the status and updates the owner's feed. The transition to `failed` or `skipped` refunds the charge. */
export async function settleRecipient(
  { db, clock }: ServerContext,
  channel: Channel,
  recipient: Recipient,
  change: StatusChange,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockOwner(tx, recipient.ownerId);
    if (!(await advanceStatus(tx, recipient, change))) return;
    await markMessageChanged(tx, recipient, clock.now());
    if (change.status !== 'failed' && change.status !== 'skipped') return;
    await appendLedgerEntry(tx, {
      ownerId: recipient.ownerId,
      channel,
      source: recipient.chargeSource,
      amount: 1,
      periodStart: recipient.chargePeriodStart,
      reference: recipient.messageId,
      createdAt: clock.now(),
    });
  });
}
