import { randomUUID } from 'node:crypto';
import { sendCode } from '@regulars/server/accounts/codes.ts';
import { getOwner } from '@regulars/server/accounts/owners.ts';
import { owners } from '@regulars/server/accounts/tables.ts';
import { ownerMails } from '@regulars/server/mail/tables.ts';
import { eq } from 'drizzle-orm';
import { SAMPLE_PASSWORD, type SampleAccount } from './sample-account.ts';
import type { SampleRequestFactories } from './sample-request.ts';

export const ACCOUNT_DELETION_ROUTE_NAME = 'POST /owners/:ownerId/account/deletion';

/** Takes the code from the queued mail, which is then not sent. */
function issueCode({ context, ownerId }: SampleAccount, purpose: Parameters<typeof sendCode>[3]): Promise<string> {
  return context.db.transaction(async (tx) => {
    await tx.delete(ownerMails).where(eq(ownerMails.ownerId, ownerId));
    await sendCode(context, tx, await getOwner(tx, ownerId), purpose);
    const [mail] = await tx.delete(ownerMails).where(eq(ownerMails.ownerId, ownerId)).returning();
    return /\d{6}/.exec(mail?.text ?? '')?.[0] ?? '';
  });
}

export const ACCOUNT_REQUESTS: SampleRequestFactories = {
  'POST /auth/signup': () => ({ json: { email: `${randomUUID()}@example.com`, password: SAMPLE_PASSWORD } }),
  'POST /auth/login': ({ email }) => ({ json: { email, password: SAMPLE_PASSWORD } }),
  'POST /auth/logout': () => ({}),
  'POST /auth/confirm/code': async ({ context, ownerId }) => {
    await context.db.update(owners).set({ emailConfirmedAt: null }).where(eq(owners.id, ownerId));
    return {};
  },
  'POST /auth/confirm': async (account) => ({ json: { code: await issueCode(account, 'confirmEmail') } }),
  'POST /auth/reset/code': ({ email }) => ({ json: { email } }),
  'POST /auth/reset': async (account) => ({
    json: { email: account.email, code: await issueCode(account, 'resetPassword'), password: SAMPLE_PASSWORD },
  }),
  'POST /auth/account-status': ({ ownerId }) => ({ json: { ownerId } }),
  'GET /owners/:ownerId/account': () => ({}),
  [ACCOUNT_DELETION_ROUTE_NAME]: () => ({ json: { password: SAMPLE_PASSWORD } }),
  'GET /owners/:ownerId/entitlements': () => ({}),
  'POST /owners/:ownerId/purchases/verification': () => ({}),
  'POST /webhooks/revenuecat': ({ context, ownerId }) => ({
    authorization: context.settings.REVENUECAT_WEBHOOK_AUTHORIZATION,
    json: {
      event: {
        type: 'REFUND_REVERSED',
        event_timestamp_ms: context.clock.now().getTime(),
        environment: 'PRODUCTION',
        app_user_id: ownerId,
        product_id: 'texts_100',
        transaction_id: randomUUID(),
      },
    },
  }),
};
