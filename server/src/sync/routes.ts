import { listCloudCopyRoutes } from '@regulars/core/sync/cloud-copy-routes.ts';
import { pullBackupRoute, pullChangesRoute, pushChangesRoute } from '@regulars/core/sync/sync-routes.ts';
import type { FastifyInstance } from 'fastify';
import { getOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { validateChanges } from './change-validation.ts';
import { toCloudItems } from './cloud-items.ts';
import { readChangePage, serializeChangePage } from './pull.ts';
import { pushChanges } from './push.ts';
import { listRecords } from './record-storage.ts';
import { assertSyncTier } from './sync-tier.ts';

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;

  registerRoute(app, pushChangesRoute, async ({ ownerId, query, body }) => {
    const now = clock.now();
    const { changes, refusals } = validateChanges(body.changes, now);
    const commit = await pushChanges(context, { ownerId, changes, ...query });
    return { serverTime: now.toISOString(), commitToken: commit.token, refusals };
  });

  for (const route of [pullChangesRoute, pullBackupRoute]) {
    registerRoute(app, route, async ({ ownerId, query }, reply) => {
      if (route === pullChangesRoute) assertSyncTier(await getOwner(db, ownerId), clock.now());
      const page = await readChangePage(context, ownerId, query);
      reply.type('application/json; charset=utf-8').serializer(serializeChangePage);
      return page;
    });
  }

  for (const { collection, route } of listCloudCopyRoutes) {
    registerRoute(app, route, async ({ ownerId, query: { after = '', limit } }) => {
      const records = await listRecords(db, ownerId, collection, after, limit + 1);
      const items = await toCloudItems(db, ownerId, collection, records.slice(0, limit));
      return { items, nextCursor: records.length > limit ? (items.at(-1)?.id ?? null) : null };
    });
  }
}
