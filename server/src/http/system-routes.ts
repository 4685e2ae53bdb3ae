import { ApiError } from '@regulars/core/api/api-error.ts';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';

export function registerSystemRoutes(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/healthz', { config: { isPublic: true }, logLevel: 'warn' }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError('unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { isPublic: true } }, () => app.swagger());
}
