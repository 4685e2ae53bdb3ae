import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { photoCollection } from '@regulars/book/photos/tables.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryReader, exportToBytes } from '../../support/archive.ts';
import { openTestBook } from '../../support/book.ts';
import { pressControl, renderApp } from '../render-app.tsx';

/** Opens Export on a synced book that has not downloaded its one photo. */
async function openExport() {
  const app = await renderApp({
    seedBook: (book) =>
      book.write(async (tx) => {
        await accountLinkState.write(tx, { ownerId: 'owner', email: 'owner@example.com' });
        await tx.insert(photoCollection, { clientId: await addClient(tx, { firstName: 'Ana', lastName: 'Ruiz' }) });
      }),
  });
  await pressControl('More', 'tab');
  await pressControl(/Back up, or restore/);
  return app;
}

async function startReplaceWithEmptyArchive() {
  const reader = createMemoryReader(await exportToBytes(await openTestBook()));
  const { services } = await openExport();
  services.documentPicker.pickDocument.mockResolvedValue({ name: 'empty.zip', reader });
  await pressControl(/Restore from file/);
  await pressControl(/Make your book match/);
}

test('an export names the photos that could not be downloaded, then shares the archive', async () => {
  const { services } = await openExport();
  await pressControl('Export');
  expect(await screen.findByText(/couldn’t be downloaded for Ana Ruiz \(1\)/)).toBeOnTheScreen();
  await pressControl('Export anyway');
  await waitFor(() => expect(services.sharer.share).toHaveBeenCalledTimes(1));
});

test('replace in a synced book says that it counts as new edits', async () => {
  await startReplaceWithEmptyArchive();
  expect(await screen.findByText(/This counts as new edits/)).toBeOnTheScreen();
});

test('replace asks again if it would erase a photo that the safety copy cannot hold', async () => {
  await startReplaceWithEmptyArchive();
  await pressControl('Replace my book');
  expect(await screen.findByText(/Replacing erases them for good/)).toBeOnTheScreen();
});
