import { and, eq, isNull, lt, not, or } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import type { Database, Transaction } from '../database/connection.ts';
import { adjustTextBalance } from '../quota/ledger.ts';
import { packTransactions } from './tables.ts';

export interface PackPurchase {
  transactionId: string;
  textCount: number;
}

interface RefundChange extends PackPurchase {
  isRefunded: boolean;
  refundChangedAt: Date;
}

/** The first account to present a transaction id keeps it. */
export async function recordPackPurchases(db: Database, ownerId: string, purchases: PackPurchase[]): Promise<void> {
  if (purchases.length === 0) return;
  await db
    .insert(packTransactions)
    .values(purchases.map((purchase) => ({ ...purchase, ownerId })))
    .onConflictDoNothing();
}

/**
 * Keeps the newest refund state, which may arrive before the purchase. Returns the account that
 * holds the transaction, which differs from `ownerId` after a transfer.
 */
export async function recordRefundChange(
  db: Database,
  ownerId: string | null,
  change: RefundChange,
): Promise<string | null> {
  const { transactionId, isRefunded, refundChangedAt } = change;
  await db
    .insert(packTransactions)
    .values({ ...change, ownerId })
    .onConflictDoUpdate({
      target: packTransactions.transactionId,
      set: { isRefunded, refundChangedAt },
      setWhere: or(isNull(packTransactions.refundChangedAt), lt(packTransactions.refundChangedAt, refundChangedAt)),
    });
  const [row] = await db.select().from(packTransactions).where(eq(packTransactions.transactionId, transactionId));
  return row?.ownerId ?? null;
}

/** Credits each new pack and debits each refunded one, exactly once. */
export async function reconcileTextBalance(tx: Transaction, ownerId: string, now: Date): Promise<void> {
  await lockOwner(tx, ownerId);
  const changedRows = await tx
    .update(packTransactions)
    .set({ isCredited: not(packTransactions.isRefunded) })
    .where(and(eq(packTransactions.ownerId, ownerId), eq(packTransactions.isCredited, packTransactions.isRefunded)))
    .returning();
  for (const { transactionId, textCount, isCredited } of changedRows) {
    await adjustTextBalance(tx, { ownerId, transactionId, now, amount: isCredited ? textCount : -textCount });
  }
}
