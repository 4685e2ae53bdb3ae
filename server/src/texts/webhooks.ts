import formBody from '@fastify/formbody';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { createTextSchema } from '@regulars/core/forms/input-schemas.ts';
import { sanitizeText } from '@regulars/core/text/normalize.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import twilio from 'twilio';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { describeFileResponse, NO_CONTENT_RESPONSE } from '../http/openapi.ts';
import { settleRecipient, type StatusChange } from '../messages/recipient-status.ts';
import { findRecipientByToken } from '../messages/recipient-tokens.ts';
import type { Recipient } from '../messages/tables.ts';
import { addOptOut } from '../opt-outs/opt-out-store.ts';
import { receiveText } from '../replies/receive-text.ts';
import type { Settings } from '../settings.ts';
import { describeTwilioError, OPTED_OUT_ERROR_CODE } from './twilio-errors.ts';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

const identifierSchema = createTextSchema(200);

const statusCallbackSchema = {
  summary: 'Receive the delivery status of a text, signed by Twilio',
  params: z.object({ token: z.string(), resendCount: z.coerce.number().int() }),
  body: z.object({ MessageStatus: z.string(), ErrorCode: z.coerce.number().optional() }),
  consumes: [FORM_CONTENT_TYPE],
  response: NO_CONTENT_RESPONSE,
};

const inboundTextSchema = {
  summary: 'Receive a text from a client, signed by Twilio',
  body: z.object({
    MessageSid: identifierSchema,
    From: identifierSchema,
    To: identifierSchema,
    Body: z.string().overwrite(sanitizeText).default(''),
  }),
  consumes: [FORM_CONTENT_TYPE],
  response: describeFileResponse('text/xml'),
};

export function getStatusCallbackUrl(settings: Settings, { token, resendCount }: Recipient): string {
  return `${settings.PUBLIC_URL}/webhooks/twilio/status/${token}/${resendCount}`;
}

function isSignedByTwilio({ textCarrier, settings }: ServerContext, { headers, url, body }: FastifyRequest): boolean {
  const signature = headers['x-twilio-signature'];
  if (!textCarrier || typeof signature !== 'string' || typeof body !== 'object') return false;
  return textCarrier.isValidSignature(signature, settings.PUBLIC_URL + url, { ...body });
}

/** Every status other than the final ones shows that Twilio accepted the text. */
function toStatusChange({ MessageStatus, ErrorCode }: z.output<typeof statusCallbackSchema.body>): StatusChange {
  if (MessageStatus === 'failed' || MessageStatus === 'undelivered') {
    return { status: 'failed', error: describeTwilioError(ErrorCode) };
  }
  return { status: MessageStatus === 'delivered' ? 'delivered' : 'sent' };
}

/** A Fastify plugin, so that the form parser and the signature check apply to no other route. */
export async function registerTwilioWebhooks(scope: FastifyInstance, context: ServerContext): Promise<void> {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  const routeOptions = { config: { isPublic: true }, bodyLimit: 65_536 };
  app.removeAllContentTypeParsers();
  await app.register(formBody);
  app.addHook('preValidation', (request, _reply, done) => {
    done(isSignedByTwilio(context, request) ? undefined : new ApiError('forbidden', 'Invalid X-Twilio-Signature.'));
  });

  app.post(
    '/webhooks/twilio/status/:token/:resendCount',
    { ...routeOptions, schema: statusCallbackSchema },
    async ({ params, body }, reply) => {
      const recipient = (await findRecipientByToken(context.db, 'text', params.token))?.recipient;
      if (recipient?.resendCount === params.resendCount) {
        const { ownerId, address } = recipient;
        await settleRecipient(context, 'text', recipient, toStatusChange(body));
        if (body.ErrorCode === OPTED_OUT_ERROR_CODE) {
          await addOptOut(context.db, { ownerId, address, channel: 'text', createdAt: context.clock.now() });
        }
      }
      return reply.status(204).send();
    },
  );

  app.post('/webhooks/twilio/inbound', { ...routeOptions, schema: inboundTextSchema }, async ({ body }, reply) => {
    const autoReply = await receiveText(context, {
      id: body.MessageSid,
      from: body.From,
      to: body.To,
      body: body.Body,
    });
    const response = new twilio.twiml.MessagingResponse();
    if (autoReply) response.message(autoReply);
    return reply.type('text/xml').send(response.toString());
  });
}
