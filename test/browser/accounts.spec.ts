import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { waitForCode } from '../support/account-codes.ts';
import { createTestOwner } from '../support/backend.ts';
import { confirmEmail, signIn, signOut, signUp, startSignIn, submitCredentials } from './support/account-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';

async function expectClientCount(phone, expectedCount) {
  await phone.openTab('Home');
  await expect(phone.getByRole('button', `Total clients: ${expectedCount}`)).toBeVisible();
}

test('the mailed code confirms a new account', async ({ phone, backend }) => {
  await confirmEmail(phone, backend, await signUp(phone));
  await expect(phone.getByRole('button', /^Confirm your email/)).toBeHidden();
});

test('a password reset ends signed in', async ({ phone, backend }) => {
  const { email } = await createTestOwner(backend);
  await startSignIn(phone, email, 'forgotten password');
  await phone.getByText('That email and password don’t match.').waitFor();
  await phone.tap('Forgot your password?');
  await phone.tap('Email me a code');
  await phone.fill('Code', await waitForCode(backend, email, 'Reset'));
  await phone.fill('New password', 'a brand new password');
  await phone.tap('Save and sign in');
  await expect(phone.getByRole('button', 'Sign out')).toBeVisible();
});

test('signing in asks before it links a book that has records', async ({ phone, backend }) => {
  const { email } = await createTestOwner(backend);
  await addClient(phone, 'Ana Ruiz');
  await startSignIn(phone, email);
  await phone.tap('Add and sign in');
  await expectClientCount(phone, 1);
});

test.describe('a linked book', () => {
  let linkedEmail;
  test.beforeEach(async ({ phone }) => {
    await addClient(phone, 'Ana Ruiz');
    linkedEmail = await signUp(phone);
  });

  test('can be removed when signing out', async ({ phone }) => {
    await phone.tap('Sign out');
    await phone.tap(/^Sign out and remove the book/);
    await expect(phone.getByText(/This book has no cloud backup/)).toBeVisible();
    await phone.tap('Remove the book');
    await phone.getByText('The book was removed from this phone.').waitFor();
    await expectClientCount(phone, 0);
  });

  test('keeps its records and its link when the token expires', async ({ phone, backend }) => {
    backend.clock.advanceBy(181 * DAY_MS);
    await phone.restartAt(backend.clock.now());
    await signIn(phone, linkedEmail);
    await expectClientCount(phone, 1);
  });

  test('is cleared before another account signs in', async ({ phone, backend }) => {
    await signOut(phone);
    await startSignIn(phone, (await createTestOwner(backend)).email);
    await phone.tap('Clear it and continue');
    await phone.tap('Remove the book');
    await phone.getByRole('button', 'Sign out').waitFor();
    await expectClientCount(phone, 0);
  });

  test('can be exported before it is cleared', async ({ phone, backend }) => {
    await signOut(phone);
    await startSignIn(phone, (await createTestOwner(backend)).email);
    await phone.tap('Export the book');
    await expect(phone.getByRole('heading', 'Export')).toBeVisible();
    await expectClientCount(phone, 1);
  });

  test('is not cleared if the sign-up that would replace it fails', async ({ phone, backend }) => {
    await signOut(phone);
    await phone.tap(/^Sign in/);
    await phone.tap('Sign up', 'tab');
    await submitCredentials(phone, 'Create account', (await createTestOwner(backend)).email);
    await phone.tap('Clear it and continue');
    await phone.tap('Remove the book');
    await phone.getByText(/^There is already an account/).waitFor();
    await phone.tap('Back');
    await expectClientCount(phone, 1);
  });
});
