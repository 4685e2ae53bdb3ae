import { listRepliesRoute } from '@regulars/core/messages/reply-routes.ts';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { replies } from './tables.ts';

const PAGE_SIZE = 500;

export function registerReplyRoutes(app: FastifyInstance, { db }: ServerContext): void {
  registerRoute(app, listRepliesRoute, async ({ ownerId, query }) => {
    const rows = await db
      .select()
      .from(replies)
      .where(and(eq(replies.ownerId, ownerId), gt(replies.revision, query.after)))
      .orderBy(replies.revision)
      .limit(PAGE_SIZE);
    return {
      replies: rows.map((row) => ({ ...row, receivedAt: row.receivedAt.toISOString() })),
      cursor: rows.at(-1)?.revision ?? query.after,
      hasMore: rows.length === PAGE_SIZE,
    };
  });
}
