import { signInRoute, signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import { owners } from './tables.ts';

export function registerAccountRoutes(app: FastifyInstance, { db, clock }: ServerContext): void {
  registerRoute(app, signUpRoute, async ({ body: { email, password } }) => {
    const passwordHash = await hashPassword(password);
    const [owner] = await db
      .insert(owners)
      .values({ email, passwordHash, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!owner) throw new ApiError('conflict', 'There is already an account with this email. Sign in instead.');
    return { token: await createSession(db, owner.id, clock.now()), ownerId: owner.id };
  });

  registerRoute(app, signInRoute, async ({ body: { email, password } }) => {
    const [owner] = await db.select().from(owners).where(eq(owners.email, email));
    if (!owner || !(await verifyPassword(password, owner.passwordHash))) {
      throw new ApiError('invalid_credentials', 'That email and password don’t match.');
    }
    return { token: await createSession(db, owner.id, clock.now()), ownerId: owner.id };
  });
}
