import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { CHANNELS } from './message.ts';

/** `address` is a lowercase email address or an E.164 number. It is a hash if a deleted client unsubscribed. */
const optOutSchema = z.object({ channel: z.enum(CHANNELS), address: z.string(), createdAt: z.iso.datetime() });

export type OptOut = z.output<typeof optOutSchema>;

export const listOptOutsRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/opt-outs',
  summary: 'List every address whose holder unsubscribed or replied STOP',
  response: z.object({ optOuts: z.array(optOutSchema) }),
});
