import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { createTextSchema } from '../forms/input-schemas.ts';

export const MAX_ERASURE_ID_COUNT = 1000;

const idsSchema = z.array(createTextSchema(200)).max(MAX_ERASURE_ID_COUNT);

const erasureRequestSchema = z.object({
  clientIds: idsSchema,
  /** Includes the replies that only the phone could attribute to one of the clients. */
  replyIds: idsSchema,
});

export type ErasureRequest = z.output<typeof erasureRequestSchema>;

export const eraseHistoryRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/history-erasures',
  summary: 'Erase the names, addresses and replies of deleted clients from the message history',
  body: erasureRequestSchema,
  response: z.object({}),
});
