import type { FastifyInstance } from 'fastify';
import type { LocalDelivery } from '../local/local-deliveries.ts';
import { LOCAL_DELIVERIES_PATH, type CarrierText, type ReceivedMail } from '../protocol.ts';

const MAX_BODY_BYTES = 64 * 1024 * 1024;

/** What the local MessageSender of either phone has sent. The panels show it where there is no server. */
export const localDeliveries: { mails: ReceivedMail[]; texts: CarrierText[] } = { mails: [], texts: [] };

export function registerLocalDeliveryRoutes(app: FastifyInstance): void {
  const { mails, texts } = localDeliveries;
  app.post<{ Body: LocalDelivery[] }>(LOCAL_DELIVERIES_PATH, { bodyLimit: MAX_BODY_BYTES }, (request, reply) => {
    for (const { channel, from, to, subject, body } of request.body) {
      if (channel === 'text') {
        texts.push({ sid: String(texts.length), from, to, body });
      } else {
        const content = { subject, text: body, html: undefined, attachments: [] };
        mails.push({ id: mails.length, from, to, replyTo: undefined, headers: {}, ...content });
      }
    }
    return reply.status(204).send();
  });
}
