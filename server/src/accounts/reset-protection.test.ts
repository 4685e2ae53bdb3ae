import {
  confirmEmailRoute,
  requestResetCodeRoute,
  resetPasswordRoute,
} from '@regulars/core/accounts/account-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { waitForCode } from '../../../test/support/account-codes.ts';
import { createApiClient, createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { createTestClients, fetchEntitlements, listMailsTo, sendEmail } from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { createWebsiteOwner } from '../../../test/support/website.ts';

const CODE_PATTERN = /\d{6}/;

let backend;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend, { emailConfirmedAt: null });
});

/** Returns the text of the mail that answers the request. */
async function requestReset({ email }) {
  await createApiClient(backend).request(requestResetCodeRoute, { body: { email } });
  return waitUntil(() => listMailsTo(backend, { email }).find(({ subject }) => subject.includes('password')).text);
}

test('an unconfirmed account without client data gets a code', async () => {
  expect(await requestReset(owner)).toMatch(CODE_PATTERN);
});

test('an unconfirmed account with a cloud copy gets no code', async () => {
  const syncedOwner = await createWebsiteOwner(backend, await openTestBook(), { emailConfirmedAt: null });
  expect(await requestReset(syncedOwner)).not.toMatch(CODE_PATTERN);
});

test('a code that was mailed before the client data arrived is refused', async () => {
  const [code] = CODE_PATTERN.exec(await requestReset(owner));
  await sendEmail(owner, createTestClients(1));
  const body = { email: owner.email, code, password: 'a new password' };
  await expect(createApiClient(backend).request(resetPasswordRoute, { body })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

describe('an unconfirmed account with a message', () => {
  beforeEach(() => sendEmail(owner, createTestClients(1)));

  test('gets an explanation instead of a code', async () => {
    const text = await requestReset(owner);
    expect(text).toContain('Confirm your email');
    expect(text).not.toMatch(CODE_PATTERN);
  });

  test('gets no code within 7 days of the last request', async () => {
    backend.clock.advanceBy(5 * DAY_MS);
    await fetchEntitlements(owner);
    backend.clock.advanceBy(7 * DAY_MS - 1);
    expect(await requestReset(owner)).not.toMatch(CODE_PATTERN);
  });

  test('gets a code after its session has been idle for longer', async () => {
    backend.clock.advanceBy(7.1 * DAY_MS);
    expect(await requestReset(owner)).toMatch(CODE_PATTERN);
  });

  test('gets a code after the address is confirmed', async () => {
    await owner.api.request(confirmEmailRoute, { body: { code: await waitForCode(backend, owner.email, 'Confirm') } });
    expect(await requestReset(owner)).toMatch(CODE_PATTERN);
  });
});
