import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { feedPageSchema, feedQuerySchema } from './message-routes.ts';

const replySchema = z.object({
  id: z.string(),
  /** The client who was last texted at `from`. Null if a stranger texts the owner's own number. */
  clientId: z.string().nullable(),
  /** An E.164 number. */
  from: z.string(),
  body: z.string(),
  /** Whether `body` is a word such as STOP or CANCEL, which also stopped further texts. */
  isOptOut: z.boolean(),
  receivedAt: z.iso.datetime(),
});

export type Reply = z.output<typeof replySchema>;

export const listRepliesRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/replies',
  summary: 'List the texts that clients sent after a cursor',
  query: feedQuerySchema,
  response: feedPageSchema.extend({ replies: z.array(replySchema) }),
});
