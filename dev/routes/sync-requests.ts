import { randomUUID } from 'node:crypto';
import { listCloudCopyRoutes } from '@regulars/core/sync/cloud-copy-routes.ts';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import { getLatestCommit } from '@regulars/server/sync/commits.ts';
import { formatCursor } from '@regulars/server/sync/feed-cursor.ts';
import { SAMPLE_CLIENT, SAMPLE_JPEG } from './sample-account.ts';
import type { SampleRequestFactories } from './sample-request.ts';

export const SYNC_REQUESTS: SampleRequestFactories = {
  ...Object.fromEntries(
    listCloudCopyRoutes.map(({ route }) => [`GET ${route.path}`, () => ({ query: { after: '0', limit: '100' } })]),
  ),
  'GET /owners/:ownerId/backup': () => ({ query: { limit: '500' } }),
  'POST /owners/:ownerId/changes': ({ context }) => {
    const stamp = createNextStamp(null, context.clock.now().getTime(), 'sample00');
    const fields = { ...SAMPLE_CLIENT, notes: 'Prefers mornings', recordedLastVisitOn: '2026-12-01' };
    const record = { id: randomUUID(), stamp, fieldStamps: { notes: stamp }, fields };
    return {
      query: { runId: randomUUID() },
      json: { changes: [{ collection: 'clients', record, baseStamps: { notes: '' } }] },
    };
  },
  'GET /owners/:ownerId/changes': async ({ context, ownerId }) => {
    const { sequence, token } = await getLatestCommit(context.db, ownerId);
    const cursor = formatCursor({ phase: 'complete', sequence: sequence - 1, priorityEndSequence: 0 });
    return { query: { cursor, commitTokens: token ?? '', runId: randomUUID() } };
  },
  'PUT /owners/:ownerId/photos/:photoId/:variant': ({ photoId }) => ({
    params: { photoId, variant: 'original' },
    jpeg: SAMPLE_JPEG,
  }),
  'GET /owners/:ownerId/photos/:photoId/:variant': ({ photoId }) => ({ params: { photoId, variant: 'original' } }),
};
