import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../context.ts';
import { describeFileResponse } from '../http/openapi.ts';
import { findRecipientByToken } from '../messages/recipient-tokens.ts';
import type { Settings } from '../settings.ts';
import { addOptOut, isOptedOut } from './opt-out-store.ts';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

interface PageContent {
  title: string;
  text: string;
  hasButton?: boolean;
}

export function getUnsubscribeUrl(settings: Settings, token: string): string {
  return `${settings.PUBLIC_URL}/unsubscribe/${token}`;
}

function sendPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': CONTENT_SECURITY_POLICY, 'cache-control': 'no-store' })
    .send(templates.render('unsubscribe-page', content));
}

/** A Fastify plugin, so that its body parser applies to no other route. */
export function registerUnsubscribeRoutes(app: FastifyInstance, { db, clock }: ServerContext, done: () => void): void {
  // RFC 8058 allows a URL-encoded or a multipart body. The token is in the path, so the body is ignored.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, callback) => callback(null));

  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:token',
    config: { isPublic: true },
    bodyLimit: 4096,
    schema: {
      summary: 'Show the unsubscribe page (GET) or unsubscribe (POST)',
      response: describeFileResponse('text/html'),
    },
    async handler(request, reply) {
      const match = await findRecipientByToken(db, 'email', request.params.token);
      if (!match) {
        return sendPage(reply.status(404), {
          title: 'This link doesn’t work',
          text: 'It may be incomplete, or the business may have closed its account. Try the link in a newer email.',
        });
      }

      // Only POST unsubscribes, because mail scanners open every link.
      const { ownerId, address } = match.recipient;
      if (request.method === 'POST')
        await addOptOut(db, { ownerId, address, channel: 'email', createdAt: clock.now() });

      const businessName = match.mergeValues.business_name || 'this business';
      const content = (await isOptedOut(db, match.recipient))
        ? { title: 'You’re unsubscribed', text: `You won’t get any more of these emails from ${businessName}.` }
        : {
            title: 'Unsubscribe?',
            text: `You’ll stop getting emails from ${businessName}, including reminders of your visits.`,
            hasButton: true,
          };
      return sendPage(reply, content);
    },
  });
  done();
}
