import { signInRoute } from '@regulars/core/accounts/account-routes.ts';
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
