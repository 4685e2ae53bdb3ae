import { getEntitlementsRoute } from '@regulars/core/plans/entitlements.ts';
import type { FastifyInstance } from 'fastify';
import { getOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { getEntitlements } from './ledger.ts';

export function registerQuotaRoutes(app: FastifyInstance, { db, clock }: ServerContext): void {
  registerRoute(app, getEntitlementsRoute, async ({ ownerId }) =>
    getEntitlements(db, await getOwner(db, ownerId), clock.now()),
  );
}
