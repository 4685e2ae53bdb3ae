import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireAuthentication } from './accounts/authentication.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerBillingRoutes } from './billing/routes.ts';
import type { ServerContext } from './context.ts';
import { registerErrorHandlers } from './http/error-handlers.ts';
import { registerSystemRoutes } from './http/system-routes.ts';
import { registerMessageRoutes } from './messages/routes.ts';
import { registerOptOutRoutes } from './opt-outs/routes.ts';
import { registerPhotoRoutes } from './photos/routes.ts';
import { registerReminderRoutes } from './reminders/routes.ts';
import { registerReplyRoutes } from './replies/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { registerProfileRoutes } from './profile/routes.ts';
import { registerQuotaRoutes } from './quota/routes.ts';
import { registerBookingRequestRoutes } from './booking/routes.ts';
import { registerTwilioWebhooks } from './texts/webhooks.ts';
import { registerWebsiteRoutes } from './website/routes.ts';

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({ loggerInstance, requestTimeout: 120_000, trustProxy: context.settings.TRUST_PROXY });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);
  // A keep-alive connection that is busy when shutdown begins would otherwise delay it until its timeout.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  await app.register(helmet);
  // Requests carry a bearer token and never a cookie, so any origin may call.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Regulars', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  requireAuthentication(app, context);

  registerSystemRoutes(app, context);
  registerAccountRoutes(app, context);
  registerBillingRoutes(app, context);
  registerSyncRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerProfileRoutes(app, context);
  registerQuotaRoutes(app, context);
  registerMessageRoutes(app, context);
  registerOptOutRoutes(app, context);
  registerReplyRoutes(app, context);
  registerReminderRoutes(app, context);
  app.register(registerTwilioWebhooks, context);
  registerWebsiteRoutes(app, context);
  registerBookingRequestRoutes(app, context);
  return app;
}
