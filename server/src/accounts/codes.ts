import { hash, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@regulars/core/accounts/account-form.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { enqueueOwnerMail } from '../mail/owner-mail.ts';
import { accountCodes, type Owner } from './tables.ts';

type CodePurpose = (typeof accountCodes.$inferSelect)['purpose'];

const MAX_ATTEMPT_COUNT = 5;

const CODE_TYPES: Record<CodePurpose, { lifetimeMs: number; subject: string; instructions: string }> = {
  confirmEmail: {
    lifetimeMs: DAY_MS,
    subject: 'Confirm your email for Regulars',
    instructions: 'Enter it in the app within a day to confirm your email address.',
  },
  resetPassword: {
    lifetimeMs: 30 * MINUTE_MS,
    subject: 'Reset your Regulars password',
    instructions: 'Enter it in the app within half an hour to choose a new password.',
  },
};

function hashCode(ownerId: string, code: string): string {
  return hash('sha256', `${ownerId}:${code}`);
}

/** One message for every cause, so that it reveals nothing about the account. */
export function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_request',
    'That code is wrong or has expired. Check the latest email, or send a new code.',
  );
}

/** Mails a new code, which replaces any earlier code for `purpose`. */
export async function sendCode(
  context: ServerContext,
  tx: Transaction,
  owner: Owner,
  purpose: CodePurpose,
): Promise<void> {
  const { lifetimeMs, subject, instructions } = CODE_TYPES[purpose];
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const columns = {
    codeHash: hashCode(owner.id, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + lifetimeMs),
  };
  await tx
    .insert(accountCodes)
    .values({ ownerId: owner.id, purpose, ...columns })
    .onConflictDoUpdate({ target: [accountCodes.ownerId, accountCodes.purpose], set: columns });
  await enqueueOwnerMail(context, tx, {
    ownerId: owner.id,
    to: owner.email,
    subject,
    text: `Your code is ${code}\n\n${instructions}\n\nIf you didn’t ask for it, you can ignore this email.`,
  });
}

/** Deletes the code if it matches, and throws otherwise. It runs outside a transaction, so a failed attempt stays counted. */
export async function consumeCode(
  { db, clock }: ServerContext,
  ownerId: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const matchesPurpose = and(eq(accountCodes.ownerId, ownerId), eq(accountCodes.purpose, purpose));
  const attempt = await db
    .update(accountCodes)
    .set({ attemptCount: sql`${accountCodes.attemptCount} + 1` })
    .where(
      and(matchesPurpose, gt(accountCodes.expiresAt, clock.now()), lt(accountCodes.attemptCount, MAX_ATTEMPT_COUNT)),
    );
  if (attempt.rowCount === 0) throw createInvalidCodeError();

  const deletion = await db
    .delete(accountCodes)
    .where(and(matchesPurpose, eq(accountCodes.codeHash, hashCode(ownerId, code))));
  if (deletion.rowCount === 0) throw createInvalidCodeError();
}
