import {
  confirmEmailRoute,
  requestConfirmationCodeRoute,
  requestResetCodeRoute,
  resetPasswordRoute,
} from '@regulars/core/accounts/account-routes.ts';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { enqueueOwnerMail } from '../mail/owner-mail.ts';
import { enforceIpRateLimit, enforceRateLimit } from '../throttling/rate-limit.ts';
import { consumeCode, createInvalidCodeError, sendCode } from './codes.ts';
import { resetPasswordFailures } from './credentials.ts';
import { ACCOUNT_LIMITS } from './limits.ts';
import { findOwnerByEmail, getOwner, lockOwner } from './owners.ts';
import { hashPassword } from './passwords.ts';
import { createResetWithheldMail, isResetWithheld } from './reset-protection.ts';
import { createSession } from './sessions.ts';
import { owners, sessions } from './tables.ts';

export function registerConfirmationRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;

  registerRoute(app, requestConfirmationCodeRoute, async ({ ownerId }) => {
    const owner = await getOwner(db, ownerId);
    if (owner.emailConfirmedAt) return {};
    await enforceRateLimit(context, ACCOUNT_LIMITS.confirmationCodesPerEmail, owner.email);
    await db.transaction((tx) => sendCode(context, tx, owner, 'confirmEmail'));
    return {};
  });

  registerRoute(app, confirmEmailRoute, async ({ ownerId, body: { code } }) => {
    await consumeCode(context, ownerId, 'confirmEmail', code);
    await db.update(owners).set({ emailConfirmedAt: clock.now() }).where(eq(owners.id, ownerId));
    return {};
  });
}

export function registerPasswordResetRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;

  registerRoute(app, requestResetCodeRoute, async (request) => {
    const { email } = request.body;
    await enforceIpRateLimit(context, ACCOUNT_LIMITS.resetRequestsPerIp, request);
    await enforceRateLimit(context, ACCOUNT_LIMITS.resetCodesPerEmail, email);
    const owner = await findOwnerByEmail(db, email);
    if (!owner) return {};
    await db.transaction(async (tx) => {
      if (await isResetWithheld(tx, owner, clock.now())) {
        await enqueueOwnerMail(context, tx, createResetWithheldMail(owner));
      } else {
        await sendCode(context, tx, owner, 'resetPassword');
      }
    });
    return {};
  });

  registerRoute(app, resetPasswordRoute, async (request) => {
    const { email, code, password } = request.body;
    await enforceIpRateLimit(context, ACCOUNT_LIMITS.resetRequestsPerIp, request);
    const owner = await findOwnerByEmail(db, email);
    if (!owner) throw createInvalidCodeError();
    await consumeCode(context, owner.id, 'resetPassword', code);
    await resetPasswordFailures(context, request, email);

    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      // Client data may have arrived since the code was mailed.
      if (await isResetWithheld(tx, await lockOwner(tx, owner.id), clock.now())) throw createInvalidCodeError();
      // The code also proves that the owner receives mail at this address.
      const emailConfirmedAt = owner.emailConfirmedAt ?? clock.now();
      await tx.update(owners).set({ passwordHash, emailConfirmedAt }).where(eq(owners.id, owner.id));
      await tx.delete(sessions).where(eq(sessions.ownerId, owner.id));
      return { token: await createSession(tx, owner.id, clock.now()), ownerId: owner.id };
    });
  });
}
