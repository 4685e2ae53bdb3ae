import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireAuthentication } from './accounts/authentication.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerBillingRoutes } from './billing/routes.ts';
import type { ServerContext } from './context.ts';
import { registerConnectionDraining } from './http/connection-draining.ts';
import { createValidationError, registerErrorHandlers, sendError } from './http/error-handlers.ts';
import { registerHealthRoute } from './http/health-route.ts';
import { registerJsonParser } from './http/json-parser.ts';
import { registerOpenApi } from './http/openapi.ts';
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
  const app = Fastify({
    loggerInstance,
    requestTimeout: 120_000,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: sendError,
    schemaErrorFormatter: createValidationError,
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);
  registerJsonParser(app);
  registerConnectionDraining(app);

  await app.register(helmet);
  // Requests carry a bearer token and never a cookie, so any origin may call.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
  await registerOpenApi(app, context.settings);
  requireAuthentication(app, context);

  registerHealthRoute(app, context);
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
