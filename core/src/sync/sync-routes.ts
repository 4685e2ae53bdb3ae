import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { MINUTE_MS } from '../time/local-time.ts';
import { stampSchema, syncRecordSchema } from './record.ts';

export const MAX_PAGE_SIZE = 1000;
/** The limit on the JSON of one record, in UTF-16 code units. A page also ends once it is this long. */
export const MAX_RECORD_LENGTH = 1_000_000;
/** The server refuses stamps that are further ahead of its clock. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** The base stamp of a free text that had never been set. */
export const UNSET_BASE_STAMP = '';

export const changeSchema = z.object({
  collection: z.string().regex(/^[a-zA-Z]{1,40}$/),
  record: syncRecordSchema,
  /** For each edited free-text field, the stamp of the text that it was edited from. */
  baseStamps: z.record(z.string().regex(/^\w{1,64}$/), z.literal(UNSET_BASE_STAMP).or(stampSchema)).optional(),
});

export type Change = z.infer<typeof changeSchema>;

const refusalSchema = z.object({ index: z.int(), reason: z.enum(['invalid', 'too_large', 'future_stamp']) });
export type Refusal = z.infer<typeof refusalSchema>;

const runQuerySchema = z.object({
  /** Identifies one sync run. A pull omits the records that the same run pushed. */
  runId: z.uuid().optional(),
  /** Comma-separated. If the server does not know one of them, it answers `conflict`. */
  commitTokens: z
    .string()
    .regex(/^[\w,-]{0,1000}$/)
    .optional(),
});

const serverStateSchema = z.object({
  serverTime: z.iso.datetime(),
  /** The token of the owner's latest commit, or null if the cloud copy is empty. */
  commitToken: z.string().nullable(),
});

export type ServerState = z.infer<typeof serverStateSchema>;

export const pushChangesRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/changes',
  summary: 'Merge changed records into the cloud copy',
  query: runQuerySchema,
  // Each item is checked against `changeSchema` separately, so that an invalid one does not block the others.
  body: z.object({ changes: z.array(z.unknown().describe('A Change')).max(MAX_PAGE_SIZE) }),
  maxBodyBytes: 16 * 1024 * 1024,
  response: serverStateSchema.extend({ refusals: z.array(refusalSchema) }),
});

const pullQuerySchema = runQuerySchema.extend({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

const changePageSchema = serverStateSchema.extend({
  /** Records by collection name. */
  changes: z.record(z.string(), z.array(z.unknown().describe('The record of a Change'))),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** How much of the feed precedes `cursor`, from 0 to 1. */
  progress: z.number(),
});

export type PullQuery = z.output<typeof pullQuerySchema>;
export type ChangePage = z.infer<typeof changePageSchema>;

export const pullChangesRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/changes',
  summary: 'List the records of all collections that changed after a cursor',
  query: pullQuerySchema,
  response: changePageSchema,
});

export const pullBackupRoute = defineRoute({
  ...pullChangesRoute,
  path: '/owners/:ownerId/backup',
  summary: 'Read the feed of changes without a tier, to restore a book after a lapse',
});
