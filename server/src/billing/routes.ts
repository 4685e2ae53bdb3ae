import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { defineRoute } from '@regulars/core/api/route.ts';
import { verifyPurchasesRoute } from '@regulars/core/plans/subscription.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { enforceRateLimit } from '../throttling/rate-limit.ts';
import { verifyPurchases } from './verification.ts';
import { handleWebhookEvent, webhookEventSchema } from './webhook.ts';

/** Keeps one owner from exhausting the RevenueCat rate limit that all owners share. */
const VERIFICATION_LIMIT = { name: 'verifications-per-owner', maxCount: 120, windowMs: 10 * MINUTE_MS };

export const revenueCatWebhookRoute = defineRoute({
  method: 'POST',
  path: '/webhooks/revenuecat',
  summary: 'Receive a RevenueCat event, authenticated by its Authorization header',
  isPublic: true,
  body: z.object({ event: webhookEventSchema }),
  response: z.object({}),
});

/** Hashing gives both values the same length, which `timingSafeEqual` requires. */
function matchesSecret(actual: string | undefined, expected: string | undefined): boolean {
  if (actual === undefined || expected === undefined) return false;
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

export function registerBillingRoutes(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, verifyPurchasesRoute, async ({ ownerId }) => {
    await enforceRateLimit(context, VERIFICATION_LIMIT, ownerId);
    return { subscription: await verifyPurchases(context, ownerId) };
  });

  registerRoute(app, revenueCatWebhookRoute, async ({ headers, body }) => {
    if (!matchesSecret(headers.authorization, context.settings.REVENUECAT_WEBHOOK_AUTHORIZATION)) {
      throw new ApiError('unauthorized', 'The Authorization header does not match REVENUECAT_WEBHOOK_AUTHORIZATION.');
    }
    await handleWebhookEvent(context, body.event);
    return {};
  });
}
