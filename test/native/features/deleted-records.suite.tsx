import { deleteClient } from '@regulars/book/clients/client-commands.ts';
import { act, screen } from '@testing-library/react-native';
import { addTestClient, TEST_CLIENT_ID } from '../../support/appointments.ts';
import { openScreen, pressControl, renderApp, typeText } from '../render-app.tsx';

async function openClientScreen(screenName) {
  const { book } = await renderApp({ seedBook: addTestClient });
  await openScreen(screenName, { clientId: TEST_CLIENT_ID });
  return book;
}

async function deleteOpenClient(book) {
  await act(() => book.write((tx) => deleteClient(tx, TEST_CLIENT_ID)));
  await screen.findByText(/^This client has been deleted/);
}

test('a detail screen hides a client that is deleted while it is open', async () => {
  const book = await openClientScreen('ClientDetail');
  await screen.findByText('Ana Ruiz');
  await deleteOpenClient(book);
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

test('a form keeps typed text when its client is deleted', async () => {
  const book = await openClientScreen('ClientNotesForm');
  await typeText('Notes', 'Prefers mornings');
  await deleteOpenClient(book);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Prefers mornings');
});

test('saving the form of a deleted client reports that nothing was saved', async () => {
  const book = await openClientScreen('ClientNotesForm');
  await typeText('Notes', 'Prefers mornings');
  await deleteOpenClient(book);
  await pressControl('Save');
  expect(await screen.findByText(/the change was not saved/)).toBeOnTheScreen();
});
