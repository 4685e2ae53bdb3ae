import { getAccountRoute, signInRoute, signOutRoute, signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { createApiClient, createTestOwner, startTestBackend, TEST_PASSWORD } from '../../../test/support/backend.ts';
import { sessions } from './tables.ts';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

test('signing in ignores the case of the address', async () => {
  const { email, ownerId } = await createTestOwner(backend);
  const session = await createApiClient(backend).request(signInRoute, {
    body: { email: email.toUpperCase(), password: TEST_PASSWORD },
  });
  expect(session.ownerId).toBe(ownerId);
});

test('a wrong password is refused', async () => {
  const { email } = await createTestOwner(backend);
  const request = createApiClient(backend).request(signInRoute, { body: { email, password: 'wrong password' } });
  await expect(request).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('the token is not stored', async () => {
  const { token } = await createTestOwner(backend);
  expect(JSON.stringify(await backend.db.select().from(sessions))).not.toContain(token);
});

test('an address can have only one account', async () => {
  const { email } = await createTestOwner(backend);
  const request = createApiClient(backend).request(signUpRoute, {
    body: { email: ` ${email.toUpperCase()} `, password: TEST_PASSWORD },
  });
  await expect(request).rejects.toMatchObject({ code: 'conflict' });
});

test('signing out revokes the token', async () => {
  const { api, params } = await createTestOwner(backend);
  await api.request(signOutRoute, {});
  await expect(api.request(getAccountRoute, { params })).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a session expires after 180 days without use', async () => {
  const { api, params } = await createTestOwner(backend);
  backend.clock.advanceBy(180 * DAY_MS);
  await expect(api.request(getAccountRoute, { params })).rejects.toMatchObject({ code: 'unauthorized' });
});

test('using a session extends it', async () => {
  const { api, params, email } = await createTestOwner(backend);
  backend.clock.advanceBy(100 * DAY_MS);
  await api.request(getAccountRoute, { params });
  backend.clock.advanceBy(100 * DAY_MS);
  await expect(api.request(getAccountRoute, { params })).resolves.toMatchObject({ email });
});
