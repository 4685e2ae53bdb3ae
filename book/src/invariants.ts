import { cascadeClientDeletions } from './clients/cascade-deletions.ts';
import { refreshVisitSummaries } from './clients/visit-summary.ts';
import { rederiveLocalTimes } from './appointments/local-times.ts';
import { cascadeToMessages } from './messages/cascade-to-messages.ts';
import { findTimezone } from './profile/profile.ts';
import { profileCollection } from './profile/tables.ts';
import { queueConfirmations } from './reminders/queue-confirmations.ts';
import type { BookTransaction } from './store/transaction.ts';
import { listCascadingClientIds } from './sync/deferred-invariants.ts';

/**
 * Updates data that depends on other rows. It runs before every commit, so the result is the same
 * whether a change came from a form, an import, an archive or the server.
 */
export async function restoreInvariants(tx: BookTransaction): Promise<void> {
  const deletedClientIds = await listCascadingClientIds(tx);
  if (deletedClientIds.length > 0) {
    await cascadeClientDeletions(tx, deletedClientIds);
    await cascadeToMessages(tx, deletedClientIds);
  }

  const timezone = tx.changedCollections.has(profileCollection.name) ? await findTimezone(tx) : undefined;
  if (timezone !== undefined && timezone !== tx.timezone) {
    await rederiveLocalTimes(tx, timezone);
    await refreshVisitSummaries(tx, 'all');
  } else if (tx.affectedClientIds.size > 0) {
    await refreshVisitSummaries(tx, tx.affectedClientIds);
  }

  await queueConfirmations(tx);
}
