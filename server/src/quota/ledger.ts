import type { Channel } from '@regulars/core/messages/message.ts';
import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import { getQuotaPeriodStart } from '@regulars/core/plans/quota.ts';
import { and, eq, isNotNull, sql, sum, type SQL } from 'drizzle-orm';
import { getActiveTier } from '../accounts/owners.ts';
import { owners, type Owner } from '../accounts/tables.ts';
import type { Database, Transaction } from '../database/connection.ts';
import { ledgerEntries } from './tables.ts';

interface BalanceAdjustment {
  ownerId: string;
  /** Positive to credit a pack, negative to revoke it. */
  amount: number;
  transactionId: string;
  now: Date;
}

/** The only writer of the ledger and of `owners.textBalance`. */
export async function appendLedgerEntry(tx: Transaction, entry: typeof ledgerEntries.$inferInsert): Promise<void> {
  if (entry.source === 'pack') {
    await tx
      .update(owners)
      .set({ textBalance: sql`${owners.textBalance} + ${entry.amount}` })
      .where(eq(owners.id, entry.ownerId));
  }
  await tx.insert(ledgerEntries).values(entry);
}

/** Not idempotent. Revoking a pack that is partly spent leaves a negative balance, which the next pack covers. */
export function adjustTextBalance(tx: Transaction, adjustment: BalanceAdjustment): Promise<void> {
  const { ownerId, amount, transactionId: reference, now: createdAt } = adjustment;
  return appendLedgerEntry(tx, { ownerId, channel: 'text', source: 'pack', amount, reference, createdAt });
}

/** Returns sends less refunds per channel, over the entries that match `condition`. */
export async function getUsage(db: Database, ownerId: string, condition?: SQL): Promise<Record<Channel, number>> {
  const rows = await db
    .select({ channel: ledgerEntries.channel, total: sum(ledgerEntries.amount).mapWith(Number) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.ownerId, ownerId), isNotNull(ledgerEntries.periodStart), condition))
    .groupBy(ledgerEntries.channel);
  const usage = { email: 0, text: 0 };
  for (const { channel, total } of rows) usage[channel] -= total;
  return usage;
}

export async function getEntitlements(db: Database, owner: Owner, now: Date): Promise<Entitlements> {
  const periodStart = getQuotaPeriodStart(owner.createdAt, now);
  const usage = await getUsage(db, owner.id, eq(ledgerEntries.periodStart, periodStart));
  return {
    tier: getActiveTier(owner, now),
    textBalance: Math.max(0, owner.textBalance),
    emailsUsedThisMonth: usage.email,
    textsUsedThisMonth: usage.text,
    periodStart: periodStart.toISOString(),
  };
}
