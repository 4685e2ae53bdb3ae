import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { photosOnMobileDataState } from '@regulars/book/sync/sync-state.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemorySessionStore } from '../../support/session.ts';
import { pressControl, renderApp } from '../render-app.tsx';

const ACCOUNT = { ownerId: 'owner', email: 'owner@example.com' };

async function openCloudSync() {
  await pressControl('More', 'tab');
  await pressControl(/Cloud sync/);
}

test('Cloud sync offers sign-in to an owner without an account', async () => {
  await renderApp();
  await openCloudSync();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the mobile data switch stores its value', async () => {
  const session = createMemorySessionStore();
  await session.save({ ...ACCOUNT, token: 'token' });
  const { book } = await renderApp({
    session,
    seedBook: (book) => book.write((tx) => accountLinkState.write(tx, ACCOUNT)),
  });
  await openCloudSync();
  await fireEvent(await screen.findByLabelText('Photos over mobile data'), 'valueChange', true);
  await waitFor(async () => expect(await photosOnMobileDataState.read(book)).toBe(true));
});
