import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { createObservable } from '@regulars/app/state/observable.ts';
import { screen } from '@testing-library/react-native';
import { createTestLocalBackend } from '../../support/local-backend.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

const PASSWORD = 'correct horse battery';

function renderOnlineApp() {
  return renderApp({ ...createTestLocalBackend(), network: createObservable('wifi') });
}

async function signUp(password = PASSWORD) {
  await pressControl('More', 'tab');
  await pressControl(/Sign up/);
  await typeText('Email', 'juniper@example.com');
  await typeText('Password', password);
  await pressControl('Create account');
}

test('an unreachable server is reported as working offline', async () => {
  await renderApp({ network: createObservable('wifi') });
  await signUp();
  expect(await screen.findByText('Sign-in unavailable, working offline')).toBeOnTheScreen();
});

test('sign-up refuses a short password', async () => {
  await renderOnlineApp();
  await signUp('short');
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('password reset starts with the address that was typed', async () => {
  await renderApp();
  await pressControl('I already have an account');
  await typeText('Email', 'juniper@example.com');
  await pressControl('Forgot your password?');
  await screen.findByRole('button', { name: 'Email me a code' });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('juniper@example.com');
});

test('a purchased pack shows in the text balance', async () => {
  await renderOnlineApp();
  await signUp();
  await pressControl(/Plans & Packs/);
  await screen.findByText('$6.99');
  await pressControl('Buy 200 texts');
  expect(await screen.findByLabelText('Text balance: 200')).toBeOnTheScreen();
});

test('deleting the account unlinks the book', async () => {
  const { book } = await renderOnlineApp();
  await signUp();
  await pressControl(/Delete account/);
  await typeText('Password', PASSWORD);
  await pressControl('Delete my account');
  await screen.findByText(/^Your account is deleted/);
  expect(await accountLinkState.read(book)).toBeNull();
});
