import {
  checkAccountRoute,
  getAccountRoute,
  signInRoute,
  signOutRoute,
  signUpRoute,
} from '@regulars/core/accounts/account-routes.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { enforceIpRateLimit, enforceRateLimit } from '../throttling/rate-limit.ts';
import { readBearerToken } from './authentication.ts';
import { registerConfirmationRoutes, registerPasswordResetRoutes } from './code-routes.ts';
import { sendCode } from './codes.ts';
import { verifyCredentials } from './credentials.ts';
import { registerDeletionRoute } from './deletion.ts';
import { ACCOUNT_LIMITS } from './limits.ts';
import { getOwner, hasOwner, lockOwner } from './owners.ts';
import { hashPassword } from './passwords.ts';
import { createSession, deleteSession } from './sessions.ts';
import { owners } from './tables.ts';

function registerSessionRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;

  registerRoute(app, signUpRoute, async (request) => {
    await enforceIpRateLimit(context, ACCOUNT_LIMITS.signUpsPerIp, request);
    await enforceRateLimit(context, ACCOUNT_LIMITS.signUpsPerEmail, request.body.email);
    const passwordHash = await hashPassword(request.body.password);
    return db.transaction(async (tx) => {
      const [owner] = await tx
        .insert(owners)
        .values({ email: request.body.email, passwordHash, createdAt: clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!owner) throw new ApiError('conflict', 'There is already an account with this email. Sign in instead.');
      await sendCode(context, tx, owner, 'confirmEmail');
      return { token: await createSession(tx, owner.id, clock.now()), ownerId: owner.id };
    });
  });

  registerRoute(app, signInRoute, async (request) => {
    await enforceIpRateLimit(context, ACCOUNT_LIMITS.signInsPerIp, request);
    const owner = await verifyCredentials(context, request, request.body);
    return db.transaction(async (tx) => {
      // A password reset during the verification must not leave a session for the old password.
      if (!owner || (await lockOwner(tx, owner.id)).passwordHash !== owner.passwordHash) {
        throw new ApiError('invalid_credentials', 'That email and password don’t match.');
      }
      return { token: await createSession(tx, owner.id, clock.now()), ownerId: owner.id };
    });
  });

  registerRoute(app, signOutRoute, async (request) => {
    await deleteSession(db, readBearerToken(request));
    return {};
  });
}

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;
  registerSessionRoutes(app, context);
  registerConfirmationRoutes(app, context);
  registerPasswordResetRoutes(app, context);
  registerDeletionRoute(app, context);

  registerRoute(app, checkAccountRoute, async ({ body }) => ({ exists: await hasOwner(db, body.ownerId) }));

  registerRoute(app, getAccountRoute, async ({ ownerId }) => {
    const { email, emailConfirmedAt } = await getOwner(db, ownerId);
    return { email, isEmailConfirmed: emailConfirmedAt !== null };
  });
}
