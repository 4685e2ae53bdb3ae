import type { SyncRecord } from '@regulars/core/sync/record.ts';
import type { ChangePage, pullBackupRoute, pullChangesRoute } from '@regulars/core/sync/sync-routes.ts';
import { compact, noop } from 'es-toolkit';
import { deferInvariants, resumeInvariants } from './deferred-invariants.ts';
import { applyRecords } from './apply-records.ts';
import { commitResponse, requireRunState, type SyncRun } from './sync-run.ts';

type PullRoute = typeof pullChangesRoute | typeof pullBackupRoute;

interface FeedPosition {
  cursor?: string;
  commitTokens: string[];
}

function fetchPage(run: SyncRun, route: PullRoute, { cursor, commitTokens }: FeedPosition): Promise<ChangePage> {
  const request = run.api.request(route, {
    params: { ownerId: run.ownerId },
    query: { cursor, commitTokens: commitTokens.join(), runId: run.runId, limit: run.pageSize },
  });
  // The request is awaited after the previous page is stored. Until then, a failure must not count as unhandled.
  request.catch(noop);
  return request;
}

function storePage(run: SyncRun, position: FeedPosition, page: ChangePage): Promise<void> {
  return commitResponse(run, position.commitTokens, page, async (tx) => {
    // The server checked the shape of each record when it was pushed. `applyRecords` checks the values.
    for (const [name, records] of Object.entries(page.changes)) await applyRecords(tx, name, records as SyncRecord[]);
    await (page.hasMore ? deferInvariants(tx) : resumeInvariants(tx));
    return { cursor: page.cursor, ...(!page.hasMore && { lastSyncedAt: page.serverTime }) };
  });
}

/** Downloads the change feed to its end. Each page is stored while the next one is being fetched. */
export async function pullChanges(run: SyncRun, route: PullRoute): Promise<void> {
  let position: FeedPosition = await requireRunState(run.book, run);
  let request: Promise<ChangePage> | undefined = fetchPage(run, route, position);
  while (request) {
    const page: ChangePage = await request;
    const nextPosition = { cursor: page.cursor, commitTokens: compact([page.commitToken]) };
    request = page.hasMore ? fetchPage(run, route, nextPosition) : undefined;
    // The first pull on the phone that uploaded the book has two pages, and both are empty.
    const hasChanges = Object.keys(page.changes).length > 0;
    if (page.hasMore && hasChanges) run.onProgress({ direction: 'download', fraction: page.progress });
    await storePage(run, position, page);
    position = nextPosition;
  }
}
