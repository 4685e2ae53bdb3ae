import { ApiError } from '@regulars/core/api/api-error.ts';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';

const schema = {
  summary: 'Check that the server can reach its database',
  response: { 200: z.object({ status: z.literal('ok') }) },
};

export function registerHealthRoute(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/healthz', { config: { isPublic: true }, logLevel: 'warn', schema }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError('unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });
}
