import { getLatestStamp, type SyncRecord } from '@regulars/core/sync/record.ts';
import { createNextStamp, getStampTime, type Stamp } from '@regulars/core/sync/stamp.ts';
import { MAX_CLOCK_SKEW_MS, MAX_PAGE_SIZE } from '@regulars/core/sync/sync-routes.ts';
import { mapValues } from 'es-toolkit';
import { COLLECTIONS } from '../collections.ts';
import type { Collection } from '../store/collection.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { readPendingChanges } from './pending-changes.ts';

type StampPredicate = (stamp: Stamp) => boolean;

async function* readFutureRecords(
  tx: BookTransaction,
  isFuture: StampPredicate,
): AsyncGenerator<{ collection: Collection; records: SyncRecord[] }> {
  for (const collection of COLLECTIONS) {
    for await (const changes of readPendingChanges(tx, collection, MAX_PAGE_SIZE)) {
      const records = changes.map(({ record }) => record).filter((record) => isFuture(getLatestStamp(record)));
      yield { collection, records };
    }
  }
}

/** Gives each future stamp in the change log a new one from the clock of `tx`, in the same order. */
async function replaceFutureStamps(tx: BookTransaction, isFuture: StampPredicate): Promise<void> {
  const futureStamps = new Set<Stamp>();
  for await (const { records } of readFutureRecords(tx, isFuture)) {
    const stamps = records.flatMap(({ stamp, fieldStamps }) => [stamp, ...Object.values(fieldStamps)]);
    for (const stamp of stamps.filter(isFuture)) futureStamps.add(stamp);
  }

  const replacements = new Map([...futureStamps].sort().map((stamp) => [stamp, tx.createStamp()]));
  const replaceStamp = (stamp: Stamp): Stamp => replacements.get(stamp) ?? stamp;
  for await (const { collection, records } of readFutureRecords(tx, isFuture)) {
    const changes = records.map((previous) => {
      const fieldStamps = mapValues(previous.fieldStamps, replaceStamp);
      return { previous, current: { ...previous, stamp: replaceStamp(previous.stamp), fieldStamps } };
    });
    await tx.saveChanges(collection, changes);
  }
}

/**
 * Aligns later stamps with the server's clock. If the device's clock ran further ahead than the
 * server accepts, this also moves the logical clock and the pending edits back to that limit, where
 * they still win over every stamp that the server has accepted.
 */
export async function correctClock(tx: BookTransaction, serverTimeMs: number): Promise<void> {
  const clock = tx.logicalClock;
  clock.serverOffsetMs = serverTimeMs - tx.now.getTime();

  const limitMs = serverTimeMs + MAX_CLOCK_SKEW_MS;
  // Verified stamps are exempt, so a server whose own clock jumps back cannot rewrite history.
  const isFuture = (stamp: Stamp): boolean => getStampTime(stamp) > limitMs && stamp > (clock.verifiedStamp ?? '');
  if (clock.lastStamp === null || !isFuture(clock.lastStamp)) return;

  clock.lastStamp = createNextStamp(clock.verifiedStamp, limitMs, clock.nodeId);
  await replaceFutureStamps(tx, isFuture);
}
