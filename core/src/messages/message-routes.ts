import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { createTextSchema } from '../forms/input-schemas.ts';
import { sanitizeText } from '../text/normalize.ts';
import { CHANNELS, MESSAGE_KINDS, MESSAGE_STATUSES, RECIPIENT_STATUSES } from './message.ts';
import { businessNameSchema } from './sender-profile.ts';

export const MAX_RECIPIENTS = 10_000;
export const MAX_SUBJECT_LENGTH = 300;
export const MAX_BODY_LENGTH = 10_000;

const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

const clientIdSchema = z.string().overwrite(sanitizeText).max(200);
const messageParamsSchema = z.object({ messageId: z.guid() });

const sendRequestSchema = z.object({
  /** The server accepts an id once. Repeating a request returns the current results. */
  id: z.guid().optional(),
  kind: z.enum(MESSAGE_KINDS).default('general'),
  channel: z.enum(CHANNELS),
  /** Overrides the name in the stored profile. */
  businessName: businessNameSchema.nullish(),
  subject: createTextSchema(MAX_SUBJECT_LENGTH).nullish(),
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Write a message.'),
  recipients: z
    .array(
      z.object({
        clientId: clientIdSchema,
        to: createTextSchema(500).nullish(),
        firstName: createTextSchema(200).nullish(),
        /** The opt-out that the owner set. The recipient is recorded as skipped. */
        optedOut: z.boolean().optional(),
      }),
    )
    .min(1)
    .max(MAX_RECIPIENTS),
});

const resendRequestSchema = z.object({
  clientIds: z.array(clientIdSchema).max(MAX_RECIPIENTS),
  /**
   * The clients' current normalized addresses. If given, a recipient stored under any other address
   * is left out, and a request that leaves nobody is refused with `conflict`.
   */
  addresses: z.array(createTextSchema(500)).max(MAX_RECIPIENTS).optional(),
});

const recipientResultSchema = z.object({
  clientId: z.string(),
  status: z.enum(RECIPIENT_STATUSES),
  /** Why the recipient is skipped, failed or unknown, in the owner's words. */
  error: z.string().nullable(),
});

/** `results` is in the order of the request's `recipients`. */
const sendResponseSchema = z.object({ messageId: z.string(), results: z.array(recipientResultSchema) });

const sentMessageSchema = z.object({
  id: z.string(),
  channel: z.enum(CHANNELS),
  kind: z.enum(MESSAGE_KINDS),
  subject: z.string().nullable(),
  /** With every merge field filled, except a {first_name} that can differ per recipient. So is `subject`. */
  body: z.string(),
  status: z.enum(MESSAGE_STATUSES),
  perRecipient: z.array(recipientResultSchema),
  createdAt: z.iso.datetime(),
});

export type SendRequest = z.input<typeof sendRequestSchema>;
export type ResendRequest = z.input<typeof resendRequestSchema>;
export type SendResponse = z.output<typeof sendResponseSchema>;
export type RecipientResult = z.output<typeof recipientResultSchema>;
export type SentMessage = z.output<typeof sentMessageSchema>;

/** A feed returns what changed after the cursor `after`, oldest change first. */
export const feedQuerySchema = z.object({ after: z.coerce.number<number>().int().min(0).default(0) });
export const feedPageSchema = z.object({ cursor: z.int(), hasMore: z.boolean() });

export const sendMessageRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/messages',
  summary: 'Send an email or a text to one or more clients',
  body: sendRequestSchema,
  maxBodyBytes: MAX_REQUEST_BYTES,
  response: sendResponseSchema,
});

export const listMessagesRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/messages',
  summary: 'List the messages that were accepted, finished or changed after a cursor',
  query: feedQuerySchema,
  response: feedPageSchema.extend({ messages: z.array(sentMessageSchema) }),
});

export const getMessageRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/messages/:messageId',
  summary: 'Get one message with the current status of each recipient',
  params: messageParamsSchema,
  response: sentMessageSchema,
});

export const resendMessageRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/messages/:messageId/resend',
  summary: 'Send again to those of the given clients whose status is failed or unknown',
  params: messageParamsSchema,
  body: resendRequestSchema,
  maxBodyBytes: MAX_REQUEST_BYTES,
  response: sendResponseSchema,
});
