import { MAX_RECORD_LENGTH, pushChangesRoute } from '@regulars/core/sync/sync-routes.ts';
import { noop, partition } from 'es-toolkit';
import { clientCollection } from '../clients/tables.ts';
import { COLLECTIONS } from '../collections.ts';
import { acknowledgeChanges, countPendingChanges, readPendingChanges, type PendingChange } from './pending-changes.ts';
import { commitResponse, requireRunState, type SyncRun } from './sync-run.ts';

/** Yields the change log in pages, with parents before their children. */
async function* readPages({ book, pageSize }: SyncRun): AsyncGenerator<PendingChange[]> {
  let page: PendingChange[] = [];
  let pageJsonLength = 0;
  for (const collection of COLLECTIONS) {
    for await (const changes of readPendingChanges(book, collection, pageSize)) {
      for (const change of changes) {
        page.push(change);
        pageJsonLength += change.jsonLength;
        if (page.length < pageSize && pageJsonLength < MAX_RECORD_LENGTH) continue;
        yield page;
        page = [];
        pageJsonLength = 0;
      }
    }
  }
  if (page.length > 0) yield page;
}

/** Returns the number of changes that cannot be uploaded as they are. They stay in the change log. */
async function pushPage(run: SyncRun, page: readonly PendingChange[]): Promise<number> {
  const [sent, oversized] = partition(page, ({ jsonLength }) => jsonLength <= MAX_RECORD_LENGTH);
  const { commitTokens } = await requireRunState(run.book, run);
  const response = await run.api.request(pushChangesRoute, {
    params: { ownerId: run.ownerId },
    query: { runId: run.runId, commitTokens: commitTokens.join() },
    body: { changes: sent.map(({ collection, record, baseStamps }) => ({ collection, record, baseStamps })) },
  });

  const refusedIndexes = new Set(response.refusals.map(({ index }) => index));
  const accepted = sent.filter((_change, index) => !refusedIndexes.has(index));
  await commitResponse(run, commitTokens, response, async (tx) => {
    await acknowledgeChanges(tx.db, accepted);
    return {};
  });
  // `commitResponse` has corrected future stamps, so the next push succeeds for those.
  return oversized.length + response.refusals.filter(({ reason }) => reason !== 'future_stamp').length;
}

/** Uploads the change log with up to two requests in flight. Returns the number of refused changes. */
export async function pushChanges(run: SyncRun): Promise<number> {
  const totalCount = await countPendingChanges(run.book);
  if (totalCount === 0) return 0;
  // An empty push checks the tier and corrects the clock before any record leaves the device. A future
  // stamp in a delayed request could otherwise be accepted later, and win over newer edits.
  await pushPage(run, []);

  let sentCount = 0;
  let refusedCount = 0;

  async function pushAndCount(page: readonly PendingChange[]): Promise<void> {
    const pageRefusedCount = await pushPage(run, page);
    refusedCount += pageRefusedCount;
    sentCount += page.length;
    if (totalCount > run.pageSize)
      run.onProgress({ direction: 'upload', fraction: Math.min(1, sentCount / totalCount) });
  }

  let latestRequest = Promise.resolve();
  try {
    for await (const page of readPages(run)) {
      const previousRequest = latestRequest;
      latestRequest = pushAndCount(page);
      // The request is awaited later. Until then, a failure must not count as unhandled.
      latestRequest.catch(noop);
      await previousRequest;
      // A revived client must reach the server before the records that refer to it.
      const hasClients = page.some(({ collection }) => collection === clientCollection.name);
      if (hasClients) await latestRequest;
    }
    await latestRequest;
  } finally {
    await latestRequest.catch(noop);
  }
  return refusedCount;
}
