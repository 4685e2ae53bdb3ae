import {
  confirmEmailRoute,
  getAccountRoute,
  requestConfirmationCodeRoute,
  requestResetCodeRoute,
  resetPasswordRoute,
  signInRoute,
} from '@regulars/core/accounts/account-routes.ts';
import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { waitForCode } from '../../../test/support/account-codes.ts';
import { createApiClient, createTestOwner, startTestBackend, TEST_PASSWORD } from '../../../test/support/backend.ts';

const NEW_PASSWORD = 'a brand new password';
const INVALID_CODE = { code: 'invalid_request' };

let backend;
let publicApi;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
  publicApi = createApiClient(backend);
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend, { emailConfirmedAt: null });
});

function getAccount() {
  return owner.api.request(getAccountRoute, { params: owner.params });
}

function resetPassword(code) {
  return publicApi.request(resetPasswordRoute, { body: { email: owner.email, code, password: NEW_PASSWORD } });
}

describe('a confirmation code', () => {
  let code;
  beforeEach(async () => {
    code = await waitForCode(backend, owner.email, 'Confirm');
  });

  function confirmEmail(typedCode) {
    return owner.api.request(confirmEmailRoute, { body: { code: typedCode } });
  }

  test('confirms the address, also if it is typed with a space', async () => {
    await confirmEmail(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await getAccount()).isEmailConfirmed).toBe(true);
  });

  test('expires after a day', async () => {
    backend.clock.advanceBy(DAY_MS);
    await expect(confirmEmail(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('is invalid after five parallel wrong attempts', async () => {
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => confirmEmail(wrongCode)));
    await expect(confirmEmail(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('can be requested again after it expires', async () => {
    backend.clock.advanceBy(DAY_MS);
    await owner.api.request(requestConfirmationCodeRoute, {});
    await confirmEmail(await waitForCode(backend, owner.email, 'Confirm', 1));
    expect((await getAccount()).isEmailConfirmed).toBe(true);
  });

  test('cannot reset the password', async () => {
    await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE);
  });
});

describe('a reset code', () => {
  let code;
  beforeEach(async () => {
    await publicApi.request(requestResetCodeRoute, { body: { email: owner.email } });
    code = await waitForCode(backend, owner.email, 'Reset');
  });

  function signIn(password) {
    return publicApi.request(signInRoute, { body: { email: owner.email, password } });
  }

  test('replaces the password', async () => {
    await resetPassword(code);
    await expect(signIn(NEW_PASSWORD)).resolves.toMatchObject({ ownerId: owner.ownerId });
    await expect(signIn(TEST_PASSWORD)).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('ends the existing sessions', async () => {
    await resetPassword(code);
    await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('works once, even for parallel requests', async () => {
    const results = await Promise.allSettled([resetPassword(code), resetPassword(code), resetPassword(code)]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('expires after 30 minutes', async () => {
    backend.clock.advanceBy(30 * MINUTE_MS);
    await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE);
  });
});

test('a reset request for an unknown address succeeds like any other', async () => {
  await expect(publicApi.request(requestResetCodeRoute, { body: { email: 'nobody@example.com' } })).resolves.toEqual(
    {},
  );
});
