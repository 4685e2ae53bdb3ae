import { eq, lte } from 'drizzle-orm';
import { lockOwner } from '../accounts/owners.ts';
import { UNKNOWN_OUTCOME } from '../messages/delivery-outcome.ts';
import { markMessageChanged } from '../messages/message-store.ts';
import { recipients } from '../messages/tables.ts';
import { reminders } from '../reminders/tables.ts';
import { CANCELLATION_COLUMNS } from '../reminders/update-reminders.ts';
import type { Transaction } from './connection.ts';

/** A restored database does not know what was sent after its backup. This stops whatever may have been. */
export async function settleRestore(
  tx: Transaction,
  now: Date,
): Promise<{ recipientCount: number; reminderCount: number }> {
  const isPending = eq(recipients.status, 'sending');
  const messageKeys = await tx
    .selectDistinct({ ownerId: recipients.ownerId, messageId: recipients.messageId })
    .from(recipients)
    .where(isPending);
  for (const key of messageKeys) {
    await lockOwner(tx, key.ownerId);
    await markMessageChanged(tx, key, now);
  }

  const recipientUpdate = await tx
    .update(recipients)
    .set({ ...UNKNOWN_OUTCOME, isClaimed: false })
    .where(isPending);
  const reminderUpdate = await tx.update(reminders).set(CANCELLATION_COLUMNS).where(lte(reminders.dueAt, now));
  return { recipientCount: recipientUpdate.rowCount ?? 0, reminderCount: reminderUpdate.rowCount ?? 0 };
}
