import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context.ts';
import { enforceRateLimit, getIpKey, resetRateLimit } from '../throttling/rate-limit.ts';
import { ACCOUNT_LIMITS } from './limits.ts';
import { findOwnerByEmail } from './owners.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { Owner } from './tables.ts';

type RequestSource = Pick<FastifyRequest, 'ip'>;

export async function resetPasswordFailures(
  context: ServerContext,
  request: RequestSource,
  email: string,
): Promise<void> {
  await resetRateLimit(context, ACCOUNT_LIMITS.passwordFailuresPerEmailAndIp, `${email} ${getIpKey(request)}`);
  await resetRateLimit(context, ACCOUNT_LIMITS.passwordFailuresPerEmail, email);
}

/** Returns the owner if the password matches. An attempt counts before it is checked, so parallel attempts are limited too. */
export async function verifyCredentials(
  context: ServerContext,
  request: RequestSource,
  { email, password }: { email: string; password: string },
): Promise<Owner | undefined> {
  await enforceRateLimit(context, ACCOUNT_LIMITS.passwordFailuresPerEmailAndIp, `${email} ${getIpKey(request)}`);
  await enforceRateLimit(context, ACCOUNT_LIMITS.passwordFailuresPerEmail, email);

  const owner = await findOwnerByEmail(context.db, email);
  if (!owner) {
    // An unknown address takes as long as a wrong password.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verifyPassword(password, owner.passwordHash))) return undefined;
  await resetPasswordFailures(context, request, email);
  return owner;
}
